import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { MonthField } from '@/components/MonthField';
import type { ClientForm } from '@/hooks/use-client-form';
import { spacing } from '@/theme/metrics';

export function BirthdayFields({ form }: { form: ClientForm }): ReactNode {
  const { field: monthField } = useController({ control: form.control, name: 'birthday.month' });
  const value = useWatch({ control: form.control, name: 'birthday' });
  const errors = useFormState({ control: form.control }).errors.birthday;
  const isEmpty = value.day === '' && value.month === null && value.year === '';

  return (
    <View>
      <Field
        label="Birthday"
        errorMessage={(errors?.day ?? errors?.month ?? errors?.year)?.message}
        hint="The year is optional."
      >
        <View style={styles.row}>
          <View style={styles.day}>
            <FormTextField
              form={form}
              name="birthday.day"
              label="Day"
              isLabelHidden
              errorMessage={undefined}
              placeholder="Day"
              keyboardType="number-pad"
            />
          </View>
          <View style={styles.month}>
            <MonthField value={value.month} onChange={monthField.onChange} />
          </View>
          <View style={styles.year}>
            <FormTextField
              form={form}
              name="birthday.year"
              label="Year"
              isLabelHidden
              errorMessage={undefined}
              placeholder="Year"
              keyboardType="number-pad"
            />
          </View>
        </View>
      </Field>
      {!isEmpty && (
        <Button
          label="Remove birthday"
          variant="link"
          size="compact"
          style={styles.removeButton}
          onPress={() =>
            form.setValue(
              'birthday',
              { day: '', month: null, year: '' },
              { shouldDirty: true, shouldValidate: true },
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  day: { flex: 5 },
  month: { flex: 8 },
  year: { flex: 5 },
  removeButton: { alignSelf: 'flex-start' },
});
