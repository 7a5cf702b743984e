import { seedAppointment } from '../../test/builders/appointments';
import { createTestContext } from '../../test/test-context';
import { countOverdueAppointments } from './overdue-appointment.repository';

it.each([
  ['ends now', '2027-01-12T10:30', 60, 'scheduled', 1],
  ['is in progress', '2027-01-12T10:31', 60, 'scheduled', 0],
  ['is in progress since yesterday', '2027-01-11T23:00', 780, 'scheduled', 0],
  ['ended last year', '2026-03-01T10:00', 60, 'scheduled', 1],
  ['is completed', '2027-01-11T10:00', 60, 'completed', 0],
] as const)(
  'counts an appointment that %s (%s, %d min, %s) as %d overdue',
  async (_, start, durationMin, status, expectedCount) => {
    const context = await createTestContext();
    await seedAppointment(context, { start, durationMin, status });

    expect(await countOverdueAppointments(context.database.reader, '2027-01-12T11:30')).toBe(
      expectedCount,
    );
  },
);
