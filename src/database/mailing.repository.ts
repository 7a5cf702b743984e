import {
  and,
  count,
  desc,
  eq,
  exists,
  getTableColumns,
  inArray,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { AppointmentClient } from '@/domain/appointment-details';
import { addDays, type LocalDate } from '@/domain/date';
import type { Mailing, MailingFilter } from '@/domain/mailing';
import type { MailingCandidate } from '@/domain/mailing-audience';
import type { RecipientState } from '@/domain/message';

import {
  birthdayMonth,
  createHasUpcomingCondition,
  lastAppointmentStart,
  visibleClientColumns,
} from './client-expressions';
import type { Reader, Transaction } from './database';
import { insertRows } from './insert-rows';
import type { Page } from './page';
import { clients } from './schema/clients';
import { mailingRecipients, mailings } from './schema/mailings';

export interface MailingSummary extends Mailing {
  recipientCount: number;
  pendingCount: number;
}

export interface MailingDetails extends Mailing {
  recipients: { client: AppointmentClient; state: RecipientState }[];
}

/** A pending recipient who was deleted, opted out or lost their number since then is skipped. */
const effectiveState = sql<RecipientState>`iif(
  ${mailingRecipients.state} = 'pending'
    and (${clients.deleted} or ${clients.mailingOptOut} or ${clients.phone} is null),
  'skipped',
  ${mailingRecipients.state}
)`;

function createFilterCondition(filter: MailingFilter, today: LocalDate): SQL | undefined {
  switch (filter.type) {
    case 'all':
      return undefined;
    case 'lastAppointment':
      return lt(lastAppointmentStart, addDays(today, -filter.olderThanDays));
    case 'birthdayMonth':
      return eq(birthdayMonth, filter.month);
  }
}

export function listMailingCandidates(
  reader: Reader,
  filter: MailingFilter,
  today: LocalDate,
): Promise<MailingCandidate[]> {
  return reader
    .select({
      id: clients.id,
      name: clients.name,
      phone: clients.phone,
      channel: clients.channel,
      mailingOptOut: clients.mailingOptOut,
      hasUpcomingAppointment: createHasUpcomingCondition(today).mapWith(Boolean),
    })
    .from(clients)
    .where(and(eq(clients.deleted, false), createFilterCondition(filter, today)))
    .orderBy(clients.searchName);
}

export function listMailings(reader: Reader, page: Page): Promise<MailingSummary[]> {
  return reader
    .select({
      ...getTableColumns(mailings),
      recipientCount: count(),
      pendingCount: sql<number>`count(*) filter (where ${effectiveState} = 'pending')`,
    })
    .from(mailings)
    .innerJoin(mailingRecipients, eq(mailingRecipients.mailingId, mailings.id))
    .innerJoin(clients, eq(clients.id, mailingRecipients.clientId))
    .groupBy(mailings.id)
    .orderBy(desc(mailings.createdAt), mailings.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function findMailing(
  reader: Reader,
  mailingId: string,
): Promise<MailingDetails | null> {
  const [mailing] = await reader.select().from(mailings).where(eq(mailings.id, mailingId));
  if (!mailing) return null;
  const recipients = await reader
    .select({ client: visibleClientColumns, state: effectiveState })
    .from(mailingRecipients)
    .innerJoin(clients, eq(clients.id, mailingRecipients.clientId))
    .where(eq(mailingRecipients.mailingId, mailingId))
    .orderBy(mailingRecipients.sortIndex);
  return { ...mailing, recipients };
}

export async function insertMailing(
  transaction: Transaction,
  mailing: Mailing,
  recipientIds: string[],
): Promise<void> {
  await transaction.insert(mailings).values(mailing);
  await insertRows(
    transaction,
    mailingRecipients,
    recipientIds.map((clientId, sortIndex) => ({
      mailingId: mailing.id,
      clientId,
      sortIndex,
      state: 'pending' as const,
    })),
  );
}

/** Also maintains the mailing's `sentAt`, which is set while any recipient is sent or unknown. */
export async function updateRecipientStates(
  transaction: Transaction,
  mailingId: string,
  clientIds: string[],
  state: RecipientState,
  timestamp: string,
): Promise<void> {
  const isRecipient = eq(mailingRecipients.mailingId, mailingId);
  await transaction
    .update(mailingRecipients)
    .set({ state })
    .where(and(isRecipient, inArray(mailingRecipients.clientId, clientIds)));
  const loggedRecipients = transaction
    .select({ state: mailingRecipients.state })
    .from(mailingRecipients)
    .where(and(isRecipient, inArray(mailingRecipients.state, ['sent', 'unknown'])));
  await transaction
    .update(mailings)
    .set({
      sentAt: sql`iif(${exists(loggedRecipients)}, coalesce(${mailings.sentAt}, ${timestamp}), null)`,
    })
    .where(eq(mailings.id, mailingId));
}

export async function deleteMailingRow(transaction: Transaction, mailingId: string): Promise<void> {
  await transaction.delete(mailings).where(eq(mailings.id, mailingId));
}
