import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { Columns } from '@/components/Columns';
import { DurationField } from '@/components/DurationField';
import { FormTextField } from '@/components/FormTextField';
import { MAX_SERVICE_DURATION_MIN } from '@/domain/catalog';
import type { ServiceForm } from '@/hooks/use-catalog-forms';

import { ColorField } from './ColorField';

export function ServiceFields({ form }: { form: ServiceForm }): ReactNode {
  const { field: durationField } = useController({ control: form.control, name: 'durationMin' });
  const { field: colorField } = useController({ control: form.control, name: 'color' });
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="price"
        label="Name"
        placeholder="What you offer"
        autoFocus={form.getValues('name') === ''}
      />
      <Columns minColumnWidth={132}>
        <DurationField
          durationMin={durationField.value}
          maxDurationMin={MAX_SERVICE_DURATION_MIN}
          onChange={durationField.onChange}
        />
        <AmountField form={form} name="price" label="Price" />
      </Columns>
      <ColorField value={colorField.value} onChange={colorField.onChange} />
    </>
  );
}
