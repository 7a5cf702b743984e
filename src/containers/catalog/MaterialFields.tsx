import type { ReactNode } from 'react';

import { AmountField } from '@/components/AmountField';
import { Columns } from '@/components/Columns';
import { FormTextField } from '@/components/FormTextField';
import type { MaterialForm } from '@/hooks/use-catalog-forms';

export function MaterialFields({ form }: { form: MaterialForm }): ReactNode {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="unit"
        label="Name"
        placeholder="What you use up"
        autoFocus={form.getValues('name') === ''}
      />
      <Columns>
        <FormTextField
          form={form}
          name="unit"
          nextName="unitCost"
          label="Unit"
          placeholder="g, ml, tube"
          autoCapitalize="none"
        />
        <AmountField form={form} name="unitCost" label="Cost per unit" />
      </Columns>
    </>
  );
}
