import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Text } from './Text';

interface FieldProps {
  /** Omit it when the surrounding content already names the field. */
  label?: string;
  errorMessage?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  children: ReactNode;
}

/** The label and the error or hint around an input control. */
export function Field({ label, errorMessage, hint, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {label ? <Text variant="overline">{label}</Text> : null}
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.background },
  invalidBox: { borderColor: colors.danger },
}));
