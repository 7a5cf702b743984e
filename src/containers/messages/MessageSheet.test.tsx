import { screen } from '@testing-library/react-native';

import { findAppointment } from '@/database/appointment-details.repository';
import type { ClientInput } from '@/domain/client';

import { seedAppointment } from '../../../test/builders/appointments';
import { seedClient } from '../../../test/builders/clients';
import { createDevice, renderApp } from '../../../test/render-app';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';

async function openAppointmentOf(clientChanges: Partial<ClientInput>) {
  const device = await createDevice();
  const client = await seedClient(device, {
    name: 'Mei Tanaka',
    phone: '+447700900264',
    ...clientChanges,
  });
  await seedAppointment(device, { clientId: client.id, start: '2027-01-12T14:00' });
  await renderApp(device);
  await pressButton(/^Mei Tanaka/);
  return device;
}

describe('MessageSheet', () => {
  it("fills a template with the appointment's values", async () => {
    const device = await openAppointmentOf({});

    await pressButton('SMS client');
    await pressControl('radio', 'Confirmation');
    await pressButton('Send by SMS');

    expect(device.smsComposer.messages).toEqual([
      {
        phones: ['+447700900264'],
        text: "Hi Mei, you're booked for Tuesday 12 January at 14:00: Visit, £55. See you then!",
      },
    ]);
  });

  it.each([
    ['Wednesday', '2027-01-13T14:00', '2027-01-13T14:00'],
    ['Friday', '2027-01-15T14:00', null],
  ])(
    'on Tuesday records a reminder for %s %s as remindedStart=%s',
    async (weekdayName, start, expectedRemindedStart) => {
      const device = await createDevice();
      const client = await seedClient(device, { phone: '+447700900264' });
      const { id } = await seedAppointment(device, { clientId: client.id, start });
      await renderApp(device);
      await pressControl('radio', new RegExp(`^${weekdayName}`));
      await pressButton(/^Sofia Marchetti/);

      await pressButton('SMS client');
      await pressButton('Send by SMS');

      expect(await findAppointment(device.database.reader, id)).toMatchObject({
        remindedStart: expectedRemindedStart,
      });
    },
  );

  it('is disabled without a phone number', async () => {
    await openAppointmentOf({ phone: null });

    expect(screen.getByRole('button', { name: 'SMS client' })).toBeDisabled();
  });

  it('offers Copy when the composer rejects', async () => {
    const device = await openAppointmentOf({});
    device.smsComposer.queueAction('fail');

    await pressButton('SMS client');
    await pressButton('Send by SMS');

    expect(screen.getByText("This device can't send SMS")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  });

  it('opens WhatsApp for a client who uses it', async () => {
    const device = await openAppointmentOf({ channel: 'whatsapp' });

    await pressButton('WhatsApp');
    await fillField('Message', 'Ciao');
    await pressButton('Send by WhatsApp');

    expect(device.linkOpener.openedUrls).toEqual(['whatsapp://send?phone=447700900264&text=Ciao']);
  });

  it('offers SMS when WhatsApp cannot open', async () => {
    const device = await openAppointmentOf({ channel: 'whatsapp' });
    device.linkOpener.disableScheme('whatsapp');

    await pressButton('WhatsApp');
    await pressButton('Send by WhatsApp');
    await pressButton('Send as SMS');

    expect(device.smsComposer.messages).toHaveLength(1);
  });
});
