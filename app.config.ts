import type { ExpoConfig } from 'expo/config';

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: 'Waywiser',
  slug: 'waywiser',
  scheme: 'waywiser',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.waywiser', supportsTablet: true },
  android: {
    package: 'app.waywiser',
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    'expo-router',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Waywiser uses your location to measure and draw your ride. It stays on this phone.',
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { hasAndroidMapsKey: androidMapsKey !== undefined },
};

export default config;
