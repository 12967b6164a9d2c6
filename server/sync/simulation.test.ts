import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { commandNames } from '@/core/testing/argsFor';
import { commandOutcomes } from '../db/schema/outcomes';
import { openTestDatabase } from '../testing/database';
import { simulate } from './testing/simulation';

let connection;
beforeAll(async () => void (connection = await openTestDatabase()));
afterAll(() => connection.close());

it('three devices converge under faults, with every command', { timeout: 600_000 }, async () => {
  const accepted = new Set();
  const missed = () => commandNames.filter((name) => !accepted.has(name));
  let seed = 0;
  const live = (favour) =>
    expect(simulate(connection.db, ++seed, { accepted, favour }), `seed ${seed}`).resolves.toBeUndefined();
  while (seed < 20) await live();
  // One life nearly always reaches the command that it favours, so the seeds do not decide the result.
  for (const name of commandNames) {
    for (let lives = 0; lives < 10 && !accepted.has(name); lives += 1) await live(name);
  }
  expect(missed()).toEqual([]);
});

it('fails when the server forgets which commands it has run', async () => {
  const { db } = connection;
  const beforeRequest = (userId) => db.delete(commandOutcomes).where(eq(commandOutcomes.userId, userId));
  const manySeeds = async () => {
    for (let seed = 1; seed <= 100; seed += 1) await simulate(db, seed, { beforeRequest });
  };
  await expect(manySeeds()).rejects.toMatchObject({ code: 'ERR_ASSERTION' });
});
