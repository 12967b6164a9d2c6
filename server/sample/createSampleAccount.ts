import { dateOf, type Day } from '@/core/basics/time/day';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import type { DatabaseTransaction } from '../db/database';
import { type User, users } from '../db/schema/accounts';
import { runCommands } from '../sync/runCommands';

/** The sample is our own, so a bug in one of its commands fails the request. */
function onFault(error: unknown): never {
  throw error;
}

/** A throw-away account whose made-up history ends on `day`. */
export async function createSampleAccount(tx: DatabaseTransaction, now: Date, day: Day): Promise<User> {
  const [user] = await tx.insert(users).values({ isSample: true, createdAt: now }).returning();
  await runCommands(tx, { userId: user!.id, commands: sampleCommands(day), now: dateOf(day), onFault });
  return user!;
}
