import type { ExpoConfig } from 'expo/config';

// The native project comes from the root config. This one only serves the dev entry point.
const config: ExpoConfig = {
  name: 'Posybook',
  slug: 'posybook',
  scheme: 'posybook',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  android: { package: 'app.posybook' },
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
