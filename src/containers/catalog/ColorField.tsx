import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_COLORS, type CategoryColor } from '@/domain/catalog';
import { MIN_TARGET_SIZE, radius } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface ColorFieldProps {
  value: CategoryColor;
  onChange: (color: CategoryColor) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Field label="Colour in Calendar">
      <View role="radiogroup" style={styles.row}>
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: tones[color].solid }]}
          >
            {color === value && <Icon name="checkmark" color="onInverse" />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 360, flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
