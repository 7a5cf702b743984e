import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormScreen } from '@/components/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { MaterialsRow } from '@/containers/catalog/MaterialsRow';
import { ServiceFields } from '@/containers/catalog/ServiceFields';
import type { ServiceDetails } from '@/domain/catalog-form';
import { useServices } from '@/hooks/use-catalog';
import { useServiceForm } from '@/hooks/use-catalog-forms';
import { useEditor } from '@/hooks/use-editor';
import { saveService } from '@/services/catalog.service';
import type { RootScreenProps } from '@/types/navigation';

import { ArchiveButton } from '../components/ArchiveButton';

interface ServiceEditorProps {
  service: ServiceDetails | undefined;
  serviceCount: number;
}

function ServiceEditor({ service, serviceCount }: ServiceEditorProps): ReactNode {
  const form = useServiceForm(serviceCount, service);
  const editor = useEditor({
    form,
    save: (context, input) => saveService(context, input, service?.id),
  });
  const { field: materialsField } = useController({ control: form.control, name: 'materials' });

  return (
    <FormScreen
      title={service ? 'Edit service' : 'New service'}
      saveLabel="Save service"
      submission={editor}
    >
      <ServiceFields form={form} />
      <Field label="Usually needs" hint="Added to each new booking of this service.">
        <RowGroup>
          <MaterialsRow lines={materialsField.value} onChange={materialsField.onChange} />
        </RowGroup>
      </Field>
      {service && (
        <ArchiveButton
          kind="service"
          item={service}
          isDirty={form.formState.isDirty}
          onChanged={editor.closeEditor}
        />
      )}
    </FormScreen>
  );
}

export function ServiceEditorScreen({ route }: RootScreenProps<'ServiceEditor'>): ReactNode {
  return (
    <QueryScreen query={useServices()}>
      {(allServices) => (
        <ServiceEditor
          service={allServices.find(({ id }) => id === route.params?.serviceId)}
          serviceCount={allServices.length}
        />
      )}
    </QueryScreen>
  );
}
