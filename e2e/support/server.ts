import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const ROOT = join(__dirname, '../..');
const START_TIMEOUT = 120_000;

// Only these pass through, so that a developer's DATABASE_URL or SMTP_URL is never used by a test.
const INHERITED = /^(PATH|HOME|TZ|TMPDIR|TEMP|TMP|SYSTEMROOT)$/i;

export interface TestServer {
  url: string;
  /** Everything that the server has printed. */
  output(): string;
  /** Waits for a code for this address that has not been read yet, and gives the newest. */
  signInCode(email: string): Promise<string>;
  /** Moves the server's clock, which then runs on. Needs `startTime`. */
  setTime(time: Date | string): Promise<void>;
  stop(): Promise<void>;
}

export interface ServerOptions {
  /** Runs the server from source, with a clock that starts at this time. */
  startTime?: Date | string;
  env?: Record<string, string>;
}

function launcher(startTime?: Date | string): { command: string; args: string[]; cwd: string } {
  const node = (...args: string[]) => ({ command: process.execPath, args, cwd: ROOT });
  if (startTime)
    return node('--import', 'tsx', 'e2e/support/clockedServer.ts', String(new Date(startTime).getTime()));

  // `npm run test:package` names a project that has the package installed.
  const cwd = process.env.INSTALLED_IN;
  if (!cwd) return node('dist/server/cli.mjs');
  // On Windows the installed command is a batch file, whose server would outlive it.
  if (process.platform === 'win32')
    return { ...node('node_modules/teen-budget-planner/dist/server/cli.mjs'), cwd };
  return { command: join(cwd, 'node_modules/.bin/teen-budget-planner'), args: [], cwd };
}

/** Starts a real server on a free loopback port, with an empty database of its own. */
export async function startServer({ startTime, env }: ServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'teen-budget-e2e-'));
  const { command, args, cwd } = launcher(startTime);
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
  const child = spawn(command, args, {
    cwd,
    env: { ...inherited, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');

  let output = '';
  for (const stream of [child.stdout!, child.stderr!]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  async function stop(): Promise<void> {
    // The database is thrown away, so there is nothing to shut down gently.
    child.kill('SIGKILL');
    await exited;
    await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
  }

  const address = () => /running at (\S+)\s/.exec(output)?.[1];
  try {
    await expect.poll(() => address() || child.exitCode !== null, { timeout: START_TIMEOUT }).toBeTruthy();
    expect(address()).toBeDefined();
  } catch {
    await stop();
    throw new Error(`The server did not start:\n${output}`);
  }

  const codesRead = new Map<string, number>();
  async function signInCode(typedEmail: string): Promise<string> {
    const email = typedEmail.trim().toLowerCase();
    const codes = () =>
      [...output.matchAll(/Sign-in code for (\S+): (\d{6})/g)].filter((line) => line[1] === email);
    await expect
      .poll(() => codes().length, { message: `a new sign-in code for ${email}` })
      .toBeGreaterThan(codesRead.get(email) ?? 0);
    codesRead.set(email, codes().length);
    return codes().at(-1)![2]!;
  }

  async function setTime(time: Date | string): Promise<void> {
    if (!startTime) throw new Error('Only a server with a `startTime` has a clock that can be moved.');
    child.send(new Date(time).getTime());
    await once(child, 'message');
  }

  return { url: address()!, output: () => output, signInCode, setTime, stop };
}
