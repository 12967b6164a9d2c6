import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's CLI from calling its hosted services, which this project does not use. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));

/** The script behind a package's command. Running it with Node needs no shell on any system. */
export function binOf(name, command = name) {
  const { bin } = readJson('node_modules', name, 'package.json');
  return join(ROOT, 'node_modules', name, typeof bin === 'string' ? bin : bin[command]);
}

/** Runs Node, and ends this process with the same status if it fails. */
export function node(args, { env, cwd = ROOT } = {}) {
  const result = spawnSync(process.execPath, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (result.error) throw result.error;
  if (result.status !== 0) process.exit(result.status ?? 1);
}

export function npm(args, options) {
  if (!process.env.npm_execpath) throw new Error('Run this through npm, as in `npm start`.');
  node([process.env.npm_execpath, ...args], options);
}

export const expo = (args, env) => node([binOf('expo'), ...args], { env: { ...EXPO_ENV, ...env } });

export const announce = (step) => console.log(`\n== ${step}`);
