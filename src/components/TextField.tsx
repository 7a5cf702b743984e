import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { typography } from '@/theme/typography';

import { Field, useFieldStyles } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  hint,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} errorMessage={errorMessage} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          errorMessage !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    maxHeight: 280,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
});
