import type { MailingFilter } from '@/domain/mailing';
import { deleteClient, editClient } from '@/services/client.service';
import { createMailing } from '@/services/mailing.service';

import { seedAppointment } from '../../test/builders/appointments';
import { seedClient } from '../../test/builders/clients';
import { createTestContext, type TestContext } from '../../test/test-context';
import { findMailing, listMailingCandidates } from './mailing.repository';

async function listCandidateNames(context: TestContext, filter: MailingFilter) {
  const candidates = await listMailingCandidates(context.database.reader, filter, '2027-01-12');
  return candidates.map(({ name }) => name);
}

describe('findMailing', () => {
  it('skips a pending recipient who has opted out since the mailing started', async () => {
    const context = await createTestContext();
    const client = await seedClient(context, { phone: '+447700900264' });
    const mailingId = await createMailing(context, {
      text: 'Hi',
      filter: { type: 'all' },
      recipientIds: [client.id],
    });

    await editClient(context, client.id, { ...client, mailingOptOut: true });

    expect(await findMailing(context.database.reader, mailingId)).toMatchObject({
      recipients: [{ state: 'skipped' }],
    });
  });
});

describe('listMailingCandidates', () => {
  it('matches only clients whose last completed appointment is more than N days old', async () => {
    const context = await createTestContext();
    await seedClient(context, { name: 'Never' });
    for (const [name, start] of [
      ['10 days', '2027-01-02T09:00'],
      ['11 days', '2027-01-01T20:00'],
    ]) {
      await seedAppointment(context, {
        clientId: (await seedClient(context, { name })).id,
        start,
        status: 'completed',
      });
    }

    expect(
      await listCandidateNames(context, { type: 'lastAppointment', olderThanDays: 10 }),
    ).toEqual(['11 days']);
  });

  it('matches a birthday month with or without a year', async () => {
    const context = await createTestContext();
    for (const birthday of ['--03-01', '1990-03-14', '1990-04-03'])
      await seedClient(context, { name: birthday, birthday });

    expect(await listCandidateNames(context, { type: 'birthdayMonth', month: 3 })).toEqual([
      '--03-01',
      '1990-03-14',
    ]);
  });

  it('leaves out a deleted client', async () => {
    const context = await createTestContext();
    await deleteClient(context, (await seedClient(context)).id);

    expect(await listCandidateNames(context, { type: 'all' })).toEqual([]);
  });
});
