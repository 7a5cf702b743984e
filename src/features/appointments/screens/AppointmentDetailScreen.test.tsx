import { screen } from '@testing-library/react-native';

import { listScheduledAppointments } from '@/database/appointment-details.repository';
import type { BookingInput } from '@/domain/appointment-draft';
import { createDateRange } from '@/domain/date';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { pressButton, pressControl } from '../../../../test/user-actions';

const WEEKLY_THREE_TIMES = {
  rule: { unit: 'week', interval: 1, occurrenceCount: 3 },
  excludedDates: [],
};

async function openAppointment(changes?: Partial<BookingInput>, existingDevice?: TestContext) {
  const device = existingDevice ?? (await createDevice());
  await seedAppointment(device, changes);
  await renderApp(device);
  await pressButton(/^Sofia Marchetti, 14:00/);
  return device;
}

async function listScheduledStarts(device: TestContext) {
  const scheduled = await listScheduledAppointments(
    device.database.reader,
    createDateRange('2027-01-01', 365),
  );
  return scheduled.map(({ start }) => start);
}

describe('AppointmentDetailScreen', () => {
  it.each([
    ['Complete', 'Completed'],
    ['Cancel', 'Cancelled'],
    ['No-show', 'No-show'],
  ])('%s sets the status to %s', async (action, expectedStatus) => {
    await openAppointment();

    await pressButton(action);

    await screen.findByRole('button', { name: 'Reopen' });
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it.each(['Complete', 'Cancel', 'No-show'])('undoes %s', async (action) => {
    await openAppointment();
    await pressButton(action);

    await pressButton('Undo');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  it('does not reopen on the second tap of a double tap', async () => {
    await openAppointment();

    await pressButton('Cancel');
    await pressButton('Reopen');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('reopens a completed appointment', async () => {
    await openAppointment({ status: 'completed' });

    await pressButton('Reopen');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  it('deletes after confirmation', async () => {
    await openAppointment();

    await pressButton('Delete appointment');
    await pressButton('Delete');

    expect(await screen.findByText('No visits')).toBeOnTheScreen();
  });

  it('calls the client', async () => {
    const device = await createDevice();
    const client = await seedClient(device, { phone: '+442079460123' });
    await openAppointment({ clientId: client.id }, device);

    await pressButton('Call');

    expect(device.linkOpener.openedUrls).toEqual(['tel:+442079460123']);
  });

  it("shows the previous completed appointment's comment", async () => {
    const device = await createDevice();
    const { clientId } = await seedAppointment(device, {
      start: '2026-12-01T10:00',
      status: 'completed',
      comment: '6N, 20 vol',
    });
    await seedAppointment(device, {
      clientId,
      start: '2026-12-20T10:00',
      status: 'cancelled',
      comment: 'Unwell',
    });

    await openAppointment({ clientId }, device);

    expect(await screen.findByText('6N, 20 vol')).toBeOnTheScreen();
  });

  it('moves an appointment in 4 taps from the timeline', async () => {
    const device = await createDevice();
    await seedAppointment(device);
    await renderApp(device);

    await pressButton(/^Sofia Marchetti/);
    await pressButton('Move');
    await pressControl('radio', /^Thursday/);
    await pressButton('Thu 14 Jan, 10:30');

    expect(await listScheduledStarts(device)).toEqual(['2027-01-14T10:30']);
  });

  it('undoes a move', async () => {
    const device = await openAppointment();
    await pressButton('Move');
    await pressButton('Today, 14:30');

    await pressButton('Undo');

    expect(await listScheduledStarts(device)).toEqual(['2027-01-12T14:00']);
  });

  it('rebooks four weeks on in 3 taps when the interval is unknown', async () => {
    const device = await openAppointment();

    await pressButton('Rebook');
    await pressButton('Tue 9 Feb, 14:00');
    await pressButton('Save appointment');

    expect(await listScheduledStarts(device)).toEqual(['2027-01-12T14:00', '2027-02-09T14:00']);
  });

  it("offers rebooking around the client's median interval", async () => {
    const device = await createDevice();
    const { clientId } = await seedAppointment(device, {
      start: '2026-10-20T10:00',
      status: 'completed',
    });
    await seedAppointment(device, { clientId, start: '2026-12-01T10:00', status: 'completed' });
    await openAppointment({ clientId }, device);

    await pressButton('Rebook');

    expect(await screen.findByRole('button', { name: 'Tue 23 Feb, 14:00' })).toBeOnTheScreen();
  });

  it.each([
    ['Cancel this visit', 2],
    ['Cancel this and following', 0],
  ])('%s leaves %i of 3 occurrences', async (choice, expectedCount) => {
    const device = await openAppointment({ recurrence: WEEKLY_THREE_TIMES });

    await pressButton('Cancel');
    await pressButton(choice);

    expect(await listScheduledStarts(device)).toHaveLength(expectedCount);
  });

  it('extends a series from its last date', async () => {
    await openAppointment({ recurrence: WEEKLY_THREE_TIMES });

    await pressButton('Extend');
    await pressButton('Add 8 visits');

    expect(await screen.findByText('10 more, until 23 Mar')).toBeOnTheScreen();
  });
});
