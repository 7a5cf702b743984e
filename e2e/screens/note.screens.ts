import { screenTest } from './screen-fixture';

screenTest('notes', async ({ app }) => {
  await app.openApp('dataset=demo&notifications=denied');
  await app.openTab('Notes');
  await app.captureScreen('notes-open', 'Overdue');
  await app.pressButton(/^Buy foils/);
  await app.captureScreen('notes-editor', 'Notifications are off');
  await app.pressButton('Close');
  await app.pressControl('radio', 'Done');
  await app.captureScreen('notes-done', 'Latest first');
});
