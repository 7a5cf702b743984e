import { z } from 'zod';
import { create } from 'zustand';

import { BILLING_BEHAVIORS } from '../billing/fake-billing';
import { DATASET_NAMES } from '../sample-data/dataset';

/** Each key is a URL parameter. A missing or unknown value selects the default. */
export const previewOptionsSchema = z.object({
  dataset: z.enum(['none', ...DATASET_NAMES]).catch('none'),
  /** Applies when a data set is loaded. */
  content: z.enum(['normal', 'long']).catch('normal'),
  database: z.enum(['normal', 'slow', 'failing']).catch('normal'),
  subscription: z.enum(['none', 'active', 'expired']).catch('none'),
  store: z.enum(BILLING_BEHAVIORS).catch('normal'),
  sms: z.enum(['ios', 'android', 'unavailable']).catch('ios'),
  notifications: z.enum(['granted', 'denied']).catch('granted'),
  contacts: z.enum(['granted', 'limited', 'denied']).catch('granted'),
  links: z.enum(['available', 'unavailable']).catch('available'),
  network: z.enum(['online', 'offline']).catch('online'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

function readUrlOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

export const usePreviewOptions = create(readUrlOptions);

addEventListener('popstate', () => usePreviewOptions.setState(readUrlOptions()));

/** Stores the value in the URL, so that it survives a reload. */
export function setPreviewOption(name: keyof PreviewOptions, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(history.state, '', url);
  usePreviewOptions.setState(readUrlOptions());
}
