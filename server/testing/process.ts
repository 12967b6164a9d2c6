import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Session } from '@/core/features/auth/schemas';
import type { Env } from '../config';
import { packageRoot } from '../packageRoot';

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'teen-budget-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Runs the real command line with only the given settings. It is killed when the test ends. */
export function runCli(args: string[], env: Env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/cli.ts', ...args], {
    cwd: packageRoot,
    env: { PATH: process.env.PATH, PORT: '0', ...env } as unknown as NodeJS.ProcessEnv,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const finished = once(child, 'close').then(([status]) => ({ status: status as number | null, output }));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return finished;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = output.match(pattern);
      if (match) return match[1]!;
      const ended = await Promise.race([once(child.stdout, 'data').then(() => undefined), finished]);
      if (ended) throw new Error(`The process ended without printing ${pattern}:\n${output}`);
    }
  }
  return { pid: child.pid, finished, stop, printed };
}

/** A server in local mode, in a process of its own. */
export async function startServerProcess(env: Env) {
  const cli = runCli([], env);
  const url = await cli.printed(/running at (\S+) /);
  const post = (path: string, body: object, token = '') =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });

  async function requestCode(email: string): Promise<string> {
    await post('/auth/code', { email });
    return cli.printed(new RegExp(`Sign-in code for ${email}: (\\d{6})`));
  }
  async function openSession(email: string): Promise<Session> {
    const response = await post('/auth/verify', { email, code: await requestCode(email) });
    return (await response.json()) as Session;
  }
  const signIn = async (email: string): Promise<string> => (await openSession(email)).user.id;
  return { ...cli, url, post, requestCode, openSession, signIn };
}
