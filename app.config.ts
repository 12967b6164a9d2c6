import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.teenbudgetplanner';
const AUBERGINE = '#20142A';

/** Added by libraries or by the template, and never used: no files, overlays, push service or icon badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** What the privacy page says is kept. All of it is tied to the account, and none is used for tracking. */
const COLLECTED = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherFinancialInfo',
  'PurchaseHistory',
  'OtherUserContent',
];

export default {
  name: 'Teen Budget Planner',
  slug: 'teen-budget-planner',
  version,
  // Google's sign-in returns to the second one.
  scheme: ['teenbudget', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.declared-age-range': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      // The App Group that the widgets read. `pod install` adds the reasons that the libraries give.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'],
        },
      ],
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    blockedPermissions: UNUSED_PERMISSIONS,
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
    // One for both themes: the system picks a splash by its own theme, and not by the one chosen in the app.
    [
      'expo-splash-screen',
      { image: './assets/splash-dark.png', imageWidth: 180, backgroundColor: '#130D19' },
    ],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your budget when App lock is on.' }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#735380' }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-web-browser',
    'expo-apple-authentication',
    './widgets/plugin.js',
    './native/store-bridge/plugin.js',
    './native/plugins/largerStorage.js',
    './native/plugins/blankInRecents.js',
    './native/plugins/sourceMapApart.js',
  ],
  extra: {
    apiUrl: process.env.API_URL || undefined,
    // In development the API is on the dev server's host, at this port.
    apiPort: Number(process.env.API_PORT || 3000),
  },
} satisfies ExpoConfig;
