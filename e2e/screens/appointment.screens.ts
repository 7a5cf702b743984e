import { screenTest } from './screen-fixture';

screenTest('appointment editor', async ({ app }) => {
  await app.openApp();
  await app.pressButton('Book at 12:00');
  await app.captureScreen('booking-client-picker', 'Last visit');
  await app.pressButton('New client');
  await app.captureScreen('booking-new-client', 'Save client');
  await app.pressButton('Close');
  await app.fillField('Search name or phone', 'sofia');
  await app.pressButton(/^Sofia/);
  await app.captureScreen('booking-editor', 'Change');
  await app.pressButton('Add service');
  await app.captureScreen('booking-services', 'Balayage');
  await app.pressButton('New service');
  await app.captureScreen('booking-new-service', 'Save service');
  await app.pressButton('Close');
  await app.pressButton('Done');
  for (const [buttonName, fileName, expectedText] of [
    [/^Start time/, 'booking-time', 'Done'],
    [/^Duration/, 'booking-duration', 'Minutes'],
    [/^Materials/, 'booking-materials', 'Bond builder'],
    [/^Remind me/, 'booking-reminder', 'Custom'],
    [/^Price/, 'booking-price', 'Price of this visit'],
  ]) {
    await app.pressButton(buttonName);
    await app.captureScreen(fileName, expectedText);
    await app.pressButton('Close');
  }
  await app.pressButton(/^Repeat/);
  await app.pressControl('radio', 'Weekly');
  await app.captureScreen('booking-repeat', 'Untick the dates');
  await app.pressButton('Done');
  await app.captureScreen('booking-warnings', "You aren't free");
});

screenTest('appointment detail', async ({ app }) => {
  await app.openApp();
  await app.pressButton(/^Sofia/);
  await app.captureScreen('appointment-scheduled', 'Scheduled');
  await app.pressButton('Move');
  await app.pressControl('radio', /^Thursday/);
  await app.captureScreen('appointment-move', 'Thursday 14 January');
  await app.pressButton('Close');
  await app.pressButton('Rebook');
  await app.captureScreen('appointment-rebook', '09:00');
  await app.pressButton('Close');
  await app.pressButton('Add a comment');
  await app.captureScreen('appointment-comment', 'Save comment');
  await app.pressButton('Close');
  await app.pressButton('Complete');
  await app.captureScreen('appointment-completed', /^Completed$/);
  await app.pressButton('Delete appointment');
  await app.captureScreen('appointment-delete-dialog', 'Delete this visit?');
});

screenTest('series', async ({ app }) => {
  await app.openApp();
  await app.pressButton(/^Mei Tanaka/);
  await app.captureScreen('appointment-series', 'Every week');
  await app.pressButton('Extend');
  await app.captureScreen('appointment-series-extend', 'Untick the dates');
  await app.pressButton('Close');
  await app.pressButton('Edit appointment');
  await app.captureScreen('appointment-series-dialog', 'Edit a repeating visit');
  await app.pressButton('Edit this and following');
  await app.captureScreen('appointment-series-editor', 'Change');
});
