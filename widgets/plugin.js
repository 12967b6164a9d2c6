const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod, withPlugins } = require('expo/config-plugins');

const NAME = 'SafeToSpend';
const TITLE = 'Safe to Spend';
const DESCRIPTION = 'What you can spend until payday, at a glance.';

const FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];

const iosWidgets = ({ bundleIdentifier }) => ({
  bundleIdentifier: `${bundleIdentifier}.widgets`,
  groupIdentifier: `group.${bundleIdentifier}`,
  widgets: [
    {
      name: NAME,
      displayName: TITLE,
      description: DESCRIPTION,
      // The layouts paint their own background, out to the edge.
      contentMarginsDisabled: true,
      supportedFamilies: [
        ...['systemSmall', 'systemMedium', 'systemLarge'],
        ...['accessoryInline', 'accessoryCircular', 'accessoryRectangular'],
      ],
    },
  ],
});

const androidWidgets = {
  fonts: FONTS.map((font) => require.resolve(font)),
  widgets: [
    {
      name: NAME,
      label: TITLE,
      description: DESCRIPTION,
      previewImage: join(__dirname, 'android/preview.png'),
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's shortest period. It is what turns the day over while the app is closed.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

/** Android 16 offers any widget on the lock screen, where this one could not tell that it should hide amounts. */
const withoutAndroidLockScreen = (config) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const name = `app/src/main/res/xml/widgetprovider_${NAME.toLowerCase()}.xml`;
      const file = join(mod.modRequest.platformProjectRoot, name);
      writeFileSync(file, readFileSync(file, 'utf8').replace('"home_screen"', '"home_screen|not_keyguard"'));
      return mod;
    },
  ]);

/** The config plugin that adds the widgets to the native projects. */
module.exports = (config) =>
  withPlugins(config, [
    ['expo-widgets', iosWidgets(config.ios)],
    ['react-native-android-widget', androidWidgets],
    withoutAndroidLockScreen,
  ]);
