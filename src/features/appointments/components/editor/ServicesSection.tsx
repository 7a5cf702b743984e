import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/AddRow';
import { RowGroup } from '@/components/Card';
import { Chip, ChipScrollView } from '@/components/Chip';
import { Section } from '@/components/Section';
import { addService } from '@/domain/appointment-draft';
import { useServices } from '@/hooks/use-catalog';

import type { AppointmentForm } from '../../hooks/use-appointment-form';
import { ServiceLineRow } from '../ServiceLineRow';
import { ServicePickerSheet } from './ServicePickerSheet';

export function ServicesSection({ draft, updateDraft }: AppointmentForm): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const activeServices = useServices().data?.filter((service) => !service.archived) ?? [];
  return (
    <Section title="Services">
      {draft.services.length === 0 && activeServices.length > 0 && (
        <ChipScrollView>
          {activeServices.map((service) => (
            <Chip
              key={service.id}
              icon="add"
              label={service.name}
              accessibilityLabel={`Add ${service.name}`}
              onPress={() => updateDraft(addService(draft, service))}
            />
          ))}
        </ChipScrollView>
      )}
      <RowGroup>
        {draft.services.map((line) => (
          <ServiceLineRow key={line.serviceId} line={line} onPress={() => setIsPickerOpen(true)} />
        ))}
        <AddRow label="Add service" onPress={() => setIsPickerOpen(true)} />
      </RowGroup>
      {isPickerOpen && (
        <ServicePickerSheet
          draft={draft}
          updateDraft={updateDraft}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
