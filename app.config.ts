import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.teenbudgetplanner';
const AUBERGINE = '#20142A';

/** Android caps AsyncStorage at 6 MB, which years of history outgrow. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradle;
  });

export default withLargerStorage({
  name: 'Teen Budget Planner',
  slug: 'teen-budget-planner',
  version,
  // Google's sign-in returns to the second one.
  scheme: ['teenbudget', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: AUBERGINE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // An app built with Xcode 27 stops at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FAF9FB',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#130D19' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#735380' }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-web-browser',
    'expo-apple-authentication',
    './widgets/plugin.js',
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL || undefined,
    // In development the API is on the dev server's host, at this port.
    apiPort: Number(process.env.API_PORT || 3000),
  },
} satisfies ExpoConfig);
