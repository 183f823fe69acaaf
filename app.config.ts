import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import english from './locales/en.json';
import { version } from './package.json';

const IDENTIFIER = 'app.machizome';
const PAPER = '#F6F1E7';
const DARK = '#14161C';
const INDIGO = '#1F3A6E';

/** What Expo's template and the libraries' manifests would add, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // Play's install referrer, linked by expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Push messages and each launcher's icon badge, linked by expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
if (!mapboxToken && process.env.EAS_BUILD_PROFILE === 'production') {
  throw new Error('A store build needs EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN. See docs/builds.md.');
}
if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ships inside the app, so it must be a public token (pk.…).');
}

const config: ExpoConfig = {
  name: 'Machizome',
  slug: 'machizome',
  scheme: 'machizome',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ja: './locales/ja.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: PAPER,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: english.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: INDIGO, enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK },
      },
    ],
    '@rnmapbox/maps',
    './modules/backup-exclusion/android-plugin.ts',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

/** expo-task-manager adds the `fetch` mode, which location updates do not need. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withoutBackgroundFetch(config);
