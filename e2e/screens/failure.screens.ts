import { screenTest } from './screen-fixture';

screenTest('start-up failure', async ({ app }) => {
  await app.openApp('database=failing');
  await app.captureScreen('failure-start', "Couldn't open your book");
});

screenTest('failed and slow statements', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Notes');
  await app.pressButton(/^Gym/);
  await app.fillField('Title', 'Order towels');
  await app.setOption('database', 'failing');
  await app.pressButton('Save note');
  await app.captureScreen('failure-save', "Couldn't save");
  await app.pressButton('Close');
  await app.captureScreen('failure-discard-dialog', 'Discard changes?');
  await app.pressButton('Discard');
  await app.openTab('Clients');
  await app.captureScreen('failure-read', "Couldn't load this");
  await app.setOption('database', 'slow');
  await app.openTab('Finance');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await app.captureScreen('failure-slow-read', 'Money in and out');
});
