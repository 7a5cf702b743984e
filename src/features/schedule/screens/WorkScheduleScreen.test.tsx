import { screen } from '@testing-library/react-native';

import { createDateRange } from '@/domain/date';
import { createDefaultTemplate } from '@/domain/schedule';
import { saveOverridePeriod } from '@/services/schedule.service';

import { seedAppointment } from '../../../../test/builders/appointments';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { openTab, pickDateTime, pressButton, pressControl } from '../../../../test/user-actions';

async function openWorkSchedule(existingDevice?: TestContext) {
  const device = await renderApp(existingDevice);
  await openTab('More');
  await pressButton(/^Work Schedule/);
  return device;
}

describe('WorkScheduleScreen', () => {
  it('counts 16:00–00:00 as 8 hours', async () => {
    const device = await openWorkSchedule();
    await pressButton(/^Monday/);

    await pickDateTime(device, /^Work start/, '2027-01-12T16:00');
    await pickDateTime(device, /^Work end/, '2027-01-12T00:00');
    await pressButton('Save hours');

    expect(await screen.findByText('Every week · 44 h')).toBeOnTheScreen();
  });

  it('does not save an end before the start', async () => {
    const device = await openWorkSchedule();
    await pressButton(/^Monday/);

    await pickDateTime(device, /^Work end/, '2027-01-12T08:00');
    await pressButton('Save hours');

    expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  });

  it('copies hours and breaks to other days', async () => {
    await openWorkSchedule();
    await pressButton(/^Monday/);

    await pressButton('Add a break');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Save hours');

    expect(await screen.findByRole('button', { name: 'Saturday, 09:00–18:00' })).toHaveTextContent(
      /Break 13:00–14:00/,
    );
  });

  it('saves a range of days off and counts the appointments still booked in it', async () => {
    const device = await createDevice();
    await seedAppointment(device, { start: '2027-02-10T10:00' });
    await openWorkSchedule(device);

    await pressButton('Add days off or custom hours');
    await pickDateTime(device, /^First day/, '2027-02-08T12:00');
    await pickDateTime(device, /^Last day/, '2027-02-14T12:00');
    await pressButton('Save hours');

    expect(
      await screen.findByRole('button', {
        name: '8 Feb – 14 Feb, Days off · 1 visit still booked',
      }),
    ).toBeOnTheScreen();
  });

  it('removes the dates that a shortened range no longer covers', async () => {
    const device = await createDevice();
    await saveOverridePeriod(device, {
      range: createDateRange('2027-02-08', 7),
      hours: createDefaultTemplate(0),
    });
    await openWorkSchedule(device);

    await pressButton(/^8 Feb – 14 Feb/);
    await pickDateTime(device, /^Last day/, '2027-02-10T12:00');
    await pressButton('Save hours');

    expect(
      await screen.findByRole('button', { name: '8 Feb – 10 Feb, Days off' }),
    ).toBeOnTheScreen();
  });
});
