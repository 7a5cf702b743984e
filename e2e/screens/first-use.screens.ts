import { screenTest } from './screen-fixture';

screenTest('empty tabs', async ({ app }) => {
  await app.openApp('');
  await app.captureScreen('first-use-onboarding', 'Regulars');
  await app.pressButton('Continue without account');
  await app.captureScreen('first-use-calendar', 'Set up your book');
  await app.pressButton('New appointment');
  await app.captureScreen('first-use-client-picker', 'No clients yet');
  await app.pressButton('Close');
  await app.pressButton('Save appointment');
  await app.captureScreen('first-use-appointment-invalid', 'Choose a client');
  await app.pressButton('Close');
  await app.openTab('Clients');
  await app.captureScreen('first-use-clients', 'No clients yet');
  await app.openTab('Notes');
  await app.captureScreen('first-use-notes', 'Nothing to do');
  await app.openTab('Finance');
  await app.captureScreen('first-use-finance', 'Profit');
});

screenTest('empty screens under More', async ({ app }) => {
  await app.openApp('');
  await app.pressButton('Continue without account');
  await app.openTab('More');
  await app.pressButton('Services & Materials');
  await app.captureScreen('first-use-services', 'No services yet');
  await app.pressControl('radio', 'Materials');
  await app.captureScreen('first-use-materials', 'No materials yet');
  await app.pressButton('Back');
  await app.pressButton('Mailings');
  await app.captureScreen('first-use-mailings', 'No mailings yet');
  await app.pressButton('Back');
  await app.pressButton('Deleted clients');
  await app.captureScreen('first-use-deleted-clients', 'No deleted clients');
});
