import { fireEvent, screen } from '@testing-library/react-native';

import { listMailings } from '@/database/mailing.repository';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient } from '../../../../test/builders/clients';
import type { PlatformName } from '../../../../test/fakes/fake-sms-composer';
import { renderApp, restartApp } from '../../../../test/render-app';
import { createTestContext, type TestContext } from '../../../../test/test-context';
import {
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

const AMARA_PHONE = '+447700900118';
const MEI_PHONE = '+447700900264';

async function createDeviceWithClients(platform: PlatformName = 'ios') {
  const device = await createTestContext(platform);
  const amara = await seedClient(device, { name: 'Amara', phone: AMARA_PHONE });
  const mei = await seedClient(device, { name: 'Mei', phone: MEI_PHONE });
  return { device, amara, mei };
}

async function openMailings() {
  await openTab('More');
  await pressButton(/^Mailings/);
}

async function writeMailing(device: TestContext, messageText: string) {
  await renderApp(device);
  await openMailings();
  await pressButton('New mailing');
  await fillField('Message', messageText);
}

function listAddressedPhones(device: TestContext) {
  return device.smsComposer.messages.map(({ phones }) => phones);
}

describe('MailingEditorScreen', () => {
  it('sends text without a placeholder separately', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Closed on Friday');

    await pressButton('Send separately');
    await pressButton('Send to Amara');
    await pressButton('Send to Mei');

    expect(listAddressedPhones(device)).toEqual([[AMARA_PHONE], [MEI_PHONE]]);
  });

  it('sends text without a placeholder as one group message', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Closed on Friday');

    await pressButton('Send as one group message');

    expect(listAddressedPhones(device)).toEqual([[AMARA_PHONE, MEI_PHONE]]);
  });

  it('creates one mailing on a double tap', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Hi {name}');

    const sendButton = screen.getByRole('button', { name: 'Send to 2 clients' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await flushUpdates();

    expect(await listMailings(device.database.reader, { offset: 0, limit: 50 })).toHaveLength(1);
  });

  it('flags an unknown placeholder before sending', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Hi {nmae}');

    await pressButton('Send to 2 clients');

    expect(screen.getByText(/^{nmae} can't be filled in/)).toBeOnTheScreen();
  });

  it('counts the clients who are left out', async () => {
    const { device } = await createDeviceWithClients();
    await seedClient(device, { name: 'No number' });
    await seedClient(device, { name: 'Opted out', phone: '+447700900377', mailingOptOut: true });

    await writeMailing(device, 'Hi');

    expect(
      screen.getByRole('button', { name: '2 clients, Left out: 1 without a number, 1 opted out' }),
    ).toBeOnTheScreen();
  });

  it('starts a lapsed client with a future booking unticked', async () => {
    const { device, amara } = await createDeviceWithClients();
    await seedAppointment(device, {
      clientId: amara.id,
      start: '2026-06-01T10:00',
      status: 'completed',
    });
    await seedAppointment(device, { clientId: amara.id, start: '2027-02-01T10:00' });
    await writeMailing(device, 'Hi');

    await pressControl('radio', 'Not seen lately');
    await pressButton('0 clients');

    expect(await screen.findByRole('checkbox', { name: /^Amara/ })).not.toBeChecked();
  });

  it('keeps a client unticked when the selected filter is tapped again', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Hi {name}');
    await pressButton('2 clients');
    await pressControl('checkbox', /^Mei/);
    await pressButton('Done');

    await pressControl('radio', 'All clients');

    expect(screen.getByRole('button', { name: 'Send to 1 client' })).toBeOnTheScreen();
  });

  it('leaves no history entry when every composer is cancelled on iOS', async () => {
    const { device } = await createDeviceWithClients('ios');
    device.smsComposer.queueAction('cancel');
    await writeMailing(device, 'Hi {name}');

    await pressButton('Send to 2 clients');
    await pressButton('Send to Amara');
    await pressButton('Stop');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No mailings yet')).toBeOnTheScreen();
  });

  it("shows Android's unknown result as Opened", async () => {
    const { device } = await createDeviceWithClients('android');
    device.smsComposer.queueAction('cancel');
    await writeMailing(device, 'Hi {name}');

    await pressButton('Send to 2 clients');
    await pressButton('Send to Amara');
    await pressButton('Skip');
    await pressButton(/^Hi {name}/);

    expect(await screen.findByText('Opened')).toBeOnTheScreen();
  });

  it('resumes with the next recipient after a restart while the composer was open', async () => {
    const { device } = await createDeviceWithClients();
    device.smsComposer.queueAction(new Promise(() => undefined));
    await writeMailing(device, 'Hi {name}');
    await pressButton('Send to 2 clients');
    await pressButton('Send to Amara');

    await restartApp(device);
    await openMailings();
    await pressButton(/^Hi {name}/);
    await pressButton('Resume · 1 left');

    expect(await screen.findByRole('button', { name: 'Send to Mei' })).toBeOnTheScreen();
  });

  it('reuses the text of an earlier mailing', async () => {
    const { device } = await createDeviceWithClients();
    await writeMailing(device, 'Closed on Friday');
    await pressButton('Send as one group message');

    await pressButton(/^Closed on Friday/);
    await pressButton('Use again');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Closed on Friday');
  });

  it('offers an edited template', async () => {
    const { device } = await createDeviceWithClients();
    await renderApp(device);
    await openMailings();
    await pressControl('radio', 'Templates');
    await pressButton(/^Birthday/);
    await fillField('Message', 'Auguri ');
    await pressButton('Insert first name');
    await pressButton('Save template');

    await pressButton('New mailing');
    await pressButton(/^Birthday, /);

    expect(screen.getByText('Auguri Amara')).toBeOnTheScreen();
  });
});
