import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useFieldStyles } from '@/components/Field';
import { Text } from '@/components/Text';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/sign-in';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface CodeFieldProps {
  code: string;
  errorMessage?: string;
  onChange: (code: string) => void;
}

/** Six cells under one invisible input, which receives typing, paste and autofill. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colorScheme } = useTheme();
  return (
    <Field label="Code" errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                errorMessage !== undefined && fieldStyles.invalidBox,
                index === code.length && fieldStyles.focusedBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* `maxLength` would cut a pasted code that contains spaces. */}
        <TextInput
          aria-label="Code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          value={code}
          onChangeText={(codeText) => onChange(extractSignInCode(codeText))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
