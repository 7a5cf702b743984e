import type { Client } from '@/domain/client';
import { addDays, type LocalDate } from '@/domain/date';

import type { Dataset } from './dataset';

const MAILING_ID = 'mailing-0';
const MAILING_TEXT =
  "Hi {first name}, I'm now open until 7 pm on Thursdays. Reply if you'd like an evening appointment.";

/** One finished mailing to every client who can receive it. */
export function createMailings(
  today: LocalDate,
  clients: Client[],
): Pick<Dataset, 'mailings' | 'mailingRecipients'> {
  const sentAt = `${addDays(today, -20)}T13:20:00.000Z`;
  const recipients = clients.filter((client) => client.phone !== null && !client.mailingOptOut);
  return {
    mailings: [
      { id: MAILING_ID, text: MAILING_TEXT, filter: { type: 'all' }, createdAt: sentAt, sentAt },
    ],
    mailingRecipients: recipients.map((client, sortIndex) => ({
      mailingId: MAILING_ID,
      clientId: client.id,
      sortIndex,
      state: 'sent',
    })),
  };
}
