import { findAppointment } from '@/database/appointment-details.repository';
import { findNote } from '@/database/note.repository';
import { getDataRevision } from '@/database/settings.repository';
import { createDraftLines } from '@/domain/appointment-draft';
import { createDateRange, listDates } from '@/domain/date';
import { MAX_REMINDER_MIN } from '@/domain/reminder-offset';

import { seedAppointment } from '../../test/builders/appointments';
import { seedService } from '../../test/builders/catalog';
import { seedClient } from '../../test/builders/clients';
import { seedNoteWithReminder } from '../../test/builders/notes';
import { createTestContext, type TestContext } from '../../test/test-context';
import { deleteAppointment, patchAppointments, rescheduleAppointment } from './appointment.service';
import { deleteClient } from './client.service';
import { deleteNote } from './note.service';
import { syncReminders } from './reminder.service';
import { createServiceContext } from './service-context';

async function syncFireTimes(context: TestContext) {
  await syncReminders(context);
  return context.notifier.listPending().map(({ fireAt }) => fireAt);
}

/** An appointment at 16:00 today whose reminder at 15:30 is pending. */
async function createSyncedAppointment() {
  const context = await createTestContext();
  const appointment = await seedAppointment(context, {
    start: '2027-01-12T16:00',
    reminderMin: 30,
  });
  await syncReminders(context);
  return { context, appointment };
}

/** One note a day from 13 January on, each with a reminder at 09:45. */
async function seedDailyNotes(context: TestContext, noteCount: number) {
  for (const date of listDates(createDateRange('2027-01-13', noteCount))) {
    await seedNoteWithReminder(context, { title: date, dueAt: `${date}T10:00` });
  }
}

describe('fire time', () => {
  it('uses the UTC offset of the date of the appointment', async () => {
    const context = await createTestContext();
    context.clock.setTimeZone('America/New_York');
    context.clock.setNow('2027-11-01T16:00:00Z');
    await seedAppointment(context, { start: '2027-11-09T10:00', reminderMin: 60 });

    expect(await syncFireTimes(context)).toEqual(['2027-11-09T14:00:00.000Z']);
  });

  it('follows a change of time zone', async () => {
    const { context } = await createSyncedAppointment();

    context.clock.setTimeZone('America/New_York');

    expect(await syncFireTimes(context)).toEqual(['2027-01-12T20:30:00.000Z']);
  });

  it('follows a rescheduled appointment', async () => {
    const { context, appointment } = await createSyncedAppointment();

    await rescheduleAppointment(context, { id: appointment.id, start: '2027-01-12T14:00' });

    expect(await syncFireTimes(context)).toEqual(['2027-01-12T13:30:00.000Z']);
  });

  it.each([
    ['whose reminder time has passed', { dueAt: '2027-01-12T11:40' }],
    ['whose reminder is off', { remind: false }],
    ['without a due time', { dueAt: null }],
  ])('does not exist for a note %s', async (_, changes) => {
    const context = await createTestContext();
    await seedNoteWithReminder(context, changes);

    expect(await syncFireTimes(context)).toEqual([]);
  });

  it('does not exist for an appointment without a reminder', async () => {
    const context = await createTestContext();
    await seedAppointment(context, { reminderMin: null });

    expect(await syncFireTimes(context)).toEqual([]);
  });
});

describe('content', () => {
  it('has the client, the time and the services, and no comment or client notes', async () => {
    const context = await createTestContext();
    const client = await seedClient(context, { notes: 'Getting divorced' });
    const bookedServices = [
      await seedService(context, { name: 'Gloss' }),
      await seedService(context, { name: 'Cut' }),
    ];
    await seedAppointment(context, {
      clientId: client.id,
      reminderMin: 30,
      comment: 'Owes £20',
      ...createDraftLines(
        bookedServices.map(({ id }) => id),
        bookedServices,
      ),
    });

    await syncReminders(context);

    expect(context.notifier.listPending()).toMatchObject([
      { title: 'Sofia Marchetti', body: 'Today, 14:00 · Gloss, Cut' },
    ]);
  });

  it('has the date when the reminder fires on an earlier day', async () => {
    const context = await createTestContext();
    await seedAppointment(context, { start: '2027-01-15T10:00', reminderMin: 1440 });

    await syncReminders(context);

    expect(context.notifier.listPending()).toMatchObject([{ body: 'Fri 15 Jan, 10:00' }]);
  });
});

