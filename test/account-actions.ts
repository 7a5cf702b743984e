import { ACCOUNT_EMAIL, createSignedInDevice } from './builders/account';
import type { FakeApiServer } from './fakes/fake-api-server';
import { renderApp } from './render-app';
import { fillField, openTab, pressButton } from './user-actions';

/** Starts on the sign-in screen. */
export async function requestSignInCode(email = ACCOUNT_EMAIL): Promise<void> {
  await fillField('Email', email);
  await pressButton('Send code');
}

/** Starts on the sign-in screen. */
export async function completeSignIn(server: FakeApiServer, email = ACCOUNT_EMAIL): Promise<void> {
  await requestSignInCode(email);
  await fillField('Code', server.codes.get(email));
}

/** Starts the app on the device of `createSignedInDevice` and opens More. */
export async function openMoreSignedIn(): ReturnType<typeof createSignedInDevice> {
  const { device, server } = await createSignedInDevice();
  await renderApp(device);
  await openTab('More');
  return { device, server };
}

/** Starts on the Backup screen. */
export async function confirmRestore(): Promise<void> {
  await pressButton('Restore this backup');
  await pressButton('Restore');
}
