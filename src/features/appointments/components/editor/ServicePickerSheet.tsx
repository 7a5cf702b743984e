import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/AddRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Dot } from '@/components/Dot';
import { FormSheet } from '@/components/overlay/FormSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryView } from '@/components/QueryView';
import { SaveButton } from '@/components/SaveButton';
import { ServiceFields } from '@/containers/catalog/ServiceFields';
import { addService, removeService } from '@/domain/appointment-draft';
import type { Service } from '@/domain/catalog';
import type { ServiceDetails } from '@/domain/catalog-form';
import { formatDuration } from '@/domain/formatter';
import { useServices } from '@/hooks/use-catalog';
import { useServiceForm } from '@/hooks/use-catalog-forms';
import { useFormatter } from '@/hooks/use-environment';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { saveService } from '@/services/catalog.service';

import type { AppointmentForm } from '../../hooks/use-appointment-form';

interface ServicePickerSheetProps extends Pick<AppointmentForm, 'draft' | 'updateDraft'> {
  onClose: () => void;
}

interface NewServiceSheetProps {
  serviceCount: number;
  onCreated: (service: Omit<ServiceDetails, 'archived'>) => void;
  onClose: () => void;
}

function NewServiceSheet({ serviceCount, onCreated, onClose }: NewServiceSheetProps): ReactNode {
  const form = useServiceForm(serviceCount);
  const submission = useFormSubmission({
    form,
    save: async (context, input) => ({ ...input, id: await saveService(context, input) }),
    onSaved: onCreated,
  });
  return (
    <FormSheet
      title="New service"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label="Save service" submission={submission} />}
    >
      <ServiceFields form={form} />
    </FormSheet>
  );
}

export function ServicePickerSheet({
  draft,
  updateDraft,
  onClose,
}: ServicePickerSheetProps): ReactNode {
  const { formatMoney } = useFormatter();
  const servicesQuery = useServices();
  const [isAddingService, setIsAddingService] = useState(false);

  function isSelected(service: Service): boolean {
    return draft.services.some((line) => line.serviceId === service.id);
  }

  return (
    <Sheet title="Services" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <QueryView query={servicesQuery}>
        {(allServices) => (
          <>
            <RowGroup>
              {allServices
                .filter((service) => !service.archived || isSelected(service))
                .map((service) => (
                  <CheckRow
                    key={service.id}
                    role="checkbox"
                    title={service.name}
                    subtitle={`${formatDuration(service.durationMin)} · ${formatMoney(service.price)}`}
                    leading={<Dot tone={service.color} />}
                    isChecked={isSelected(service)}
                    onPress={() =>
                      updateDraft(
                        isSelected(service)
                          ? removeService(draft, service)
                          : addService(draft, service),
                      )
                    }
                  />
                ))}
              <AddRow label="New service" onPress={() => setIsAddingService(true)} />
            </RowGroup>
            {isAddingService && (
              <NewServiceSheet
                serviceCount={allServices.length}
                onCreated={(service) => {
                  updateDraft(addService(draft, service));
                  setIsAddingService(false);
                }}
                onClose={() => setIsAddingService(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
