import type { ExpoConfig } from 'expo/config';
import { readBuildEnvironment } from './config/build-environment.ts';
import { ENGLISH_STRINGS, NATIVE_LOCALES } from './config/native-strings.ts';
import { PRIVACY_MANIFEST } from './config/privacy-manifest.ts';
import { THEMES } from './src/ui/theme.ts';

const environment = readBuildEnvironment(process.env);
const { panel, amber } = THEMES.light.colors;
const foregroundImage = './assets/icon-foreground.png';
const serverUrl = URL.parse(environment.EXPO_PUBLIC_SERVER_URL ?? '');
/** Referral links to this host open the app. Both systems verify the association over HTTPS. */
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

const config: ExpoConfig = {
  name: ENGLISH_STRINGS.appName,
  slug: 'traffic-alert',
  version: '1.0.0',
  scheme: 'trafficalert',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: NATIVE_LOCALES,
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: environment.APP_IDENTIFIER,
    appleTeamId: environment.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: environment.APP_IDENTIFIER,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage, monochromeImage: foregroundImage, backgroundColor: panel },
    // A cloud backup would hold the announcement log and queued reports, which show where one drove.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // With it, each setAudioModeAsync of expo-audio resets the call mode and turns the
      // speakerphone on, also during a call. Without it, Android ignores both requests.
      'android.permission.MODIFY_AUDIO_SETTINGS',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/redeem' },
    })),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: panel },
  plugins: [
    // Split routes would fail to load offline.
    ['expo-router', { asyncRoutes: false }],
    ['expo-splash-screen', { image: foregroundImage, imageWidth: 240, backgroundColor: panel }],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_LOCALES) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_STRINGS.foregroundLocation,
        locationAlwaysAndWhenInUsePermission: ENGLISH_STRINGS.backgroundLocation,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-audio',
      // Android plays the chime under the location service, and needs no media playback service.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH_STRINGS.camera,
        photosPermission: ENGLISH_STRINGS.photoLibrary,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: amber }],
    './config/with-live-activity-resources.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${environment.APP_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${environment.APP_IDENTIFIER}`,
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: environment.ADMOB_IOS_APP_ID,
        androidAppId: environment.ADMOB_ANDROID_APP_ID,
        // The SDK must send nothing before the user's consent.
        delayAppMeasurementInit: true,
      },
    ],
    'expo-apple-authentication',
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
