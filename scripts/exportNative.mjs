import { exportApp } from './lib/build.mjs';
import { installIfNeeded } from './lib/install.mjs';

// The Hermes compiler has no build for Arm, except on macOS.
const canCompile = process.platform === 'darwin' || !process.arch.startsWith('arm');

installIfNeeded();
exportApp([
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native'],
  // As in a release build, this moves the debugging tables out of the bytecode.
  '--source-maps',
  ...(canCompile ? [] : ['--no-bytecode']),
]);
