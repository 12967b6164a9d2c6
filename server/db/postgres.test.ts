import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPostgresDatabase, testDatabaseUrl } from '../testing/database';
import { openPostgres } from './postgres';
import { isDatabaseUnavailable } from './unavailable';

const MORE_THAN_THE_POOL = 12;

test.runIf(testDatabaseUrl).each(['begin', 'select 2', 'commit'])(
  'connections that are cut again and again at "%s" leave the pool whole',
  async (statement) => {
    const { url, drop } = await createPostgresDatabase();
    const { db, close } = await openPostgres(url);
    onTestFinished(() => close().then(drop));
    const work = () => db.transaction((tx) => tx.execute(sql`select 2`));

    const { query } = pg.Client.prototype;
    const cutting = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (config, ...rest) {
      if (config.text === statement) this.connection.stream.destroy();
      return query.call(this, config, ...rest);
    });
    for (let cuts = 0; cuts < MORE_THAN_THE_POOL; cuts += 1)
      expect(await work().catch(isDatabaseUnavailable)).toBe(true);
    cutting.mockRestore();

    expect(await Promise.all(Array.from({ length: MORE_THAN_THE_POOL }, work))).toHaveLength(
      MORE_THAN_THE_POOL,
    );
  },
);
