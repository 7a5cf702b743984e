import type { LinkOpener } from '@/core/device/link-opener';

export interface FakeLinkOpener extends LinkOpener {
  /** `openSystemSettings` is recorded as `app-settings:`. */
  openedUrls: string[];
  /** Makes `openUrl` reject for `scheme`, such as `whatsapp`, as if its app were not installed. */
  disableScheme(scheme: string): void;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  const disabledSchemes: string[] = [];

  return {
    openedUrls,
    async openUrl(url) {
      if (disabledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`no app handles url=${url}`);
      }
      openedUrls.push(url);
    },
    async openSystemSettings() {
      openedUrls.push('app-settings:');
    },
    disableScheme(scheme) {
      disabledSchemes.push(scheme);
    },
  };
}
