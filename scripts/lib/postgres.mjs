import { execFileSync } from 'node:child_process';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { freePort } from './freePort.mjs';

// Debian keeps the server's programs off PATH.
const DEBIAN = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((name) => join(DEBIAN, name, 'bin')),
  ];
  const found = folders.find((dir) => ['initdb', 'initdb.exe'].some((name) => existsSync(join(dir, name))));
  if (!found) throw new Error('PostgreSQL is not installed, or its initdb is not on PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts an empty cluster on loopback. `stop` ends and deletes it, and so does the end of this process.
 * @returns {Promise<{ url: string, stop: () => void }>}
 */
export async function startPostgres() {
  const binaries = findBinaries();
  const owner = clusterOwner();
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'teen-budget-pg-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);

  const run = (program, ...args) =>
    execFileSync(join(binaries, program), ['-D', folder, ...args], {
      ...owner,
      cwd: tmpdir(),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const interrupt = () => process.exit(1);
  const stop = () => {
    process.off('exit', stop).off('SIGINT', interrupt).off('SIGTERM', interrupt);
    if (existsSync(join(folder, 'postmaster.pid'))) run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true, force: true });
  };
  process.on('exit', stop).on('SIGINT', interrupt).on('SIGTERM', interrupt);

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  appendFileSync(
    join(folder, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nmax_connections = 200\n`,
  );
  run('pg_ctl', 'start', '--wait', '--log', join(folder, 'server.log'));
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, stop };
}
