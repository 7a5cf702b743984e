import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useDialogStore } from '@/store/dialog.store';
import { MOTION_DURATION_MS, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Button } from '../Button';
import { Text } from '../Text';
import { DismissArea, Overlay } from './Overlay';

/** Shows the dialog that `requestChoice` or `requestConfirmation` opened. */
export function DialogHost(): ReactNode {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Overlay onDismiss={() => dialog.onClose(null)}>
      <View style={styles.container}>
        <DismissArea onDismiss={() => dialog.onClose(null)} />
        <Animated.View
          role="dialog"
          aria-label={dialog.title}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="subtitle">
              {dialog.title}
            </Text>
            <Text style={styles.message}>{dialog.message}</Text>
            {dialog.choices.map((choice, index) => (
              <Button
                key={choice.label}
                label={choice.label}
                variant={choice.isDestructive ? 'destructive' : 'primary'}
                onPress={() => dialog.onClose(index)}
              />
            ))}
            <Button
              label={dialog.dismissLabel}
              variant="secondary"
              onPress={() => dialog.onClose(null)}
            />
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.xxl },
  message: { marginBottom: spacing.lg },
}));
