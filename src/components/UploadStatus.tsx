import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuthenticatedMutation } from '@/hooks/use-authenticated-mutation';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { Banner } from './Banner';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** The progress of a running backup, or why the last one failed. */
export function UploadStatus({ upload }: { upload: AuthenticatedMutation }): ReactNode {
  if (upload.errorMessage !== null) return <Banner tone="danger" message={upload.errorMessage} />;
  if (!upload.isPending) return null;
  return (
    <View style={styles.progress}>
      <Text variant="label" color="accent">
        Backing up…
      </Text>
      <ProgressBar label="Backing up" progress={upload.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: spacing.md },
});
