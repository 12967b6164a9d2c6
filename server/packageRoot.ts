import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function nearestPackage(directory: string): string {
  if (existsSync(join(directory, 'package.json'))) return directory;
  if (dirname(directory) === directory) throw new Error('The server must be run from inside its package.');
  return nearestPackage(dirname(directory));
}

/** Searched for, because this code runs from server/ as source and from dist/server/ as a bundle. */
export const packageRoot = nearestPackage(dirname(fileURLToPath(import.meta.url)));
