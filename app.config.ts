import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.regulars';
const BRAND_COLOR = '#2159E0';
const LOGO_PATH = './src/assets/icon.png';
const DEVELOPMENT_API_BASE_URL = 'http://localhost:8080';

/** The settings that `dev/app.config.ts` shares. */
export const baseConfig = {
  name: 'Regulars',
  slug: 'regulars',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: {
    apiBaseUrl: process.env.API_BASE_URL || DEVELOPMENT_API_BASE_URL,
    termsUrl: process.env.TERMS_URL || undefined,
    privacyUrl: process.env.PRIVACY_URL || undefined,
  },
} satisfies ExpoConfig;

export default function createAppConfig(): ExpoConfig {
  const { apiBaseUrl } = baseConfig.extra;
  // The Expo CLI sets NODE_ENV to production when it bundles for a release build.
  if (process.env.NODE_ENV === 'production' && URL.parse(apiBaseUrl)?.protocol !== 'https:') {
    throw new Error(
      `a release build requires an https API_BASE_URL, got "${process.env.API_BASE_URL ?? ''}"`,
    );
  }

  return {
    ...baseConfig,
    platforms: ['ios', 'android'],
    icon: LOGO_PATH,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      icon: './src/assets/ios-icon.png',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './src/assets/adaptive-icon.png',
        monochromeImage: './src/assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Expo's template and libraries declare these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CONTACTS',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // Mods run in reverse order, so this one must precede expo-notifications.
      './plugins/without-push-entitlement',
      './plugins/with-exact-alarms',
      ['expo-notifications', { icon: './src/assets/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Regulars shows your contacts so that you can choose who to add as a client.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: LOGO_PATH,
          imageWidth: 112,
          backgroundColor: '#FFFFFF',
          dark: { image: LOGO_PATH, backgroundColor: '#09090C' },
        },
      ],
      // The interface is in English, and the day strip assumes a left-to-right layout.
      ['expo-localization', { supportsRTL: false }],
    ],
  };
}
