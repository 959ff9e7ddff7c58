import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, withXcodeProject } from 'expo/config-plugins';
import system from './locales/en/system.json';

const APP_ID = process.env.APP_ID ?? 'com.example.gymfinder';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Gym Finder',
  slug: 'gym-finder',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en/system.json', ko: './locales/ko/system.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark-white.png',
      monochromeImage: './assets/mark-white.png',
      backgroundColor: '#000000',
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'ACCESS_BACKGROUND_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: system.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission: system.ios.NSLocationWhenInUseUsageDescription,
        // It links CoreMotion, so App Store Connect refuses an upload without this.
        motionUsagePermission: system.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark-white.png', color: '#000000' }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-black.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/mark-white.png', backgroundColor: '#121212' },
      },
    ],
  ],
};

// With a source map, Hermes leaves its debug tables out of the release bundle.
withXcodeProject(config, (mod) => {
  mod.modResults.addBuildProperty(
    'SOURCEMAP_FILE',
    '"$(PROJECT_DIR)/main.jsbundle.map"',
    'Release',
  );
  return mod;
});

// Android's default of 6 MB is less than the offline cache can take when its text is Korean.
export default withGradleProperties(config, (mod) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    mod.modResults,
    'AsyncStorage_db_size_in_MB',
    '32',
  );
  return mod;
});
