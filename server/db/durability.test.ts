import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { paycheck } from '../sync/testing/testDevice';
import { startServerProcess, temporaryFolder } from '../testing/process';
import { openDatabase } from './database';
import { users } from './schema/accounts';
import { allocations, incomes } from './schema/budget';
import { commandOutcomes } from './schema/outcomes';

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

function newPaycheck() {
  const args = paycheck();
  return { id: args.id, name: 'income.log', args, at: `${args.date}T12:00:00.000Z`, day: args.date };
}

/** Logs a paycheck as a device would, sending the same command until it is answered. False when it was not. */
async function logPaycheck(server, device) {
  const { cursor, token } = device;
  const command = (device.unsent ??= newPaycheck());
  const answer = await server
    .post('/sync', { cursor, commands: [command] }, token)
    .then((response) => response.json())
    .catch(() => null);
  if (!answer) return false;
  // `since` would be 0 had the server lost the write that gave out this cursor.
  expect(answer).toMatchObject({ since: cursor, outcomes: [{ id: command.id, refusal: null }] });
  device.acknowledged.push(command.id);
  Object.assign(device, { cursor: answer.cursor, unsent: null });
  return true;
}

test.runIf(process.platform === 'linux')(
  'a disk that takes no more gets a 503 and a failing health check, and loses nothing acknowledged',
  { timeout: 240_000 },
  async () => {
    const dataDir = temporaryFolder();
    const server = await startServerProcess({ DATA_DIR: dataDir });
    const device = { cursor: 0, acknowledged: [], ...(await server.openSession('sam@example.com')) };
    expect(await logPaycheck(server, device)).toBe(true);

    // A limit on the size of this one process's files stands in for a full disk.
    execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=1']);
    device.unsent = newPaycheck();
    const send = () => server.post('/sync', { cursor: 0, commands: [device.unsent] }, device.token);
    expect([(await send()).status, (await send()).status]).toEqual([503, 503]);
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await server.stop('SIGTERM');

    const restarted = await startServerProcess({ DATA_DIR: dataDir });
    expect(await logPaycheck(restarted, device)).toBe(true);
    const { changes } = await (
      await restarted.post('/sync', { cursor: 0, commands: [] }, device.token)
    ).json();
    const stored = changes.filter(({ table }) => table === 'incomes').map(({ row }) => row.id);
    expect(stored.sort()).toEqual(device.acknowledged.sort());
  },
);

test(
  `${KILL_ROUNDS} rounds of kill -9 lose no acknowledged command, and leave none half done`,
  { timeout: 120_000 * (KILL_ROUNDS + 1) },
  async ({ annotate }) => {
    const dataDir = temporaryFolder();
    // Writes meet on one user, and different users share transactions.
    const devices = ['sam', 'sam', 'ana', 'ana', 'ben', 'cal'].map((name) => ({
      name,
      cursor: 0,
      acknowledged: [],
    }));
    const tokens = {};
    for (let round = 0; round < KILL_ROUNDS; round++) {
      const server = await startServerProcess({ DATA_DIR: dataDir });
      for (const device of devices) {
        device.token = tokens[device.name] ??= (await server.openSession(`${device.name}@example.com`)).token;
        expect(await logPaycheck(server, device)).toBe(true);
      }
      const writers = devices.map(async (device) => {
        while (await logPaycheck(server, device));
      });
      await Promise.all([...writers, sleep(100 + ((round * 137) % 400)).then(() => server.stop('SIGKILL'))]);
    }

    const { db, close } = await openDatabase({ dataDir });
    const sorted = async (id) => (await db.select({ id }).from(id.table).orderBy(id)).map((row) => row.id);
    const [stored, shares, outcomes] = await Promise.all(
      [incomes.id, allocations.incomeId, commandOutcomes.id].map(sorted),
    );
    const { rows: shared } = await db.execute(
      sql`select from incomes group by xmin::text having count(distinct user_id) > 1`,
    );
    await close();
    const acknowledged = devices.flatMap((device) => device.acknowledged);
    expect(acknowledged.filter((id) => !stored.includes(id))).toEqual([]);
    expect(outcomes).toEqual(stored);
    expect(shares).toEqual(stored.flatMap((id) => [id, id, id, id]));
    await annotate(`${acknowledged.length} acknowledged paychecks, ${shared.length} shared transactions`);
  },
);
