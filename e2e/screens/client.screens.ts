import { screenTest } from './screen-fixture';

screenTest('client list', async ({ app }) => {
  await app.openApp();
  await app.openTab('Clients');
  await app.captureScreen('clients-list', 'Due back · 2');
  await app.pressControl('radio', /^Due back/);
  await app.captureScreen('clients-due-back', 'weeks ago');
  await app.pressControl('radio', /^Birthdays/);
  await app.captureScreen('clients-birthdays', 'Amara');
  await app.fillField('Search name or phone', 'zz');
  await app.captureScreen('clients-no-matches', 'No matches');
});

screenTest('client detail, editor and deletion', async ({ app }) => {
  await app.openApp();
  await app.openTab('Clients');
  await app.fillField('Search name or phone', 'sofia');
  await app.pressButton(/^Sofia/);
  await app.captureScreen('client-detail', 'Birthday');
  await app.captureScreen('client-history', 'Clay lightener');
  await app.pressButton('Edit client');
  await app.fillField('Phone', '07700 900118');
  await app.captureScreen('client-editor', 'also has this number');
  await app.fillField('Phone', '123');
  await app.fillField('Day', '32');
  await app.pressButton('Save client');
  await app.captureScreen('client-editor-invalid', 'Check the number');
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.pressButton('Delete client');
  await app.captureScreen('client-delete-dialog', 'Past visits stay');
  await app.pressButton('Delete');
  await app.openTab('More');
  await app.pressButton('Deleted clients');
  await app.captureScreen('client-deleted-list', 'Restore a client');
  await app.pressButton(/^Erase/);
  await app.captureScreen('client-erase-dialog', 'for good?');
});

screenTest('new client', async ({ app }) => {
  await app.openApp();
  await app.openTab('Clients');
  await app.pressButton('New client');
  await app.pressButton(/^Month/);
  await app.captureScreen('client-month-sheet', 'September');
  await app.pressButton('Close');
  await app.fillField('Name', 'Inés García');
  await app.setOption('database', 'slow');
  await app.pressButton('Save client');
  await app.captureScreen('client-saving', 'Save client');
});

screenTest('import and export', async ({ app }) => {
  await app.openApp();
  await app.openTab('More');
  for (const [access, expectedText] of [
    ['granted', 'Tick all'],
    ['limited', 'Only the contacts'],
    ['denied', 'No access'],
  ]) {
    await app.setOption('contacts', access);
    await app.pressButton('Import from contacts');
    await app.captureScreen(`import-contacts-${access}`, expectedText);
    await app.pressButton('Back');
  }
  await app.pressButton(/^Export/);
  await app.captureScreen('export', 'Each export');
  await app.pressButton('Back');
  await app.pressButton(/^Paste a list/);
  await app.fillField(
    'Your list',
    'My clients\nInés García, 07700 900501\n07700 900142 Sofia\nNiamh 12345\nZoe Adams',
  );
  await app.captureScreen('import-list', 'Your list');
  await app.pressButton('Preview');
  await app.captureScreen('import-list-preview', '2 new');
});
