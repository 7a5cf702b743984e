import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from './file-sharer';

/** Also deletes the file that an earlier run of the app left in the cache. */
export function createDeviceFileSharer(): FileSharer {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  function deleteExports(): void {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  deleteExports();
  return {
    async shareTextFile({ name, mimeType, content }) {
      deleteExports();
      exportDirectory.create();
      const file = new File(exportDirectory, name);
      file.write(content);
      try {
        await shareAsync(file.uri, { mimeType });
      } finally {
        // On Android the receiving app can read the file after shareAsync resolves, so the file
        // remains until the next export or launch.
        if (Platform.OS === 'ios') deleteExports();
      }
    },
  };
}
