import { findAppointment, listClientAppointments } from '@/database/appointment-details.repository';
import { createDraftLines } from '@/domain/appointment-draft';
import { getDate } from '@/domain/date-time';

import { seedAppointment } from '../../test/builders/appointments';
import { seedService } from '../../test/builders/catalog';
import { createTestContext, type TestContext } from '../../test/test-context';
import {
  deleteAppointment,
  editAppointment,
  patchAppointments,
  rescheduleAppointment,
} from './appointment.service';
import { saveService } from './catalog.service';

async function seedSeries(context: TestContext, start: string, unit: 'week' | 'month') {
  const { clientId } = await seedAppointment(context, {
    start,
    recurrence: { rule: { unit, interval: 1, occurrenceCount: 4 }, excludedDates: [] },
  });
  return listHistory(context, clientId);
}

async function listHistory(context: TestContext, clientId: string) {
  return (
    await listClientAppointments(context.database.reader, clientId, { offset: 0, limit: 50 })
  ).reverse();
}

describe('bookAppointment', () => {
  it('keeps a weekly time of day across a clock change', async () => {
    const series = await seedSeries(await createTestContext(), '2027-03-16T10:00', 'week');

    expect(series.map(({ start }) => start)).toEqual([
      '2027-03-16T10:00',
      '2027-03-23T10:00',
      '2027-03-30T10:00',
      '2027-04-06T10:00',
    ]);
  });

  it('keeps the name and price of a service that is edited later', async () => {
    const context = await createTestContext();
    const service = await seedService(context, { name: 'Cut', price: 5500 });
    const { id } = await seedAppointment(context, createDraftLines([service.id], [service]));

    await saveService(context, { ...service, name: 'Restyle', price: 7000 }, service.id);

    expect(await findAppointment(context.database.reader, id)).toMatchObject({
      services: [{ nameAtBooking: 'Cut', priceAtBooking: 5500 }],
    });
  });
});

describe('editAppointment', () => {
  it.each([
    ['single', ['2027-01-12T10:00', '2027-01-20T15:00', '2027-01-26T10:00', '2027-02-02T10:00']],
    ['following', ['2027-01-12T10:00', '2027-01-20T15:00', '2027-01-27T15:00', '2027-02-03T15:00']],
  ])('moves the second weekly occurrence with the scope %s', async (scope, expectedStarts) => {
    const context = await createTestContext();
    const [, second] = await seedSeries(context, '2027-01-12T10:00', 'week');

    await editAppointment(
      context,
      { appointmentId: second.id, scope },
      { ...second, start: '2027-01-20T15:00' },
    );

    expect((await listHistory(context, second.clientId)).map(({ start }) => start)).toEqual(
      expectedStarts,
    );
  });

  it('moves following monthly occurrences to the new day of the month', async () => {
    const context = await createTestContext();
    const [first] = await seedSeries(context, '2027-01-31T10:00', 'month');

    await editAppointment(
      context,
      { appointmentId: first.id, scope: 'following' },
      { ...first, start: '2027-01-15T10:00' },
    );

    expect((await listHistory(context, first.clientId)).map(({ start }) => getDate(start))).toEqual(
      ['2027-01-15', '2027-02-15', '2027-03-15', '2027-04-15'],
    );
  });

  it('moves following occurrences to the new weekday when the edited one was moved before', async () => {
    const context = await createTestContext();
    const [first] = await seedSeries(context, '2027-01-11T10:00', 'week');
    await rescheduleAppointment(context, { id: first.id, start: '2027-01-13T10:00' });

    await editAppointment(
      context,
      { appointmentId: first.id, scope: 'following' },
      { ...first, start: '2027-01-14T10:00' },
    );

    expect((await listHistory(context, first.clientId)).map(({ start }) => getDate(start))).toEqual(
      ['2027-01-14', '2027-01-21', '2027-01-28', '2027-02-04'],
    );
  });

  it("keeps a following occurrence's own price when only the time is edited", async () => {
    const context = await createTestContext();
    const [first, second] = await seedSeries(context, '2027-01-12T10:00', 'week');
    await editAppointment(
      context,
      { appointmentId: second.id, scope: 'single' },
      { ...second, price: 100 },
    );

    await editAppointment(
      context,
      { appointmentId: first.id, scope: 'following' },
      { ...first, start: '2027-01-12T11:00' },
    );

    expect((await listHistory(context, first.clientId)).map(({ price }) => price)).toEqual([
      5500, 100, 5500, 5500,
    ]);
  });

  it('leaves a finished following occurrence unchanged', async () => {
    const context = await createTestContext();
    const [first, , third] = await seedSeries(context, '2027-01-12T10:00', 'week');
    await patchAppointments(context, { appointmentIds: [third.id], status: 'completed' });

    await editAppointment(
      context,
      { appointmentId: first.id, scope: 'following' },
      { ...first, price: 6000 },
    );

    expect((await listHistory(context, first.clientId)).map(({ price }) => price)).toEqual([
      6000, 6000, 5500, 6000,
    ]);
  });
});

describe('deleteAppointment', () => {
  it('keeps earlier and finished occurrences with the scope following', async () => {
    const context = await createTestContext();
    const [first, second, third] = await seedSeries(context, '2027-01-12T10:00', 'week');
    await patchAppointments(context, { appointmentIds: [third.id], status: 'completed' });

    await deleteAppointment(context, { appointmentId: second.id, scope: 'following' });

    expect((await listHistory(context, first.clientId)).map(({ id }) => id)).toEqual([
      first.id,
      third.id,
    ]);
  });
});
