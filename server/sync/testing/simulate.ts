import { commandNames } from '@/core/testing/argsFor';
import { openTestDatabase, testDatabaseUrl } from '../../testing/database';
import { simulate } from './simulation';

/** Enough that many rounds share a transaction with other seeds' users. */
const SEEDS_AT_ONCE = 32;

/** npm run test:simulation -- [seeds] [first seed]. It uses the PostgreSQL of TEST_DATABASE_URL, if that is set. */
async function main(): Promise<void> {
  const [count = 200, first = 1] = process.argv.slice(2).map(Number);
  const connection = await openTestDatabase();
  const accepted = new Set();
  let [next, failures] = [first, 0];

  async function work(): Promise<void> {
    while (next < first + count) {
      const seed = next++;
      if (seed % 500 === 0) console.log(`Seed ${seed}…`);
      await simulate(connection.db, seed, { accepted }).catch((error: Error) => {
        failures += 1;
        console.error(`Seed ${seed} failed: ${error.cause ?? ''} ${error.stack}`);
      });
    }
  }
  await Promise.all(Array.from({ length: testDatabaseUrl ? SEEDS_AT_ONCE : 1 }, work));
  await connection.close();

  const missed = commandNames.filter((name) => !accepted.has(name));
  console.log(
    `${count} seeds, ${failures} failed. ${accepted.size} of ${commandNames.length} commands took effect.`,
  );
  if (missed.length > 0) console.log(`Never took effect: ${missed.join(', ')}`);
  process.exitCode = failures > 0 ? 1 : 0;
}

void main();
