import { millisecondsInHour } from 'date-fns/constants';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { bankAccounts } from '../db/schema/bank';
import { link, member } from '../family/testing/family';
import { grantPlan } from '../plans/testing/grantPlan';
import { startTestServer } from '../testing';
import { countQueries } from '../testing/countQueries';
import { syncPart } from './syncEveryone';

const USERS = 4;
/** To count the parts, and to list the users of the only one. */
const QUERIES_A_ROUND = 2;
const timeZone = 'UTC';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-03-02T01:00:00Z' });
  for (let made = 0; made < USERS; made += 1) {
    // A teen on a parent's plan takes the most look-ups.
    const [user, parent] = [await member(server, 'teen', 'Maya'), await member(server, 'parent', 'Dana')];
    await link(user, parent);
    await grantPlan(server, parent.userId, 'family');
    await server.anonymous.post(
      (await user.post('/api/bank/link', { timeZone, returnTo: 'app' })).json().url,
    );
    await user.post('/api/bank/sync', { timeZone });
  }
  await server.runJob('bank-sync');
});
afterAll(() => server.close());

const syncTimes = async () =>
  new Set((await server.services.db.select().from(bankAccounts)).map((row) => Date.parse(row.lastSyncedAt)));

test('a user with nothing new costs at most 5 queries, and no write', async () => {
  const before = await syncTimes();
  server.clock.advance(millisecondsInHour / 2);
  const queries = await countQueries(() => server.runJob('bank-sync'));
  expect(queries).toBeGreaterThanOrEqual(USERS);
  expect(queries).toBeLessThanOrEqual(5 * USERS + QUERIES_A_ROUND);
  expect(await syncTimes()).toEqual(before);
});

test('the parts between them reach every user, and note the sync before its figures look old', async () => {
  server.clock.advance(13 * millisecondsInHour);
  const log = { warn: vi.fn() };
  for (let index = 0; index < 7; index += 1) await syncPart(server.services, { index, count: 7 }, log);
  expect(await syncTimes()).toEqual(new Set([server.clock.now().getTime()]));
  expect(log.warn).not.toHaveBeenCalled();
});
