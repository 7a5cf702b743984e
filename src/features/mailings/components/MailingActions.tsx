import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { hasPlaceholders } from '@/domain/placeholder';
import { formatCount } from '@/domain/text';
import type { MessageForm } from '@/hooks/use-message-form';

import type { MailingDispatch } from '../hooks/use-mailing-dispatch';

interface MailingActionsProps {
  form: MessageForm;
  recipientCount: number;
  dispatch: MailingDispatch;
}

export function MailingActions({ form, recipientCount, dispatch }: MailingActionsProps): ReactNode {
  const template = useWatch({ control: form.control, name: 'text' });
  const canSendAsGroup = recipientCount > 1 && template.trim() !== '' && !hasPlaceholders(template);

  if (!canSendAsGroup) {
    return (
      <>
        <Text variant="caption" style={styles.hint}>
          {recipientCount === 0
            ? 'Choose at least one client.'
            : 'Opens your messaging app once for each client.'}
        </Text>
        <Button
          label={`Send to ${formatCount(recipientCount, 'client')}`}
          icon="paper-plane-outline"
          isDisabled={recipientCount === 0 || dispatch.isBusy}
          onPress={dispatch.sendSeparately}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Send separately"
        icon="paper-plane-outline"
        isDisabled={dispatch.isBusy}
        onPress={dispatch.sendSeparately}
      />
      <Button
        label="Send as one group message"
        variant="secondary"
        size="compact"
        isDisabled={dispatch.isBusy}
        onPress={dispatch.sendAsGroup}
      />
      <Text variant="footnote" style={styles.hint}>
        In a group, everyone can see all numbers and replies.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
