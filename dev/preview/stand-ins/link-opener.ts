import type { LinkOpener } from '@/core/device/link-opener';

import { usePreviewOptions } from '../preview-options.store';
import { previewToast } from './toast';

export const previewLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (usePreviewOptions.getState().links === 'unavailable') {
      throw new Error(`no app handles url=${url}`);
    }
    previewToast.show(`A phone would open ${url}`);
  },
  openSystemSettings: async () => previewToast.show('A phone would open the system settings'),
};
