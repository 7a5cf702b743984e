import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from './link-opener';

export const deviceLinkOpener: LinkOpener = {
  // canOpenURL needs each scheme declared in the native project; openURL rejects without that.
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
