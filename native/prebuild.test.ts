import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { version } from '../package.json';
import catalogue from '../widgets/catalogue.json';
import IOS_FAMILIES from '../widgets/ios/families.json';

const ROOT = join(import.meta.dirname, '..');
const folder = mkdtempSync(join(tmpdir(), 'teen-budget-prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const found = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

const WIDGETS = Object.values(catalogue);
const APP = 'ios/TeenBudgetPlanner';
const EXTENSION = 'ios/ExpoWidgetsTarget';
const ANDROID = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'widgets', 'native']) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: folder,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(folder, { recursive: true, force: true }));

test.each(WIDGETS)('the iOS extension has $name in its families', ({ name, families }) => {
  const project = read(`${APP}.xcodeproj/project.pbxproj`);
  expect(project).toMatch(
    /name = ExpoWidgetsTarget;[^}]*productType = "com.apple.product-type.app-extension"/,
  );
  expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.teenbudgetplanner.widgets"');
  expect(project).toContain(`${name}.swift in Sources`);
  expect(read('ios/Podfile')).toMatch(/target ["']ExpoWidgetsTarget["']/);

  const swift = read(`${EXTENSION}/${name}.swift`);
  expect(found(swift, /\.((?:system|accessory)\w+)/g)).toEqual(
    families.map((family) => IOS_FAMILIES[family]),
  );
  expect(read(`${EXTENSION}/index.swift`)).toContain(`${name}()`);
  expect(swift).toContain('.contentMarginsDisabled()');
});

test('an iOS release keeps its source map out of the bytecode', () => {
  expect(read(`${APP}.xcodeproj/project.pbxproj`)).toContain(
    'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map"',
  );
});

test('the app and the extension share one App Group', () => {
  const files = [
    `${APP}/TeenBudgetPlanner.entitlements`,
    `${APP}/Info.plist`,
    `${EXTENSION}/ExpoWidgetsTarget.entitlements`,
    `${EXTENSION}/Info.plist`,
  ];
  for (const file of files) {
    expect(found(read(file), /<string>(group\..+)<\/string>/g), file).toEqual([
      'group.app.teenbudgetplanner',
    ]);
  }
});

test('the extension has the app’s version and build number', () => {
  const ofApp = (key) =>
    found(read(`${APP}/Info.plist`), new RegExp(`<key>${key}</key>\\s*<string>(.+)</string>`, 'g'))[0];
  const settings = found(
    read(`${APP}.xcodeproj/project.pbxproj`),
    /buildSettings = \{([^}]*ExpoWidgetsTarget\/Info[^}]*)\}/g,
  );
  expect(settings).toHaveLength(2);
  expect(ofApp('CFBundleShortVersionString')).toBe(version);
  for (const configuration of settings) {
    expect(configuration).toContain(`MARKETING_VERSION = "${version}"`);
    expect(configuration).toContain(`CURRENT_PROJECT_VERSION = "${ofApp('CFBundleVersion')}"`);
  }
});

test.each(WIDGETS)(
  'Android gets a resizable $name, with a preview and a description',
  ({ name, description }) => {
    const id = name.toLowerCase();
    expect(read(`${ANDROID}/AndroidManifest.xml`)).toMatch(
      new RegExp(`<receiver android:name=".widget.${name}"[^]*APPWIDGET_UPDATE[^]*@xml/widgetprovider_${id}`),
    );
    expect(read(`${ANDROID}/java/app/teenbudgetplanner/widget/${name}.java`)).toContain(
      'extends RNWidgetProvider',
    );

    const provider = read(`${ANDROID}/res/xml/widgetprovider_${id}.xml`);
    expect(provider).toContain('resizeMode="horizontal|vertical"');
    expect(provider).toContain('updatePeriodMillis="1800000"');
    expect(provider).toContain('widgetCategory="home_screen|not_keyguard"');
    expect(provider).toContain(`@drawable/${id}_preview`);
    expect(provider).toContain(`@string/widget_${id}_description`);
    expect(read(`${ANDROID}/res/values/strings.xml`)).toContain(description);

    const fonts = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];
    const files = [`res/drawable/${id}_preview.png`, ...fonts.map((font) => `assets/fonts/${font}.ttf`)];
    expect(files.filter((file) => !existsSync(join(folder, ANDROID, file)))).toEqual([]);
  },
);

test('both apps answer the widgets’ links', () => {
  expect(read(`${APP}/Info.plist`)).toContain('<string>teenbudget</string>');
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain('android:scheme="teenbudget"');
});

test('iOS starts with scenes, may run the background task, and says why it uses Face ID', () => {
  const plist = read(`${APP}/Info.plist`);
  expect(plist).toContain('UIApplicationSceneManifest');
  expect(plist).toMatch(/BGTaskSchedulerPermittedIdentifiers[^]*backgroundtask\.processing/);
  expect(plist).toMatch(/NSFaceIDUsageDescription<\/key>\s*<string>Face ID unlocks your budget/);
});

test('the app and the extension each ship a privacy manifest with the App Group’s reason', () => {
  const project = read(`${APP}.xcodeproj/project.pbxproj`);
  const resources = found(project, /isa = PBXResourcesBuildPhase;[^(]*files = \(([^)]*)\)/g);
  expect(resources.map((files) => found(files, /(PrivacyInfo.xcprivacy)/g).length)).toEqual([1, 1]);
  for (const target of [APP, EXTENSION])
    expect(read(`${target}/PrivacyInfo.xcprivacy`)).toMatch(/CategoryUserDefaults[^]*1C8F\.1/);
});

test('Android asks for no permission that it does not use', () => {
  const tags = found(read(`${ANDROID}/AndroidManifest.xml`), /(<uses-permission[^>]*>)/g);
  const named = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => tag.match(/\.(\w+)"/)[1]);
  expect(named(false).sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  expect(named(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']),
  );
});

test('Android draws edge to edge, so the keyboard’s height includes the navigation bar that the footer gives up', () => {
  expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
});

test('Android has room for years of rows, and keeps no picture of the app in Recents', () => {
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  expect(read(`${ANDROID}/java/app/teenbudgetplanner/MainActivity.kt`)).toMatch(
    /class MainActivity[^]*setRecentsScreenshotEnabled\(false\)[^]*addFlags\(\S*FLAG_SECURE\)[^]*\n\}\n$/,
  );
});
