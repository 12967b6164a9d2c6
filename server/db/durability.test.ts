import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServerProcess, temporaryFolder } from '../testing/process';
import { openDatabase } from './database';
import { sessions, users } from './schema/accounts';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);

test('the embedded database flushes each commit to disk and admits one opener at a time', async () => {
  const dataDir = temporaryFolder();
  const { db, close } = await openDatabase({ dataDir });
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());

  await db.execute(sql`select 1`);
  expect(fsync).not.toHaveBeenCalled();
  await db.insert(users).values({ email: 'sam@example.com' });
  expect(fsync).toHaveBeenCalled();

  await expect(openDatabase({ dataDir })).rejects.toThrow('Another server is using');
  await close();
  const reopened = await openDatabase({ dataDir });
  expect(await reopened.db.select().from(users)).toMatchObject([{ email: 'sam@example.com' }]);
  await reopened.close();
});

test(
  `${KILL_ROUNDS} rounds of kill -9 lose no acknowledged write`,
  { timeout: 120_000 * (KILL_ROUNDS + 1) },
  async ({ annotate }) => {
    const dataDir = temporaryFolder();
    const acknowledged = [];
    for (let round = 0; round < KILL_ROUNDS; round++) {
      const server = await startServerProcess({ DATA_DIR: dataDir });
      acknowledged.push(await server.signIn(`first-${round}@example.com`));
      const writers = Promise.allSettled(
        [1, 2, 3, 4].map(async (writer) => {
          for (let n = 0; ; n++)
            acknowledged.push(await server.signIn(`${round}-${writer}-${n}@example.com`));
        }),
      );
      await sleep(100 + ((round * 137) % 400));
      await server.stop('SIGKILL');
      await writers;
    }

    const { db, close } = await openDatabase({ dataDir });
    const stored = new Set((await db.select().from(sessions)).map((session) => session.userId));
    await close();
    expect(acknowledged.filter((userId) => !stored.has(userId))).toEqual([]);
    await annotate(`${acknowledged.length} acknowledged sign-ins`);
  },
);
