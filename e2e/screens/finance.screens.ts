import { screenTest } from './screen-fixture';

screenTest('finance', async ({ app }) => {
  await app.openApp();
  await app.openTab('Finance');
  await app.captureScreen('finance-month', 'January 2027');
  await app.pressControl('radio', 'Custom');
  await app.captureScreen('finance-custom', '31 days');
  await app.pressControl('radio', 'Week');
  await app.pressButton('Previous week');
  await app.captureScreen('finance-week', 'on previous week');
  await app.pressButton(/^Best day/);
  await app.captureScreen('finance-chart-day', 'By day');
  await app.pressButton(/^Completed visits/);
  await app.captureScreen('finance-completed', /^Completed$/);
  await app.pressButton('Back');
  await app.pressButton(/^Materials used/);
  await app.captureScreen('finance-materials', '10 Jan');
  await app.pressButton('Back');
  await app.captureScreen('finance-expenses', 'Rent');
  await app.pressButton(/^Rent/);
  await app.captureScreen('finance-expense-editor', 'Edit expense');
});
