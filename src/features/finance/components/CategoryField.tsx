import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import type { ExpenseFormValues, ExpenseInput } from '@/domain/expense-form';

interface CategoryFieldProps {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseInput>;
  categories: string[];
}

/** A choice among `categories`, or a text field for another one. */
export function CategoryField({ form, categories }: CategoryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const [isCustom, setIsCustom] = useState(field.value !== '' && !categories.includes(field.value));

  function selectCategory(category: string): void {
    setIsCustom(false);
    field.onChange(category);
  }

  function selectCustom(): void {
    if (!isCustom) form.setValue('category', '', { shouldDirty: true });
    setIsCustom(true);
  }

  return (
    <Field label="Category" errorMessage={isCustom ? undefined : fieldState.error?.message}>
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={!isCustom && category === field.value}
            onPress={() => selectCategory(category)}
          />
        ))}
        <Chip label="Custom" icon="add" isSelected={isCustom} onPress={selectCustom} />
      </ChipGroup>
      {isCustom && (
        <FormTextField
          form={form}
          name="category"
          label="Category name"
          isLabelHidden
          placeholder="Category name"
          autoFocus={field.value === ''}
        />
      )}
    </Field>
  );
}
