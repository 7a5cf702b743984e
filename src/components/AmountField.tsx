import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-environment';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { Text } from './Text';

/** A form field for money. Validate its value with `createAmountFieldSchema`. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol } = useFormatter();
  return (
    <FormTextField
      keyboardType="decimal-pad"
      placeholder="0"
      selectTextOnFocus
      leading={<Text color="textMuted">{currencySymbol}</Text>}
      {...props}
    />
  );
}
