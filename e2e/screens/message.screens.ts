import { screenTest } from './screen-fixture';

screenTest('one message', async ({ app }) => {
  await app.openApp('dataset=demo&links=unavailable');
  await app.pressButton(/^Mei Tanaka/);
  await app.pressButton('WhatsApp');
  await app.captureScreen('message-sheet', 'Send by WhatsApp');
  await app.pressButton('Send by WhatsApp');
  await app.captureScreen('message-no-whatsapp-dialog', "Couldn't open WhatsApp");
  await app.setOption('sms', 'unavailable');
  await app.pressButton('Send as SMS');
  await app.captureScreen('message-no-sms-dialog', "can't send SMS");
  await app.pressButton('Not now');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Sofia/);
  await app.pressButton('SMS client');
  await app.captureScreen('message-no-sms-sheet', "can't send SMS");
});

screenTest('mailings', async ({ app }) => {
  await app.openApp();
  await app.openTab('More');
  await app.pressButton('Mailings');
  await app.captureScreen('mailing-history', 'All clients');
  await app.pressButton(/All clients/);
  await app.captureScreen('mailing-detail', 'Use again');
  await app.pressButton('Delete mailing');
  await app.captureScreen('mailing-delete-dialog', 'Delete this mailing?');
  await app.pressButton('Keep mailing');
  await app.pressButton('Back');
  await app.pressControl('radio', 'Templates');
  await app.captureScreen('mailing-templates', 'Confirmation');
  await app.pressButton(/^Confirmation/);
  await app.captureScreen('mailing-template-editor', 'Preview for');
  await app.pressButton('Close');
  await app.pressButton('New mailing');
  await app.captureScreen('mailing-editor-empty', 'Review');
  await app.fillField('Message', 'The studio is closed this Friday.');
  await app.captureScreen('mailing-editor-group', 'Send separately');
  await app.pressButton(/^8 clients/);
  await app.captureScreen('mailing-recipients', 'Amara');
  await app.pressButton('Done');
  await app.fillField(
    'Message',
    'Hi {first name}, I have a few free times this Thursday. Would you like one?',
  );
  await app.pressControl('radio', 'Not seen lately');
  await app.captureScreen('mailing-editor-lapsed', 'Last visit more than');
});