describe('cancellation', () => {
  it.each(['completed', 'noShow', 'cancelled'] as const)(
    'follows the status %s',
    async (status) => {
      const { context, appointment } = await createSyncedAppointment();

      await patchAppointments(context, { appointmentIds: [appointment.id], status });

      expect(await syncFireTimes(context)).toEqual([]);
    },
  );

  it('follows the deletion of the appointment', async () => {
    const { context, appointment } = await createSyncedAppointment();

    await deleteAppointment(context, { appointmentId: appointment.id, scope: 'single' });

    expect(await syncFireTimes(context)).toEqual([]);
  });

  it('follows the deletion of the client', async () => {
    const { context, appointment } = await createSyncedAppointment();

    await deleteClient(context, appointment.clientId);

    expect(await syncFireTimes(context)).toEqual([]);
  });

  it('follows the deletion of a note', async () => {
    const context = await createTestContext();
    const noteId = await seedNoteWithReminder(context);
    await syncReminders(context);

    await deleteNote(context, noteId);

    expect(await syncFireTimes(context)).toEqual([]);
  });
});

describe('limit', () => {
  it('schedules the nearest 60 of 200 reminders and a request to open the app', async () => {
    const context = await createTestContext();
    await seedDailyNotes(context, 200);

    await syncReminders(context);

    expect(context.notifier.listPending().slice(59)).toMatchObject([
      { title: '2027-03-13', fireAt: '2027-03-13T09:45:00.000Z' },
      { title: 'Keep your reminders coming', fireAt: '2027-03-13T09:46:00.000Z' },
    ]);
  });

  it('adds no request to open the app to exactly 60 reminders', async () => {
    const context = await createTestContext();
    await seedDailyNotes(context, 60);

    expect(await syncFireTimes(context)).toHaveLength(60);
  });

  it('includes a late record whose long offset makes its reminder early', async () => {
    const context = await createTestContext();
    await seedDailyNotes(context, 100);
    await seedNoteWithReminder(context, {
      dueAt: '2027-04-11T08:00',
      reminderMin: MAX_REMINDER_MIN,
    });

    expect(await syncFireTimes(context)).toContain('2027-03-12T08:00:00.000Z');
  });

  it('counts appointments and notes together', async () => {
    const context = await createTestContext();
    await seedDailyNotes(context, 60);
    await seedAppointment(context, { start: '2027-03-20T10:00', reminderMin: 0 });

    expect(await syncFireTimes(context)).not.toContain('2027-03-20T10:00:00.000Z');
  });
});

describe('repeated calls', () => {
  it('schedules an unchanged notification once, also for concurrent calls', async () => {
    const context = await createTestContext();
    await seedNoteWithReminder(context);
    const scheduleSpy = jest.spyOn(context.notifier, 'schedule');

    await Promise.all([syncReminders(context), syncReminders(context)]);

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('schedules a pending notification again at cold start', async () => {
    const { context } = await createSyncedAppointment();
    const scheduleSpy = jest.spyOn(context.notifier, 'schedule');

    await syncReminders(await createServiceContext(context));

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('repeats a request that the notifier rejected', async () => {
    const context = await createTestContext();
    await seedNoteWithReminder(context);
    context.notifier.setScheduleError(new Error('not authorized'));
    await syncReminders(context);

    context.notifier.setScheduleError(null);

    expect(await syncFireTimes(context)).toEqual(['2027-01-12T13:45:00.000Z']);
  });
});

describe('bookkeeping', () => {
  it('stores the notification id on the record', async () => {
    const context = await createTestContext();
    const noteId = await seedNoteWithReminder(context);

    await syncReminders(context);

    expect(await findNote(context.database.reader, noteId)).toMatchObject({
      notificationId: 'note:id-000001',
    });
  });

  it('clears the notification id after the reminder time', async () => {
    const { context, appointment } = await createSyncedAppointment();
    context.clock.setNow('2027-01-12T15:31:00Z');

    await syncReminders(context);

    expect(await findAppointment(context.database.reader, appointment.id)).toMatchObject({
      notificationId: null,
    });
  });

  it('leaves the data revision unchanged', async () => {
    const context = await createTestContext();
    await seedNoteWithReminder(context);

    await syncReminders(context);

    expect(await getDataRevision(context.database.reader)).toBe(1);
  });
});
