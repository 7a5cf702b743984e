import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Text } from './Text';

/** A message as it will look in the messaging app. */
export function MessageBubble({ messageText }: { messageText: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text color="onAccent">{messageText}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
}));
