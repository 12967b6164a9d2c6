import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, testDatabaseUrl } from './testing/database';
import { runCli, startServerProcess, temporaryFolder } from './testing/process';

const failure = (text) => ({ status: 1, output: expect.stringContaining(text) });

test('production refuses to start without a mail server', async () => {
  expect(await runCli([], { HOST: '0.0.0.0', DATA_DIR: temporaryFolder() }).finished).toEqual(
    failure('SMTP_URL'),
  );
});

test('an unknown command lists the real ones', async () => {
  expect(await runCli(['bakup'], {}).finished).toEqual(failure('backup FILE'));
});

test(
  'a backup restores the accounts that it held, and a damaged one harms nothing',
  { timeout: 360_000 },
  async () => {
    const env = { DATA_DIR: temporaryFolder() };
    const file = join(temporaryFolder(), 'budget.tar.gz');
    const first = await startServerProcess(env);
    const sam = await first.signIn('sam@example.com');
    expect(await runCli(['backup', file], env).finished).toEqual(failure('Another server is using'));
    expect((await first.stop('SIGINT')).status).toBe(0);

    expect((await runCli(['backup', file], env).finished).status).toBe(0);
    expect(await runCli(['backup', file], env).finished).toEqual(failure('already exists'));
    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 100_000));
    expect(await runCli(['restore', `${file}.cut`], env).finished).toEqual(failure('Could not restore'));

    const second = await startServerProcess(env);
    expect(await second.signIn('sam@example.com')).toBe(sam);
    const addedLater = await second.signIn('kit@example.com');
    expect((await second.stop('SIGTERM')).status).toBe(0);

    expect(await runCli(['restore', file], env).finished).toEqual({
      status: 0,
      output: expect.stringContaining('is kept in'),
    });
    const restored = await startServerProcess(env);
    expect(await restored.signIn('sam@example.com')).toBe(sam);
    expect(await restored.signIn('kit@example.com')).not.toBe(addedLater);
  },
);

test.runIf(testDatabaseUrl)('three processes started together on an empty database act as one', async () => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const servers = await Promise.all([1, 2, 3].map(() => startServerProcess({ DATABASE_URL: url })));
  async function race(email, code) {
    const tries = Array.from({ length: 15 }, (_, n) => servers[n % 3].post('/auth/verify', { email, code }));
    return (await Promise.all(tries)).map((response) => response.status).sort();
  }

  const code = await servers[0].requestCode('sam@example.com');
  expect(await race('sam@example.com', code)).toEqual([200, ...Array(14).fill(400)]);
  const wrong = (await servers[1].requestCode('kit@example.com')) === '000000' ? '000001' : '000000';
  expect(await race('kit@example.com', wrong)).toEqual([...Array(5).fill(400), ...Array(10).fill(429)]);

  for (const server of servers) {
    expect(await server.stop('SIGTERM')).toEqual({
      status: 0,
      output: expect.not.stringContaining('"level":50'),
    });
  }
});
