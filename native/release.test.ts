import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { binOf, readJson, ROOT } from '../scripts/lib/run.mjs';

const folder = mkdtempSync(join(tmpdir(), 'teen-budget-release-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

/** Resolves one import with the project's Metro settings, as that Expo command would. Answers the error. */
function bundling(command, dev, API_URL) {
  const script = `
    process.argv[2] = '${command}';
    const { resolveRequest } = require('./metro.config.js').resolver;
    resolveRequest?.({ dev: ${dev}, resolveRequest() {} }, 'react', 'ios');`;
  return spawnSync(process.execPath, ['-e', script], {
    cwd: ROOT,
    env: { ...process.env, API_URL },
  }).stderr.toString();
}

test('a release is bundled only with an https address, and a development build needs none', () => {
  expect(bundling('export:embed', false, '')).toContain('set API_URL to an https:// address');
  expect(bundling('run:android', false, 'http://192.168.1.5:3000')).toContain('set API_URL');
  expect(bundling('export:embed', false, 'https://budget.example.com')).toBe('');
  expect(bundling('run:ios', true, '')).toBe('');
});

test('a development build has the launcher, without which it is never told which computer serves it', () => {
  expect(readJson('package.json').dependencies).toHaveProperty('expo-dev-client');
});

test('the patch to the Android widgets applies, guards their pictures and counts their taps', () => {
  const library = 'node_modules/react-native-android-widget';
  for (const path of ['package.json', 'patches', `${library}/package.json`, `${library}/android`])
    cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  execFileSync(process.execPath, [binOf('patch-package'), '--error-on-fail', '--error-on-warn'], {
    cwd: folder,
  });

  const java = (name) =>
    readFileSync(
      join(folder, library, `android/src/main/java/com/reactnativeandroidwidget/${name}.java`),
      'utf8',
    );
  expect(java('RNWidgetImageProvider')).toMatch(
    /openFile[^]*MessageDigest\.isEqual[^]*ParcelFileDescriptor\.open/,
  );
  expect(java('RNWidgetImageProvider')).toMatch(/getImageUri[^]*appendQueryParameter\("key"/);
  expect(java('RNWidget')).toMatch(/registerClickTask\(int[^}]*nextRequestCode\.getAndIncrement/);
});
