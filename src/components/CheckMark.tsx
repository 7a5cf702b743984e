import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The indicator of a checkbox or a radio button; its parent is the control. */
export function CheckMark({ isChecked, isRound = false }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
