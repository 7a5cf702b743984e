import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AddRow } from '@/components/AddRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import type { MaterialLine } from '@/domain/appointment-details';
import { listMaterialOptions } from '@/domain/material-lines';
import { createQuantityFieldSchema, formatQuantity } from '@/domain/quantity';
import { useMaterials } from '@/hooks/use-catalog';
import { useEnvironment } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { NewMaterialSheet } from './NewMaterialSheet';

interface MaterialLinesSheetProps {
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
  onClose: () => void;
}

/** Lists every material with a quantity field. A material without a quantity is not used. */
export function MaterialLinesSheet({
  lines,
  onChange,
  onClose,
}: MaterialLinesSheetProps): ReactNode {
  const { locale, formatter } = useEnvironment();
  const materialsQuery = useMaterials();
  const options = listMaterialOptions(materialsQuery.data ?? [], lines);
  const [isAddingMaterial, setIsAddingMaterial] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.record(z.string(), createQuantityFieldSchema(locale.decimalSeparator))),
    defaultValues: Object.fromEntries(
      lines.map((line) => [
        line.materialId,
        formatQuantity(line.quantity, locale.decimalSeparator),
      ]),
    ),
  });

  function applyQuantities(quantities: Record<string, number>): void {
    onChange(
      options
        .map((option) => ({ ...option, quantity: quantities[option.materialId] ?? 0 }))
        .filter((line) => line.quantity > 0),
    );
    onClose();
  }

  function addCreatedMaterial(materialId: string): void {
    form.setValue(materialId, '1', { shouldDirty: true });
    setIsAddingMaterial(false);
  }

  return (
    <FormSheet
      title="Materials"
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <Button
          label="Done"
          isDisabled={!materialsQuery.isSuccess}
          onPress={form.handleSubmit(applyQuantities)}
        />
      }
    >
      <QueryView query={materialsQuery}>
        {() =>
          options.map((option) => (
            <View key={option.materialId} style={styles.row}>
              <View style={styles.material}>
                <Text variant="rowTitle">{option.nameAtUse}</Text>
                <Text variant="caption">
                  {formatter.formatMoney(option.costAtUse)} per {option.unitAtUse}
                </Text>
              </View>
              <View style={styles.quantity}>
                <FormTextField
                  form={form}
                  name={option.materialId}
                  label={`Quantity of ${option.nameAtUse}`}
                  isLabelHidden
                  placeholder="0"
                  keyboardType="decimal-pad"
                  selectTextOnFocus
                  trailing={
                    <Text variant="caption" numberOfLines={1} style={styles.unit}>
                      {option.unitAtUse}
                    </Text>
                  }
                />
              </View>
            </View>
          ))
        }
      </QueryView>
      <RowGroup>
        <AddRow label="New material" onPress={() => setIsAddingMaterial(true)} />
      </RowGroup>
      {isAddingMaterial && (
        <NewMaterialSheet
          onCreated={addCreatedMaterial}
          onClose={() => setIsAddingMaterial(false)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  material: { flex: 3, gap: spacing.xxs, paddingTop: spacing.xs },
  quantity: { flex: 2 },
  unit: { maxWidth: '45%' },
});
