import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { installIfNeeded } from './install.mjs';
import { packWeb } from './packWeb.mjs';
import { announce, expo, ROOT } from './run.mjs';

const SHARED_SOURCES = [
  'core',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'scripts/lib/build.mjs',
];
const SERVER_SOURCES = [...SHARED_SOURCES, 'server'];
const WEB_SOURCES = [
  ...SHARED_SOURCES,
  ...['app', 'components', 'src', 'widgets', 'assets', 'public'],
  ...[
    'index.ts',
    'later.ts',
    'scripts/lib/packWeb.mjs',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
  ],
];
const TEST_FILE = /\.test\.\w+$|\/testing$/;

function filesUnder(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!stats || TEST_FILE.test(path)) return [];
  if (!stats.isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesUnder(`${path}/${name}`));
}

function fingerprint(sources, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap(filesUnder).sort())
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Remakes dist/<name> unless it was made from these same sources and settings. */
async function remake(name, sources, settings, make) {
  const output = join(ROOT, 'dist', name);
  const stamp = `${output}.stamp`;
  const current = fingerprint(sources, settings);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  announce(`Building dist/${name}`);
  for (const path of [stamp, output]) rmSync(path, { recursive: true, force: true });
  await make();
  writeFileSync(stamp, current);
}

export function exportApp(args, env) {
  expo(['export', ...args], { ...env, NODE_ENV: 'production' });
}

async function bundleServer() {
  // Imported late, because a fresh clone has no packages when this file loads.
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli.ts'],
    outfile: 'dist/server/cli.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
}

export async function buildIfNeeded() {
  installIfNeeded();
  await remake('server', SERVER_SOURCES, [], bundleServer);
  // The server's rule: only NODE_ENV=production rules out local mode, whose test store and sample bank have screens.
  const standIns = process.env.NODE_ENV === 'production' ? '0' : '1';
  await remake('web', WEB_SOURCES, [process.env.API_URL, standIns], () => {
    exportApp(['--platform', 'web', '--output-dir', 'dist/web'], { EXPO_PUBLIC_STAND_INS: standIns });
    return packWeb(join(ROOT, 'dist/web'));
  });
}
