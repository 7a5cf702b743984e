import { screen } from '@testing-library/react-native';

import { completeSignIn, requestSignInCode } from '../../../../test/account-actions';
import { ACCOUNT_EMAIL, seedServerBackup } from '../../../../test/builders/account';
import { createErrorResponse, createFakeApiServer } from '../../../../test/fakes/fake-api-server';
import { createDevice, launchApp } from '../../../../test/render-app';
import { advanceTimers, fillField, pressButton } from '../../../../test/user-actions';

async function openSignIn() {
  const server = createFakeApiServer();
  const device = await createDevice();
  device.apiTransport.setHandler(server.handleRequest);
  await launchApp(device);
  await pressButton('Sign in or register');
  return { device, server };
}

describe('SignInScreen', () => {
  it('registers with a pasted address and a pasted code that contain spaces', async () => {
    await openSignIn();
    await requestSignInCode(' Studio@Example.com ');

    await fillField('Code', '123 456 ');

    expect(await screen.findByText(/^You're signed in as studio@example.com/)).toBeOnTheScreen();
  });

  it('leads to Calendar when the account has no backup', async () => {
    const { server } = await openSignIn();
    await completeSignIn(server);

    await pressButton('Continue');

    expect(screen.getByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
  });

  it("shows an existing backup's date and counts after sign-in", async () => {
    const { server } = await openSignIn();
    await seedServerBackup(server);

    await completeSignIn(server);

    expect(await screen.findByText('Made yesterday, 18:05')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your backup, Clients, 1')).toBeOnTheScreen();
  });

  it('sends no request for an invalid address', async () => {
    const { device } = await openSignIn();

    await requestSignInCode('studio@example');

    expect(screen.getByText(/^Check the address/)).toBeOnTheScreen();
    expect(device.apiTransport.requests).toEqual([]);
  });

  it.each([
    [
      'Too many tries. Try again in 42 min.',
      createErrorResponse(429, 'rate_limited', { 'retry-after': '2500' }),
    ],
    ["Try later. We couldn't send the email.", createErrorResponse(503, 'mail_unavailable')],
    [
      "Try later. Our server isn't available right now.",
      createErrorResponse(500, 'internal_error'),
    ],
  ])('shows "%s" for a refused request', async (expectedMessage, response) => {
    const { server } = await openSignIn();
    server.interceptNextRequest(() => response);

    await requestSignInCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('accepts an earlier code when a new one is refused', async () => {
    const { server } = await openSignIn();
    server.codes.set(ACCOUNT_EMAIL, '654321');
    server.interceptNextRequest(() => createErrorResponse(429, 'rate_limited'));
    await requestSignInCode();

    await pressButton('I already have a code');
    await fillField('Code', '654321');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('names a wrong code as the cause and clears the field', async () => {
    await openSignIn();
    await requestSignInCode();

    await fillField('Code', '000000');

    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('keeps the code for another attempt when the phone is offline', async () => {
    const { device, server } = await openSignIn();
    await requestSignInCode();
    device.apiTransport.setHandler(null);
    await fillField('Code', '123456');
    await screen.findByText(/^No connection/);

    device.apiTransport.setHandler(server.handleRequest);
    await pressButton('Sign in');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    const { device } = await openSignIn();
    await requestSignInCode();

    device.clock.setNow('2027-01-12T11:30:45Z');
    await advanceTimers(1000);

    expect(screen.getByText('Resend in 15 s')).toBeOnTheScreen();
  });

  it('resends after 60 s and restarts the countdown', async () => {
    const { device, server } = await openSignIn();
    await requestSignInCode();
    device.clock.setNow('2027-01-12T11:31:00Z');

    await pressButton('Resend code');

    expect(server.codes.get(ACCOUNT_EMAIL)).toBe('123457');
    expect(screen.getByText('Resend in 60 s')).toBeOnTheScreen();
  });

  it('returns to the typed address for a correction', async () => {
    await openSignIn();
    await requestSignInCode('studoi@example.com');

    await pressButton('Change address');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('studoi@example.com');
  });
});
