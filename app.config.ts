import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#2563EB';
const APPLICATION_ID = 'app.posybook';

const config: ExpoConfig = {
  name: 'Posybook',
  slug: 'posybook',
  scheme: 'posybook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ACCENT_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
