import { NoopLogger } from 'drizzle-orm';
import { vi } from 'vitest';

/** How many statements Drizzle sends while `work` runs. It hands each one to its logger, which does nothing. */
export async function countQueries(work: () => Promise<unknown>): Promise<number> {
  const logQuery = vi.spyOn(NoopLogger.prototype, 'logQuery');
  await work();
  const count = logQuery.mock.calls.length;
  logQuery.mockRestore();
  return count;
}
