import { getTimestamp } from '@/core/device/clock';
import {
  deleteMailingRow,
  findMailing,
  insertMailing,
  updateRecipientStates,
} from '@/database/mailing.repository';
import type { Mailing } from '@/domain/mailing';

import type { StateRecorder } from './message.service';
import { runEdit, type ServiceContext } from './service-context';

export interface MailingInput extends Pick<Mailing, 'text' | 'filter'> {
  recipientIds: string[];
}

/** Stores the mailing with every recipient pending. Resolves to its id. */
export async function createMailing(
  context: ServiceContext,
  { recipientIds, ...input }: MailingInput,
): Promise<string> {
  const mailing = {
    ...input,
    id: context.generateId(),
    createdAt: getTimestamp(context.clock),
    sentAt: null,
  };
  await runEdit(context, (transaction) => insertMailing(transaction, mailing, recipientIds));
  return mailing.id;
}

export function createMailingRecorder(mailingId: string, clientIds: string[]): StateRecorder {
  return (context, state) =>
    runEdit(context, (transaction) =>
      updateRecipientStates(transaction, mailingId, clientIds, state, getTimestamp(context.clock)),
    );
}

/** Removes a mailing whose `sentAt` is null. Resolves to true when the mailing stays in the history. */
export function closeMailing(context: ServiceContext, mailingId: string): Promise<boolean> {
  return runEdit(context, async (transaction) => {
    const isLogged = Boolean((await findMailing(transaction, mailingId))?.sentAt);
    if (!isLogged) await deleteMailingRow(transaction, mailingId);
    return isLogged;
  });
}

export function deleteMailing(context: ServiceContext, mailingId: string): Promise<void> {
  return runEdit(context, (transaction) => deleteMailingRow(transaction, mailingId));
}
