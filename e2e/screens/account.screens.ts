import { randomUUID } from 'node:crypto';

import { fetchSignInCode } from '../sign-in-code';
import { screenTest } from './screen-fixture';

screenTest('sign-in, backup and restore', async ({ app, page }) => {
  const email = `studio-${randomUUID().slice(0, 6)}@example.com`;
  await app.openApp();
  await app.openTab('More');
  await app.pressButton(/^Sign in to back up/);
  await app.fillField('Email', email);
  await app.captureScreen('account-email', 'Keep your book safe');
  await app.pressButton('Send code');
  await app.fillField('Code', '123');
  await app.captureScreen('account-code', 'Check your email');
  const code = await fetchSignInCode(page, email);
  await app.fillField('Code', code === '000000' ? '111111' : '000000');
  await app.captureScreen('account-code-refused', 'wrong or has expired');
  await app.fillField('Code', code);
  await app.captureScreen('account-no-backup', 'No backup yet');
  await app.pressButton('Back up now');
  await app.captureScreen('account-backed-up', 'Backed up today');

  await app.setOption('network', 'offline');
  await app.pressButton('Back up now');
  await app.captureScreen('account-backup-offline', 'No connection');
  await app.pressButton('Restore from backup');
  await app.captureScreen('account-restore-offline', 'Retry');
  await app.setOption('network', 'online');
  await app.pressButton('Retry');
  await app.captureScreen('account-restore', 'Ready to restore');
  await app.pressButton('Restore this backup');
  await app.captureScreen('account-restore-dialog', 'replaces everything');
  await app.pressButton('Restore');
  await app.captureScreen('account-restored', 'Undo restore');
  await app.pressButton(/^Undo restore/);
  await app.captureScreen('account-undo-dialog', 'will be lost');
  await app.pressButton('Undo restore');
  await app.pressButton(/^Your backup differs/);
  await app.captureScreen('account-conflict', 'Which one do you keep?');
  await app.pressButton('Back up this phone instead');
  await app.captureScreen('account-replace-dialog', 'Replace your backup?');
  await app.pressButton('Cancel');
  await app.pressButton('Close');

  await app.pressButton(/^Not backed up yet/);
  await app.captureScreen('account-details', 'Signed in as');
  await app.pressButton('Sign out');
  await app.captureScreen('account-sign-out-dialog', 'Sign out?');
  await app.pressButton('Stay signed in');
  await app.pressButton('Delete account');
  await app.captureScreen('account-delete', 'Made today');
  await app.pressButton('Delete account and backup');
  await app.captureScreen('account-delete-dialog', 'Delete your account?');
});
