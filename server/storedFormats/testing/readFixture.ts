import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { unpack } from '@/core/basics/ledger/blocks';
import { rowsPrefix } from '@/src/sync/keys';
import { createRowCache } from '@/src/sync/rowCache';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';

const FIXTURES = new URL('fixtures/', import.meta.url);

export const fixtureNames = readdirSync(FIXTURES);

/** What one release stored for an account that uses every feature. */
export function readFixture(name) {
  const file = (fileName) => readFileSync(new URL(`${name}/${fileName}`, FIXTURES));
  const unzipped = (fileName) => gunzipSync(file(fileName)).toString();
  return {
    account: JSON.parse(file('account.json')),
    cache: Object.entries(JSON.parse(unzipped('cache.json.gz'))),
    outbox: Object.entries(JSON.parse(file('outbox.json'))),
    dump: unzipped('database.sql.gz'),
  };
}

/** The fixture's cached rows, as today's app reads them. */
export async function cachedRows(name) {
  const { account, cache } = readFixture(name);
  return unpack(
    (await createRowCache(memoryStorage(new Map(cache)), rowsPrefix(account.userId)).load()).blocks,
  );
}
