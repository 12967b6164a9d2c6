import DataLoader from 'dataloader';
import type { Id } from '@/core/basics/ids';
import type { Database, DatabaseTransaction } from './database';
import { isDatabaseUnavailable } from './unavailable';

const MOST_SHARERS = 32;

/** `sharers` counts this user too. Above 1, the work must wait for no lock, and keep to its part of any limit. */
type Work<Result> = (tx: DatabaseTransaction, sharers: number) => Promise<Result>;

interface Sharer {
  userId: Id;
  work: Work<unknown>;
}

function runAll(db: Database, sharers: readonly Sharer[]): Promise<unknown>[] {
  const runAlone = ({ work }: Sharer): Promise<unknown> => db.transaction((tx) => work(tx, 1));
  // A transaction's lock does not hold off its own work.
  const hasSameUser = new Set(sharers.map(({ userId }) => userId)).size < sharers.length;
  if (sharers.length === 1 || hasSameUser) return sharers.map(runAlone);

  const together = db.transaction(async (tx) => {
    const running = sharers.map(({ work }) => work(tx, sharers.length));
    // None may go on using the connection after a rollback.
    await Promise.allSettled(running);
    return Promise.all(running);
  });
  return sharers.map((sharer, index) =>
    together.then(
      (results) => results[index],
      (error: unknown) => (isDatabaseUnavailable(error) ? Promise.reject(error) : runAlone(sharer)),
    ),
  );
}

const loaders = new WeakMap<Database, DataLoader<Sharer, unknown>>();

/**
 * Runs one user's work in a transaction. Users who arrive in the same turn of the event loop share it, so a busy
 * server makes fewer round trips and commits. If any of them fails, it is rolled back and each runs again alone.
 */
export function shareTransaction<Result>(db: Database, userId: Id, work: Work<Result>): Promise<Result> {
  if (!loaders.has(db)) {
    const options = { cache: false, maxBatchSize: MOST_SHARERS, batchScheduleFn: setImmediate };
    loaders.set(db, new DataLoader(async (sharers) => runAll(db, sharers), options));
  }
  return loaders.get(db)!.load({ userId, work }) as Promise<Result>;
}
