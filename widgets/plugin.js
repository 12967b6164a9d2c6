const { copyFileSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig, withFinalizedMod, withPlugins, withXcodeProject } = require('expo/config-plugins');

const WIDGETS = Object.entries(require('./catalogue.json')).map(([kind, widget]) => ({ kind, ...widget }));
const IOS_FAMILIES = require('./ios/families.json');

const EXTENSION = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

const FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];

const iosWidgets = ({ bundleIdentifier }) => ({
  bundleIdentifier: `${bundleIdentifier}.widgets`,
  groupIdentifier: `group.${bundleIdentifier}`,
  widgets: WIDGETS.map(({ name, title, description, families }) => ({
    name,
    displayName: title,
    description,
    // The layouts set their own margins.
    ios: { contentMarginsDisabled: true, supportedFamilies: families.map((family) => IOS_FAMILIES[family]) },
  })),
});

const androidWidgets = {
  fonts: FONTS.map((font) => require.resolve(font)),
  widgets: WIDGETS.map(({ kind, name, title, description, androidColumns }) => ({
    name,
    label: title,
    description,
    previewImage: join(__dirname, `android/previews/${kind}.png`),
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: androidColumns,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // Android's shortest period. It is what turns the day over while the app is closed.
    updatePeriodMillis: 30 * 60 * 1000,
  })),
};

/** Android 16 offers any widget on the lock screen, where these could not tell that they should hide amounts. */
const withoutAndroidLockScreen = (config) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      for (const { name } of WIDGETS) {
        const path = `app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
        const file = join(mod.modRequest.platformProjectRoot, path);
        writeFileSync(
          file,
          readFileSync(file, 'utf8').replace('"home_screen"', '"home_screen|not_keyguard"'),
        );
      }
      return mod;
    },
  ]);

/** The extension reads the App Group too, and each executable has to give its own reason. */
const withExtensionManifest = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    copyFileSync(
      join(__dirname, 'ios', MANIFEST),
      join(mod.modRequest.platformProjectRoot, EXTENSION, MANIFEST),
    );
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);
    if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return mod;
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    const file = { filepath: MANIFEST, groupName: EXTENSION, isBuildFile: true };
    IOSConfig.XcodeUtils.addResourceFileToGroup({ ...file, project, targetUuid });
    return mod;
  });

/** The config plugin that adds the widgets to the native projects. */
module.exports = (config) =>
  withPlugins(config, [
    // Changes to the Xcode project run from the last to the first, so this one finds the target made.
    withExtensionManifest,
    ['expo-widgets', iosWidgets(config.ios)],
    ['react-native-android-widget', androidWidgets],
    withoutAndroidLockScreen,
  ]);
