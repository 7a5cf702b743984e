import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import { createTestContext, type TestContext } from '../../../../test/test-context';
import { pressButton, pressControl } from '../../../../test/user-actions';

async function renderAppWithBookingsTomorrow(
  appointmentCount: number,
  existingDevice?: TestContext,
) {
  const device = existingDevice ?? (await createDevice());
  for (let index = 0; index < appointmentCount; index += 1) {
    const client = await seedClient(device, {
      name: `Client${index}`,
      phone: `+44770090010${index}`,
    });
    await seedAppointment(device, { clientId: client.id, start: `2027-01-13T1${index}:00` });
  }
  return renderApp(device);
}

describe('TomorrowRemindersNotice', () => {
  it('reminds six clients in 7 taps', async () => {
    const device = await renderAppWithBookingsTomorrow(6);

    await pressButton('Tomorrow: 6 to remind');
    for (let tapCount = 0; tapCount < 6; tapCount += 1) await pressButton(/^Send to/);

    expect(new Set(device.smsComposer.messages.flatMap(({ phones }) => phones)).size).toBe(6);
    expect(screen.queryByText(/to remind/)).not.toBeOnTheScreen();
  });

  it('counts a skipped client as handled', async () => {
    await renderAppWithBookingsTomorrow(2);

    await pressButton('Tomorrow: 2 to remind');
    await pressButton('Skip');
    await pressButton('Stop');

    expect(screen.getByText('Tomorrow: 1 to remind')).toBeOnTheScreen();
  });

  it('keeps counting a client whose message was cancelled on iOS', async () => {
    const device = await renderAppWithBookingsTomorrow(1, await createTestContext('ios'));
    device.smsComposer.queueAction('cancel');

    await pressButton('Tomorrow: 1 to remind');
    await pressButton(/^Send to/);
    await pressButton('Stop');

    expect(screen.getByText('Tomorrow: 1 to remind')).toBeOnTheScreen();
  });

  it('counts a reminded appointment again after it is moved', async () => {
    await renderAppWithBookingsTomorrow(1);
    await pressButton('Tomorrow: 1 to remind');
    await pressButton(/^Send to/);

    await pressControl('radio', /^Wednesday/);
    await pressButton(/^Client0/);
    await pressButton('Move');
    await pressButton('Tomorrow, 15:00');
    await pressButton('Back');

    expect(await screen.findByText('Tomorrow: 1 to remind')).toBeOnTheScreen();
  });
});
