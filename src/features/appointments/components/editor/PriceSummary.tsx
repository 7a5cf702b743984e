import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { FormSheet } from '@/components/overlay/FormSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sumServicePrices } from '@/domain/appointment-draft';
import { createAmountFieldSchema, formatAmountInput } from '@/domain/money';
import { convertSpanToRange } from '@/domain/time-span';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import type { AppointmentForm } from '../../hooks/use-appointment-form';

function PriceSheet({
  draft,
  input,
  updateDraft,
  onClose,
}: AppointmentForm & { onClose: () => void }): ReactNode {
  const { locale, formatter } = useEnvironment();
  const priceForm = useForm({
    resolver: zodResolver(z.object({ price: createAmountFieldSchema(locale.decimalSeparator) })),
    defaultValues: { price: formatAmountInput(input.price, locale.decimalSeparator) },
  });
  const { isDirty } = priceForm.formState;

  function applyPrice(customPrice: number | null): void {
    updateDraft({ customPrice });
    onClose();
  }

  // An unchanged price keeps following the services.
  const submitPrice = isDirty ? priceForm.handleSubmit(({ price }) => applyPrice(price)) : onClose;

  return (
    <FormSheet
      title="Price of this visit"
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitPrice} />}
    >
      <AmountField
        form={priceForm}
        name="price"
        label="Price"
        isLabelHidden
        autoFocus
        onSubmitEditing={() => submitPrice()}
      />
      {draft.customPrice !== null && draft.services.length > 0 && (
        <Button
          label={`Use the services' total, ${formatter.formatMoney(sumServicePrices(draft.services))}`}
          icon="arrow-undo-outline"
          variant="link"
          size="compact"
          onPress={() => applyPrice(null)}
        />
      )}
    </FormSheet>
  );
}

/** The time range and the price beside the Save button. It opens a sheet to change the price. */
export function PriceSummary(appointmentForm: AppointmentForm): ReactNode {
  const { formatMoney, formatTimeRange } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errors } = useFormState({ control: appointmentForm.form.control });
  const priceText = formatMoney(appointmentForm.input.price);

  return (
    <Field errorMessage={errors.customPrice?.message}>
      <Touchable aria-label={`Price, ${priceText}`} onPress={() => setIsSheetOpen(true)}>
        <Text variant="caption">{formatTimeRange(convertSpanToRange(appointmentForm.input))}</Text>
        <View style={styles.price}>
          <Text variant="subtitle">{priceText}</Text>
          <Icon name="pencil" size={15} color="accent" />
        </View>
      </Touchable>
      {isSheetOpen && <PriceSheet {...appointmentForm} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
