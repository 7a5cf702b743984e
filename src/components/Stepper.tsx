import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value in the labels of the two buttons. */
  label: string;
  value: number;
  valueText: string;
  minValue: number;
  maxValue: number;

  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  minValue,
  maxValue,

  onChange,
}: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <Text accessibilityLiveRegion="polite" variant="subtitle" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  value: { flex: 1, textAlign: 'center' },
});
