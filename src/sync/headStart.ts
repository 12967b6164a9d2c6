import type { Id } from '@/core/basics/ids';
import { createRowStore, type RowStore } from '@/core/basics/ledger/rowStore';
import { outboxPrefix, rowsPrefix } from './keys';
import { createRowCache, type RowCache } from './rowCache';
import type { Storage } from './storage';

/** The stored rows, read before the engine has loaded. The engine goes on from them. */
export interface HeadStart {
  cache: RowCache;
  rows: RowStore;
  cursor: number;
}

/**
 * Lets Home open without the commands and their schemas. Null when the rows alone are not the whole truth:
 * something waits to be sent, or they are missing or unreadable.
 */
export async function readHeadStart(storage: Storage, userId: Id): Promise<HeadStart | null> {
  const cache = createRowCache(storage, rowsPrefix(userId));
  const stored = await storage
    .entries(outboxPrefix(userId))
    .then((waiting) => (waiting.length === 0 ? cache.load() : null))
    .catch(() => null);
  if (!stored || stored.isOutdated) return null;
  const rows = createRowStore();
  stored.changes.forEach(rows.put);
  return { cache, rows, cursor: stored.cursor };
}
