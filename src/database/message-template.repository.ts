import type { MessageTemplate } from '@/domain/mailing';
import { TEMPLATES, type TemplateKind } from '@/domain/message';

import type { Reader, Transaction } from './database';
import { messageTemplates } from './schema/mailings';

/** Returns the text of every template: the user's own or the default. */
export async function getTemplateTexts(reader: Reader): Promise<Record<TemplateKind, string>> {
  const editedTemplates = await reader.select().from(messageTemplates);

  function getText(kind: TemplateKind): string {
    return (
      editedTemplates.find((template) => template.kind === kind)?.text ??
      TEMPLATES[kind].defaultText
    );
  }

  return {
    confirmation: getText('confirmation'),
    reminder: getText('reminder'),
    birthday: getText('birthday'),
    rebooking: getText('rebooking'),
  };
}

export async function upsertTemplate(
  transaction: Transaction,
  template: MessageTemplate,
): Promise<void> {
  await transaction
    .insert(messageTemplates)
    .values(template)
    .onConflictDoUpdate({ target: messageTemplates.kind, set: { text: template.text } });
}
