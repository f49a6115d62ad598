import type { ExpoConfig } from 'expo/config';

/** A clinic publishes the app under an identifier of its own. */
const id = process.env.APP_ID ?? 'org.ventmon.app';
const nightBlue = '#0A3259';

const config: ExpoConfig = {
  name: 'Ventmon',
  slug: 'ventmon',
  scheme: 'ventmon',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    infoPlist: {
      CFBundleLocalizations: ['en', 'es'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: id,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: nightBlue },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // OneSignal's plugin has to come first.
    ['onesignal-expo-plugin', { mode: process.env.APNS_MODE ?? 'production' }],
    // With routes loaded on demand, a tab not yet visited would be blank offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-localization',
  ],
};

export default config;
