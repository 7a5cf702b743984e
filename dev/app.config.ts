// The Expo CLI transpiles only this file; tsx lets it import the root's TypeScript config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../src/assets/icon.png') },
};

export default config;
