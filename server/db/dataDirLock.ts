import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operatorError';

/**
 * Two processes on one embedded database lose data silently. The operating system holds this lock, so a
 * killed process leaves nothing stale behind. Returns the function that frees it.
 */
export function lockDataDir(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(`Another server is using ${dataDir}. Stop it first, or set a different DATA_DIR.`);
}
