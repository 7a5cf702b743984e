import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedService } from '../../../../test/builders/catalog';
import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp, restartApp } from '../../../../test/render-app';
import {
  advanceTimers,
  changeAppState,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

describe('CalendarScreen', () => {
  it("summarizes the day's scheduled and completed appointments", async () => {
    const device = await createDevice();
    await seedAppointment(device, { start: '2027-01-12T09:00', status: 'completed' });
    await seedAppointment(device, { start: '2027-01-12T14:00' });
    await seedAppointment(device, { start: '2027-01-12T15:00', status: 'cancelled' });

    await renderApp(device);

    expect(await screen.findByText('2 visits')).toBeOnTheScreen();
    expect(screen.getByText('£110 expected')).toBeOnTheScreen();
  });

  it('offers the time of a cancelled appointment', async () => {
    const device = await createDevice();
    await seedAppointment(device, { start: '2027-01-12T14:00', status: 'cancelled' });

    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Book at 14:00' })).toBeOnTheScreen();
  });

  it('keeps a no-show reachable', async () => {
    const device = await createDevice();
    await seedAppointment(device, { status: 'noShow' });
    await renderApp(device);

    await pressButton('Sofia Marchetti, Today, 14:00, No-show');

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  it('draws an overnight appointment on the following day', async () => {
    const device = await createDevice();
    await seedAppointment(device, { start: '2027-01-11T23:00', durationMin: 120 });

    await renderApp(device);

    expect(
      await screen.findByRole('button', { name: /^Sofia Marchetti, 23:00–01:00/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the wall-clock time after the time zone changes', async () => {
    const device = await createDevice();
    device.clock.setTimeZone('Europe/Berlin');
    await seedAppointment(device, { start: '2027-01-12T10:00' });
    device.clock.setTimeZone('America/New_York');

    await renderApp(device);

    expect(
      await screen.findByRole('button', { name: /^Sofia Marchetti, 10:00–11:00/ }),
    ).toBeOnTheScreen();
  });

  it('moves to the new day at midnight', async () => {
    const device = await renderApp();

    device.clock.setNow('2027-01-13T00:00:00Z');
    await advanceTimers(60_000);

    expect(await screen.findByText('Today · Wednesday')).toBeOnTheScreen();
  });

  it('moves to the new day on return to the foreground', async () => {
    const device = await renderApp();

    device.clock.setNow('2027-01-14T08:00:00Z');
    await changeAppState('active');

    expect(screen.getByText('Today · Thursday')).toBeOnTheScreen();
  });

  it('books on a day off', async () => {
    const device = await createDevice();
    await seedClient(device);
    await renderApp(device);

    await pressControl('radio', /^Sunday/);
    await pressButton('Book a visit');
    await pressButton(/^Sofia Marchetti/);
    await pressButton('Save appointment');

    expect(
      await screen.findByRole('button', { name: /^Sofia Marchetti, 09:00–10:00/ }),
    ).toBeOnTheScreen();
  });

  it('changes the hours of the selected day only', async () => {
    await renderApp();

    await pressButton(/^Hours on this day/);
    await pressControl('radio', 'Day off');
    await pressButton('Save hours');
    await pressButton(/choose a day/);

    expect(
      await screen.findByRole('radio', { name: 'Tuesday 12 January, Day off' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tuesday 19 January, 0% booked' })).toBeOnTheScreen();
  });

  it('shows an error with Retry instead of an empty day when a read fails', async () => {
    const device = await renderApp();
    device.sqlite.failMatchingStatement(/from "notes"/);

    await pressControl('radio', /^Wednesday/);
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Book at 09:00' })).toBeOnTheScreen();
  });
});

describe('SetupCard', () => {
  it('disappears when its last step is done', async () => {
    const device = await createDevice();
    await seedClient(device);
    await seedService(device);
    await renderApp(device);

    await pressButton('Set your hours');
    await pressButton('Back');

    expect(screen.queryByText('Set up your book')).not.toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const device = await renderApp();

    await pressButton('Dismiss set-up');
    await restartApp(device);

    await screen.findByRole('button', { name: 'Book at 09:00' });
    expect(screen.queryByText('Set up your book')).not.toBeOnTheScreen();
  });
});
