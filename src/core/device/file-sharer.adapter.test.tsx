import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFileSharer } from './file-sharer.adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CLIENTS_FILE = { name: 'clients.csv', mimeType: 'text/csv', content: 'Name\r\nÉlodie' };

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('createDeviceFileSharer', () => {
  it('shares a file with the given name, type and content', async () => {
    let receivedFile: unknown;
    jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
      const file = new File(uri);
      receivedFile = { name: file.name, mimeType: options?.mimeType, content: await file.text() };
    });

    await createDeviceFileSharer().shareTextFile(CLIENTS_FILE);

    expect(receivedFile).toEqual(CLIENTS_FILE);
  });

  it('keeps the file after the share sheet closes on Android only', async () => {
    await createDeviceFileSharer().shareTextFile(CLIENTS_FILE);

    expect(getSharedFile().exists).toBe(Platform.OS === 'android');
  });

  it('deletes the file by the next launch', async () => {
    await createDeviceFileSharer().shareTextFile(CLIENTS_FILE);

    createDeviceFileSharer();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes the file by the next export', async () => {
    const fileSharer = createDeviceFileSharer();
    await fileSharer.shareTextFile(CLIENTS_FILE);
    const firstFile = getSharedFile();

    await fileSharer.shareTextFile({ ...CLIENTS_FILE, name: 'expenses.csv' });

    expect(firstFile.exists).toBe(false);
  });
});
