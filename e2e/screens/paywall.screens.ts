import { screenTest } from './screen-fixture';

screenTest('store responses', async ({ app }) => {
  await app.openApp();
  await app.openTab('Clients');
  for (const [behavior, expectedText] of [
    ['refused', "Couldn't reach"],
    ['unavailable', "aren't available"],
    ['normal', '£3.99'],
    ['unresponsive', 'Getting the price'],
  ]) {
    await app.setOption('store', behavior);
    await app.pressButton('Go unlimited');
    await app.captureScreen(`paywall-store-${behavior}`, expectedText);
    await app.pressButton('Close');
  }
});

screenTest('purchase in progress', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Clients');
  await app.pressButton('Go unlimited');
  await page.getByText('£3.99').waitFor();
  await app.setOption('store', 'unresponsive');
  await app.pressButton('Subscribe');
  await app.captureScreen('paywall-purchasing', /^Subscribe$/);
});

screenTest('purchase', async ({ app }) => {
  await app.openApp('dataset=demo&subscription=expired&store=cancelled');
  await app.openTab('Clients');
  await app.pressButton('Go unlimited');
  await app.captureScreen('paywall-lapsed', 'has ended');
  await app.pressButton('Restore purchases');
  await app.captureScreen('paywall-nothing-to-restore', 'Nothing to restore');
  await app.pressButton('Subscribe');
  await app.captureScreen('paywall-cancelled', 'Purchase cancelled');
  await app.setOption('store', 'normal');
  await app.pressButton('Subscribe');
  await app.captureScreen('paywall-active', 'is active');
});
