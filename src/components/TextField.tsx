import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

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

const MULTILINE_MIN_HEIGHT = 104;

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
  const { fontScale } = useWindowDimensions();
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: MULTILINE_MIN_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) },
            ],
            { color: colors.text },
          ]}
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
    maxHeight: 280,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
});
