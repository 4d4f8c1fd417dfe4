import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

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
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    // An app built for iOS 27 crashes at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your dog, for your profile or for a chat.',
        cameraPermission: 'Take photos of your dog, for your profile or for a chat.',
        microphonePermission: false,
      },
    ],
    // The app is in English, and a mirrored layout would misplace what the map draws.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find dogs around you. Your position is rounded to about 1 km before it leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the module links Core Motion and the App Store wants a reason.
        motionUsagePermission: 'This app does not use your motion or fitness activity.',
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

// expo-notifications adds the entitlement for remote push, which a free Apple account cannot sign.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
