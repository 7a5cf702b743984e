import type { FileSharer } from '@/core/device/file-sharer';

/** Downloads the file. */
export const previewFileSharer: FileSharer = {
  async shareTextFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
