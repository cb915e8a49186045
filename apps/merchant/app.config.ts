import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const { APP_ID, PASSKEY_DOMAIN, GOOGLE_SERVICES_FILE, IOS_PUSH } = process.env;
const { SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env;

if (IOS_PUSH && IOS_PUSH !== 'on' && IOS_PUSH !== 'off') {
  throw new Error(`IOS_PUSH must be on or off, not "${IOS_PUSH}".`);
}

const appId = APP_ID ?? 'org.example.orderingqueue';
const AMBER = '#ffa826';
const cameraPermission = 'The camera scans pickup codes and takes photos of dishes.';

type Plugins = NonNullable<ExpoConfig['plugins']>;

// The plugin adds the upload of source maps to the native builds, which fail without credentials.
const sourceMapUpload: Plugins = SENTRY_AUTH_TOKEN
  ? [
      [
        '@sentry/react-native/expo',
        { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Ordering Queue',
  slug: 'restaurant-ordering-queue',
  version,
  scheme: 'roq',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app connects to your restaurant's own server.",
    },
  },
  android: {
    package: appId,
    googleServicesFile: GOOGLE_SERVICES_FILE || undefined,
    // The offline copy of orders holds customers' names and addresses.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: AMBER,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#f7f3ea',
        dark: { backgroundColor: '#12100c' },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Choose a photo for a dish or an announcement.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: AMBER,
        sounds: ['./assets/sounds/alarm.wav', './assets/sounds/chime.wav'],
      },
    ],
    [
      'expo-build-properties',
      {
        // Android cannot allow plain HTTP by address range, so the sign-in screen draws that line.
        android: { usesCleartextTraffic: true },
        // Built with Xcode 27, an app without scenes does not launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ...sourceMapUpload,
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
};

/**
 * expo-notifications always asks for push, which a free Apple account cannot sign. Mods run in the
 * reverse of the order in which they are added, so this one comes after every plugin's.
 */
function withoutApplePush(app: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

export default IOS_PUSH === 'on' ? config : withoutApplePush(config);
