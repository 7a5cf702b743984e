import { screenTest } from './screen-fixture';

screenTest('calendar', async ({ app }) => {
  await app.openApp();
  await app.captureScreen('calendar-today', 'to remind');
  await app.pressButton(/choose a day/);
  await app.captureScreen('calendar-month', 'January 2027');
  await app.pressControl('radio', /^Sunday 17/);
  await app.captureScreen('calendar-day-off', 'No visits');
  await app.pressButton('Free times');
  await app.captureScreen('calendar-free-times', 'Copy as a message');
  await app.pressButton('Close');
  await app.pressButton(/to remind/);
  await app.captureScreen('calendar-send-queue', '1 of 3');
  await app.pressButton('Stop');
  await app.pressButton(/to close/);
  await app.captureScreen('calendar-visits-to-close', 'These visits are over');
});

screenTest('short, overlapping and cancelled appointments', async ({ app }) => {
  await app.openApp();
  await app.pressButton(/^Hannah Okafor/);
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  for (const [time, minutesText] of [
    ['12:30', '5'],
    ['12:00', '90'],
  ]) {
    await app.pressButton(`Book at ${time}`);
    await app.pressButton(/^Priya Nair/);
    await app.pressButton(/^Duration/);
    await app.fillField('Minutes', minutesText);
    await app.pressButton('Done');
    await app.pressButton('Save appointment');
  }
  await app.captureScreen('calendar-overlap', '12:00–13:30 ·');
  await app.captureScreen('calendar-cancelled', 'Hours on this day');
});
