import { z } from 'zod';

import type { DeviceLocale } from './locale';
import { phoneCountrySchema } from './phone';
import { reminderMinSchema } from './reminder-offset';

/** The settings that are user data and therefore part of a backup. */
export const settingsSchema = z.object({
  /** ISO 4217 code. It labels amounts and never converts them. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  phoneCountry: phoneCountrySchema,
  defaultReminderMin: reminderMinSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    currency: settingsSchema.shape.currency.catch('USD').parse(locale.currencyCode),
    phoneCountry: phoneCountrySchema.catch('US').parse(locale.regionCode),
    defaultReminderMin: 30,
  };
}
