import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import english from './locales/en.json';

const ACCENT_COLOR = '#2563EB';
const APPLICATION_ID = 'app.posybook';

/** The shortest period that Android allows. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

// expo-widgets cannot localise the widget gallery, so its texts carry both languages.
const iosWidgets = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: 'TodayWidget',
      displayName: 'Hôm nay · Today',
      description: 'Đơn cần giao hôm nay · Orders to go today',
      ios: { supportedFamilies: ['systemSmall'] },
    },
    {
      name: 'NextOrderWidget',
      displayName: 'Đơn kế tiếp · Next order',
      description: 'Giờ giao và địa chỉ · Due time and address',
      ios: { supportedFamilies: ['accessoryRectangular'] },
    },
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'TodayWidget',
      label: 'Posybook',
      description: english.android.widget_todaywidget_description,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Posybook',
  slug: 'posybook',
  scheme: 'posybook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', vi: './locales/vi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The share sheet's "Save Image" needs this text.
    infoPlist: { NSPhotoLibraryAddUsageDescription: english.ios.NSPhotoLibraryAddUsageDescription },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // expo-notifications uses exact alarms when it may, but does not declare the permission.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The app uses none of these, so no library's manifest may add them.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: english.ios.NSFaceIDUsageDescription }],
    [
      'expo-secure-store',
      { faceIDPermission: english.ios.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    'expo-background-task',
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
    './plugins/withOrderBookStorage',
  ],
};

export default config;
