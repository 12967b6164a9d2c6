// Runs a program made of the app's modules on Hermes, the phone's JavaScript engine, and on Node.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { build } from 'esbuild';

import { ROOT } from '../lib/run.mjs';

const BINARIES = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };

/** The package has Intel builds only, which a Mac can still run. */
export const hasHermes = process.arch === 'x64' || process.platform === 'darwin';

/** Expo's own transforms, in the profile for a Hermes that has no classes. */
const expoBabel = {
  name: 'expo-babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.[cm]?[jt]s$/ }, ({ path }) => ({
      contents: transformSync(readFileSync(path, 'utf8'), {
        cwd: ROOT,
        filename: path,
        configFile: false,
        sourceType: 'unambiguous',
        presets: [['babel-preset-expo', { enableBabelRuntime: false, worklets: false, reanimated: false }]],
        caller: { name: 'metro', platform: 'ios', supportsStaticESM: true },
      }).code,
    })),
};

/** One script from `source`, which is plain JavaScript whose imports start at the project's root. */
async function bundle(source, options = {}) {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: ROOT },
    tsconfig: join(ROOT, 'tsconfig.json'),
    bundle: true,
    write: false,
    logLevel: 'silent',
    ...options,
  });
  return outputFiles[0].text;
}

function run(binary, args, script, env) {
  const folder = mkdtempSync(join(tmpdir(), 'teen-budget-hermes-'));
  const file = join(folder, 'program.js');
  try {
    writeFileSync(file, script);
    const options = { env: { ...process.env, ...env }, encoding: 'utf8', maxBuffer: 2 ** 28 };
    return execFileSync(binary, [...args, file], options)
      .trimEnd()
      .split(/\r?\n/);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Each of these answers the lines that the program gave to `print`. */
export const runOnNode = async (source, env = {}) =>
  run(process.execPath, [], `var print = console.log;\n${await bundle(source)}`, env);

export async function runOnHermes(source, env = {}) {
  const script = await bundle(source, {
    plugins: [expoBabel],
    supported: { 'const-and-let': false },
    // As Metro resolves for a phone, where a package's files for browsers come second.
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native', 'browser'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const builtIns = readFileSync(join(ROOT, 'scripts/hermes/laterBuiltIns.js'), 'utf8');
  const hermes = join(ROOT, 'node_modules/hermes-engine-cli', BINARIES[process.platform]);
  return run(hermes, ['-w', '-O'], builtIns + script, env);
}
