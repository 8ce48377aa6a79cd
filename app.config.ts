import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.waywiser';

/** Expo cannot import the theme file here; `npm run test:native` compares these with it. */
const BACKGROUND = { light: '#F6F4EE', dark: '#0B0D0C' };
const PRIMARY = { light: '#1D4B35', dark: '#A6D4B2' };

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Android has no MIME type for GPX, so each sending app labels it in its own way. */
const ANDROID_GPX_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

/** Apple's reason code for each required-reason API that React Native and Expo call. */
const API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1', // The app's own preferences.
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1', // Files in the app's container.
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1', // Elapsed time and timers.
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1', // Free space before an export.
};

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: 'Waywiser',
  slug: 'waywiser',
  scheme: 'waywiser',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY.light,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX file',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
          UTTypeDescription: 'GPX file',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': [GPX_MIME_TYPE],
          },
        },
      ],
      // "Open with" then hands over a copy in Documents/Inbox, never the rider's original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND.dark,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager persists its jobs; without this the first fix crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Waywiser uses your location to measure and draw your ride and to guide you along a route, also with the screen off. Your track stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 176,
        image: './assets/splash-light.png',
        backgroundColor: BACKGROUND.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND.dark },
      },
    ],
    // The generated scheme would be added to every VIEW filter, including the GPX one.
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: PRIMARY } } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    './plugins/withICloudBackupExclusion',
    './plugins/withoutBackgroundFetch',
  ],
  extra: { hasAndroidMapsKey: androidMapsKey !== undefined },
};

export default config;
