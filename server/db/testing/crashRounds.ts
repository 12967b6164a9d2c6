// The kill -9 test at full length. Usage: npm run test:crash [-- ROUNDS]
import { spawnSync } from 'node:child_process';
import { packageRoot } from '../../packageRoot';

const { status } = spawnSync(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', 'server/db/durability.test.ts', '--reporter=verbose'],
  { cwd: packageRoot, stdio: 'inherit', env: { ...process.env, KILL_ROUNDS: process.argv[2] ?? '100' } },
);
process.exit(status ?? 1);
