import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { version } from '../package.json';
import { WIDGET_NAME } from './name';

const ROOT = join(import.meta.dirname, '..');
const folder = mkdtempSync(join(tmpdir(), 'teen-budget-prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const found = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

const APP = 'ios/TeenBudgetPlanner';
const EXTENSION = 'ios/ExpoWidgetsTarget';
const ANDROID = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'widgets']) {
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

test('iOS gets an extension target with all six families', () => {
  const project = read(`${APP}.xcodeproj/project.pbxproj`);
  expect(project).toMatch(
    /name = ExpoWidgetsTarget;[^}]*productType = "com.apple.product-type.app-extension"/,
  );
  expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.teenbudgetplanner.widgets"');
  expect(project).toContain(`${WIDGET_NAME}.swift in Sources`);
  expect(read('ios/Podfile')).toMatch(/target ["']ExpoWidgetsTarget["']/);

  const swift = read(`${EXTENSION}/${WIDGET_NAME}.swift`);
  expect(found(swift, /\.((?:system|accessory)\w+)/g)).toEqual([
    ...['systemSmall', 'systemMedium', 'systemLarge'],
    ...['accessoryInline', 'accessoryCircular', 'accessoryRectangular'],
  ]);
  expect(swift).toContain('.contentMarginsDisabled()');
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

test('Android gets a receiver and a resizable provider, with a preview and a description', () => {
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toMatch(
    new RegExp(
      `<receiver android:name=".widget.${WIDGET_NAME}"[^]*APPWIDGET_UPDATE[^]*@xml/widgetprovider_safetospend`,
    ),
  );
  expect(read(`${ANDROID}/java/app/teenbudgetplanner/widget/${WIDGET_NAME}.java`)).toContain(
    'extends RNWidgetProvider',
  );

  const provider = read(`${ANDROID}/res/xml/widgetprovider_safetospend.xml`);
  expect(provider).toContain('resizeMode="horizontal|vertical"');
  expect(provider).toContain('updatePeriodMillis="1800000"');
  expect(provider).toContain('widgetCategory="home_screen|not_keyguard"');
  expect(provider).toContain('@drawable/safetospend_preview');
  expect(provider).toContain('@string/widget_safetospend_description');
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain('What you can spend until payday');

  const fonts = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];
  const files = ['res/drawable/safetospend_preview.png', ...fonts.map((font) => `assets/fonts/${font}.ttf`)];
  expect(files.filter((file) => !existsSync(join(folder, ANDROID, file)))).toEqual([]);
});

test('both apps answer the widgets’ links', () => {
  expect(read(`${APP}/Info.plist`)).toContain('<string>teenbudget</string>');
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain('android:scheme="teenbudget"');
});
