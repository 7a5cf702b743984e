import { screen } from '@testing-library/react-native';

import { completeSignIn, openMoreSignedIn } from '../../../../test/account-actions';
import { createErrorResponse } from '../../../../test/fakes/fake-api-server';
import { advanceTimers, pressButton } from '../../../../test/user-actions';

describe('BackupCard', () => {
  it.each([
    [/^Try later/, createErrorResponse(500, 'internal_error')],
    [/^Try later/, createErrorResponse(503, 'server_busy')],
    [/^Your book is too large/, createErrorResponse(413, 'payload_too_large')],
  ])('shows %s and records no backup for %j', async (expectedMessage, response) => {
    const { server } = await openMoreSignedIn();
    server.interceptNextRequest(() => response);

    await pressButton('Back up now');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
  });

  it('shows the progress of an upload, and "No connection" when it stalls for 10 s', async () => {
    const { server } = await openMoreSignedIn();
    server.interceptNextRequest((_, request) => {
      request.onUploadProgress({ progress: 0.4 });
      return new Promise(() => undefined);
    });

    await pressButton('Back up now');
    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toHaveAccessibilityValue({
      now: 40,
    });

    await advanceTimers(10_000);
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it('finishes the backup after an expired sign-in is renewed', async () => {
    const { server } = await openMoreSignedIn();
    server.expireTokens();
    await pressButton('Back up now');
    await screen.findByText('Sign in again.');

    await completeSignIn(server);

    expect(await screen.findByText('Backed up today, 11:30')).toBeOnTheScreen();
  });

  it('drops the backup when another account signs in after the expiry', async () => {
    const { server } = await openMoreSignedIn();
    server.expireTokens();
    await pressButton('Back up now');

    await completeSignIn(server, 'other@example.com');
    await pressButton('Not now');

    expect(server.snapshots.size).toBe(0);
  });

  it('keeps asking for a sign-in when its renewal is closed', async () => {
    const { server } = await openMoreSignedIn();
    server.expireTokens();
    await pressButton('Back up now');

    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: 'Sign in again to keep backing up' }),
    ).toBeOnTheScreen();
  });
});
