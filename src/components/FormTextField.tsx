import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** The field that the return key focuses. */
  nextName?: FieldPath<Values>;
}

/** A `TextField` bound to a string value of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps: TextInputProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: props.multiline ? 'default' : 'done' };
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}
