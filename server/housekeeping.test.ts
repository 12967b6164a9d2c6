import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { attemptCounters, signInCodes, users } from './db/schema/accounts';
import { startTestServer } from './testing';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the clean-up removes what has expired and nothing else', async () => {
  const { db, now } = server.services;
  const real = await server.signIn();
  await db.insert(users).values({ isSample: true, createdAt: now() });
  await server.anonymous.post('/auth/code', { email: 'old@example.com' });
  const countersOfOneRequest = await db.$count(attemptCounters);

  server.clock.advance(48 * 3_600_000);
  const [freshSample] = await db.insert(users).values({ isSample: true, createdAt: now() }).returning();
  await server.anonymous.post('/auth/code', { email: 'new@example.com' });
  await server.runJob('clean-up');

  expect((await db.select().from(users)).map((user) => user.id).sort()).toEqual(
    [real.userId, freshSample.id].sort(),
  );
  expect(await db.$count(signInCodes)).toBe(1);
  expect(await db.$count(attemptCounters)).toBe(countersOfOneRequest);
  expect((await server.anonymous.post('/auth/verify', server.sentCodes.at(-1))).statusCode).toBe(200);
});

test('vacuuming gives back the space of deleted rows', async () => {
  const { db } = server.services;
  await db.execute(sql`create table scratch as select generate_series(1, 5000)`);
  await db.execute(sql`delete from scratch`);
  await server.runJob('vacuum');
  expect((await db.execute(sql`select pg_relation_size('scratch')::int as bytes`)).rows).toEqual([
    { bytes: 0 },
  ]);
});
