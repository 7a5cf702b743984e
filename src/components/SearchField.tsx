import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (searchText: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  // Inside a sheet `value` arrives one render late, and a native input would rewrite its text on
  // each keystroke. The field therefore shows its own copy, and adopts `value` when that changes.
  const [displayedText, setDisplayedText] = useState(value);
  const [adoptedValue, setAdoptedValue] = useState(value);
  if (value !== adoptedValue) {
    setAdoptedValue(value);
    setDisplayedText(value);
  }

  function changeText(searchText: string): void {
    setDisplayedText(searchText);
    onChange(searchText);
  }
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={displayedText}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      leading={<Icon name="search-outline" size={18} color="textMuted" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.lg },
});
