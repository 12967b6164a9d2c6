import type { Change } from '@/core/ledger/tables';
import { parseStored, removeAll, type Storage } from './storage';

/** Small enough to rewrite on every sync, and far below Android's limit for one key. */
const ROWS_PER_PAGE = 200;
const FIRST_PAGE = 'first';

/** The server's changes in the order they came. A page names the next; the last one holds the cursor. */
interface Page {
  changes: Change[];
  next?: string;
  cursor?: number;
}

export interface RowCache {
  /** Null when nothing is stored, or what is stored is damaged. */
  load(): Promise<{ changes: Change[]; cursor: number } | null>;
  append(changes: Change[], cursor: number): Promise<void>;
  clear(): Promise<void>;
}

export function createRowCache(storage: Storage, prefix: string, newId: () => string): RowCache {
  let tail = { name: FIRST_PAGE, changes: [] as Change[] };

  return {
    async load() {
      const unread = new Map(await storage.entries(prefix));
      const pages: Change[][] = [];
      for (let name = FIRST_PAGE; ;) {
        const page = parseStored(unread.get(prefix + name)) as Page | undefined;
        unread.delete(prefix + name);
        if (!Array.isArray(page?.changes)) return null;
        pages.push(page.changes);
        if (typeof page.cursor === 'number') {
          tail = { name, changes: page.changes };
          return { changes: pages.flat(), cursor: page.cursor };
        }
        name = String(page.next);
      }
    },

    async append(changes, cursor) {
      const rows = [...tail.changes, ...changes];
      const pageCount = Math.max(1, Math.ceil(rows.length / ROWS_PER_PAGE));
      const pages = Array.from({ length: pageCount }, (_, index) => ({
        name: index === 0 ? tail.name : newId(),
        changes: rows.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE),
      }));
      const write = (index: number): Promise<void> => {
        const [{ name, changes }, next] = [pages[index]!, pages[index + 1]?.name];
        return storage.set(prefix + name, JSON.stringify(next ? { changes, next } : { changes, cursor }));
      };
      // The old tail goes last. That one write links in the new pages and moves the cursor.
      await Promise.all(pages.slice(1).map((_, index) => write(index + 1)));
      await write(0);
      tail = pages.at(-1)!;
    },

    async clear() {
      await storage.remove([prefix + FIRST_PAGE]);
      tail = { name: FIRST_PAGE, changes: [] };
      await removeAll(storage, prefix);
    },
  };
}
