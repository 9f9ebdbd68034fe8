import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#2563EB';
const APPLICATION_ID = 'com.netgallon.app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const buildProfile = process.env.EAS_BUILD_PROFILE;
const buildPlatform = process.env.EAS_BUILD_PLATFORM;

if (buildProfile && buildProfile !== 'development' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must be an https:// URL in a release build`);
}

// Without its key, the map view crashes on Android and is not linked on iOS.
const mapsKeyName = buildPlatform && `GOOGLE_MAPS_${buildPlatform.toUpperCase()}_API_KEY`;
if (mapsKeyName && !process.env[mapsKeyName]) {
  throw new Error(`${mapsKeyName} must be set when EAS_BUILD_PLATFORM=${buildPlatform}`);
}

const config: ExpoConfig = {
  name: 'Netgallon',
  slug: 'netgallon',
  scheme: 'netgallon',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed only on the local network, and only for a build whose API needs it.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: apiUrl?.startsWith('http://') ?? false,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays, because the camera requires it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: false } },
    ],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Netgallon uses the camera to photograph your fuel receipts.',
        photosPermission: 'Netgallon attaches the receipt photo that you choose to a purchase.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Netgallon uses your location to find fuel near you and to give directions.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: { apiUrl, eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
