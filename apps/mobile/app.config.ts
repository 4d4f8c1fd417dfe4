import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dog Owner Social',
  slug: 'dog-owner-social',
  scheme: 'dogownersocial',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'social.dogowner.app' },
  android: {
    package: 'social.dogowner.app',
    // A backup would carry health records and drafts off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0062CC' },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { apiPort: process.env.PORT },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your dog, for your profile or for a chat.',
        cameraPermission: 'Take photos of your dog, for your profile or for a chat.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find dogs around you. Your position is rounded to about 1 km before it leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#0062CC' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#0062CC' },
    ],
  ],
};

export default config;
