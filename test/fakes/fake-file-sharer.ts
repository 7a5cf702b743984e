import type { FileSharer, TextFile } from '@/core/device/file-sharer';

export interface FakeFileSharer extends FileSharer {
  sharedFiles: TextFile[];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
  };
}
