import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { announce, npm, readJson, ROOT } from './run.mjs';

// npm writes this last, so an interrupted install lacks it.
const RECEIPT = join(ROOT, 'node_modules', '.package-lock.json');

function isInstalled([folder, { version, optional }]) {
  if (folder === '') return true;
  if (!existsSync(join(ROOT, folder, 'package.json'))) return optional === true;
  return readJson(folder, 'package.json').version === version;
}

/** Runs `npm ci` unless node_modules already holds what the lockfile asks for. */
export function installIfNeeded() {
  if (existsSync(RECEIPT)) {
    const stale = Object.entries(readJson('package-lock.json').packages).find((entry) => !isInstalled(entry));
    if (!stale) return;
    if (statSync(RECEIPT).nlink > 1) {
      console.warn(
        `${stale[0]} differs from the lockfile, but node_modules is hard-linked and was left alone.`,
      );
      return;
    }
  }
  announce('Installing packages');
  npm(['ci', '--include=dev', '--no-audit', '--no-fund']);
}
