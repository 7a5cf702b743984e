import { screenTest } from './screen-fixture';

screenTest('settings', async ({ app }) => {
  await app.openApp('dataset=demo&notifications=denied');
  await app.openTab('More');
  await app.captureScreen('settings-more', 'Notifications are off');
  await app.captureScreen('settings-more-end', /^Regulars \d/);
  await app.pressButton(/^Default reminder/);
  await app.pressControl('radio', 'Custom');
  await app.captureScreen('settings-reminder', 'How long before');
  await app.pressButton('Close');
  await app.pressButton(/^Currency/);
  await app.captureScreen('settings-currency', 'GBP');
  await app.pressButton('Close');
  await app.pressButton(/^Phone country/);
  await app.captureScreen('settings-country', 'United Kingdom');
  await app.pressButton('Close');
  await app.pressButton(/^Appearance/);
  await app.pressControl('radio', 'Rose');
  await app.captureScreen('settings-appearance', 'Accent');
});

screenTest('catalog', async ({ app }) => {
  await app.openApp();
  await app.openTab('More');
  await app.pressButton('Services & Materials');
  await app.captureScreen('catalog-services', 'Balayage');
  await app.pressButton(/^Balayage/);
  await app.captureScreen('catalog-service-editor', 'Edit service');
  await app.pressButton(/^Materials/);
  await app.pressButton('New material');
  await app.captureScreen('catalog-new-material-sheet', 'Save material');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressControl('radio', 'Materials');
  await app.captureScreen('catalog-materials', 'Bond builder');
  await app.pressButton(/^Bond builder/);
  await app.captureScreen('catalog-material-editor', 'Edit material');
});

screenTest('work schedule', async ({ app }) => {
  await app.openApp();
  await app.pressButton(/^Hours on this day/);
  await app.captureScreen('schedule-override', 'First day');
  await app.pressButton('Close');
  await app.openTab('More');
  await app.pressButton(/^Work Schedule/);
  await app.captureScreen('schedule-week', 'Every week');
  await app.pressButton(/^Monday/);
  await app.pressButton('Add a break');
  await app.captureScreen('schedule-weekday', 'Every Monday');
});
