import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfig } from './app-config';

const optionalUrlSchema = z.string().nullable().default(null);

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiBaseUrl: z.string(),
    termsUrl: optionalUrlSchema,
    privacyUrl: optionalUrlSchema,
  }),
});

export function readAppConfig(): AppConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
