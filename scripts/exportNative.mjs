import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from './lib/build.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { readJson, ROOT } from './lib/run.mjs';

// The Hermes compiler has no build for Arm, except on macOS.
const canCompile = process.platform === 'darwin' || !process.arch.startsWith('arm');

installIfNeeded();
exportApp([
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native'],
  // As in a release build, this moves the debugging tables out of the bytecode.
  '--source-maps',
  ...(canCompile ? [] : ['--no-bytecode']),
]);

for (const { bundle } of Object.values(readJson('dist/native/metadata.json').fileMetadata)) {
  const bytes = readFileSync(join(ROOT, 'dist/native', bundle));
  if (['/api/test-store', '/api/sample-bank'].some((route) => bytes.includes(route)))
    throw new Error(`${bundle} holds the test store or the sample bank, which a release leaves out.`);
}
