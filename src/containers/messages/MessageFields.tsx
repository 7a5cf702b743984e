import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScrollView } from '@/components/Chip';
import { FormTextField } from '@/components/FormTextField';
import { MessageBubble } from '@/components/MessageBubble';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { messageTextSchema } from '@/domain/mailing';
import { fillPlaceholders, type Placeholder, type PlaceholderValues } from '@/domain/placeholder';
import { describeSmsCount } from '@/domain/sms-count';
import type { MessageForm } from '@/hooks/use-message-form';
import { spacing } from '@/theme/metrics';

interface MessageFieldsProps {
  form: MessageForm;
  placeholders: readonly Placeholder[];
  /** One item for each recipient. The first one fills the preview. */
  recipientValues: PlaceholderValues[];
}

/** A message's text field, with chips that insert placeholders, a preview and the SMS count. */
export function MessageFields({
  form,
  placeholders,
  recipientValues,
}: MessageFieldsProps): ReactNode {
  const [previewValues] = recipientValues;
  const template = useWatch({ control: form.control, name: 'text' });
  const [cursorIndex, setCursorIndex] = useState<number>();
  const isPreviewable =
    previewValues !== undefined && messageTextSchema.safeParse(template).success;

  function insertPlaceholder(placeholder: Placeholder): void {
    const insertionIndex = cursorIndex ?? template.length;
    const head = `${template.slice(0, insertionIndex)}{${placeholder}}`;
    form.setValue('text', head + template.slice(insertionIndex), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setCursorIndex(head.length);
  }

  return (
    <>
      <View style={styles.editor}>
        <FormTextField
          form={form}
          name="text"
          label="Message"
          placeholder="Write your message"
          multiline
          onSelectionChange={(event) => setCursorIndex(event.nativeEvent.selection.end)}
        />
        <ChipScrollView>
          {placeholders.map((placeholder) => (
            <Chip
              key={placeholder}
              icon="add"
              label={placeholder}
              accessibilityLabel={`Insert ${placeholder}`}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </ChipScrollView>
      </View>
      {isPreviewable && (
        <Section title={`Preview for ${previewValues['first name']}`}>
          <MessageBubble messageText={fillPlaceholders(template.trim(), previewValues)} />
          <Text variant="caption" style={styles.count}>
            {describeSmsCount(template.trim(), recipientValues)}
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs },
  count: { textAlign: 'right' },
});
