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
  for (let seed = 1; seed <= 20 || (missed().length > 0 && seed <= 200); seed += 1) {
    const favour = seed > 10 ? missed()[seed % missed().length] : undefined;
    await expect(
      simulate(connection.db, seed, { accepted, favour }),
      `seed ${seed}`,
    ).resolves.toBeUndefined();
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
