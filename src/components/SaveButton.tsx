import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { FormSubmission } from '@/hooks/use-form-submission';
import { spacing } from '@/theme/metrics';

import { Banner } from './Banner';
import { Button } from './Button';

interface SaveButtonProps {
  label: string;
  submission: FormSubmission;
  /** Shown before the button, such as a total. */
  summary?: ReactNode;
}

/** Submits a form and shows why its last save failed. */
export function SaveButton({ label, submission, summary }: SaveButtonProps): ReactNode {
  useAnnouncement(submission.errorMessage);
  return (
    <>
      {submission.errorMessage !== null && (
        <Banner tone="danger" message={submission.errorMessage} />
      )}
      <View style={styles.row}>
        {summary}
        <Button
          label={label}
          isBusy={submission.isSaving}
          onPress={submission.submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
