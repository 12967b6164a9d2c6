import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { unpack } from '@/core/basics/ledger/blocks';
import { changeKey } from '@/core/basics/ledger/tables';
import { rowsPrefix } from '@/src/sync/keys';
import { createRowCache } from '@/src/sync/rowCache';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';
import { buildApp } from '../app';
import { loadConfig } from '../config';
import { migrationOptions } from '../db/options';
import { createJobs } from '../jobs';
import { createMailer } from '../mailer';
import { openDump } from './testing/databaseDump';
import { figuresOf, openDevice } from './testing/device';
import { cachedRows, fixtureNames, readFixture } from './testing/readFixture';

describe.each(fixtureNames)('%s', (format) => {
  const { account, cache, outbox, dump } = readFixture(format);

  let connection, app;
  beforeAll(async () => {
    const [{ hash, folderMillis }] = readMigrationFiles(migrationOptions);
    if (!dump.includes(`"hash":"${hash}","created_at":${folderMillis}`))
      throw new Error(
        'The first migration has changed, so stored databases no longer open. See docs/your-data.md.',
      );
    connection = await openDump(dump);
    const config = loadConfig({ LOG_LEVEL: 'error', LOG_ERROR_TEXT: '1' });
    const now = () => new Date(account.at);
    app = await buildApp({
      config,
      db: connection.db,
      now,
      jobs: createJobs(connection),
      mailer: createMailer(config),
    });
  });
  afterAll(async () => {
    await app?.close();
    await connection?.close();
  });

  async function figuresOnNewDevice() {
    const device = await openDevice(app, account);
    await device.engine.sync();
    return figuresOf(device, account);
  }

  test('the cache and outbox open offline, with the figures that they had', async () => {
    const device = await openDevice(null, account, new Map([...cache, ...outbox]));
    expect(device.state).toMatchObject({ ready: true, refused: [], unsent: { length: 3 } });
    expect(figuresOf(device, account)).toEqual(account.onDevice);
  });

  test('a cache with one digit changed does not open', async () => {
    const damaged = cache.map(([key, text]) => [
      key,
      text.replace(/\d(?=\D*$)/, (digit) => (Number(digit) + 1) % 10),
    ]);
    expect((await openDevice(null, account, new Map(damaged))).state.ready).toBe(false);
  });

  test('each cached row is upgraded to what the migrated database holds', async () => {
    const device = await openDevice(app, account);
    await device.engine.sync();
    for (const change of await cachedRows(format))
      expect(change).toEqual(device.state.ledger.peek(change.table, change.row.id));
  });

  test('the first sync stores every row in today’s format, and the next pulls nothing', async () => {
    const [updated, fresh] = [await openDevice(app, account, new Map(cache)), await openDevice(app, account)];
    await Promise.all([updated.engine.sync(), fresh.engine.sync()]);
    const stored = ({ stored }) => createRowCache(memoryStorage(stored), rowsPrefix(account.userId)).load();
    const rows = await stored(updated);
    expect(rows).toMatchObject({ isOutdated: false });
    expect(new Set(unpack(rows.blocks).map(changeKey))).toEqual(
      new Set(unpack((await stored(fresh)).blocks).map(changeKey)),
    );

    const keys = [...updated.stored.keys()];
    await updated.engine.sync();
    expect([...updated.stored.keys()]).toEqual(keys);
  });

  test('the database opens with the figures that it had, and the outbox drains into it once', async () => {
    const before = await figuresOnNewDevice();
    expect(before).toEqual(account.inDatabase);

    const device = await openDevice(app, account, new Map([...cache, ...outbox]));
    await device.engine.sync();
    expect(device.state).toMatchObject({ unsent: [], refused: [] });
    expect([...device.stored.keys()].filter((key) => key.includes('/outbox/'))).toEqual([]);

    const after = await figuresOnNewDevice();
    expect(after).toEqual(account.onDevice);
    expect(figuresOf(device, account)).toEqual(after);
    // Half of a $100 gift, less $12.50. The $4 that the server already had does not count again.
    expect(after.safeToSpend.cents - before.safeToSpend.cents).toBe(3_750);
    expect(after.balances.save - before.balances.save).toBe(2_000);
  });
});
