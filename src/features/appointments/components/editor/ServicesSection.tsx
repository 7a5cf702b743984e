import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/AddRow';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';

import type { AppointmentForm } from '../../hooks/use-appointment-form';
import { ServiceLineRow } from '../ServiceLineRow';
import { ServicePickerSheet } from './ServicePickerSheet';

export function ServicesSection({ draft, updateDraft }: AppointmentForm): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section title="Services">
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
