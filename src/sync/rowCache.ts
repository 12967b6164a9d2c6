import { type Change, changeKey } from '@/core/basics/ledger/tables';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { compareText } from '@/core/basics/text/compareText';
import { upgradeRow } from '@/core/whole/sync/upgradeRow';
import { seal, unseal } from './seal';
import type { Storage } from './storage';

/** Small enough to write again on every sync, and far below Android's limit for one key. */
const ROWS_PER_PAGE = 200;

/** The rows that changed after `since`, as they stood at `cursor`. */
export interface Span {
  since: number;
  cursor: number;
  changes: Change[];
}

interface Page extends Span {
  format: number;
  spanId: string;
  pageCount: number;
}

export interface CachedRows extends Span {
  /** An earlier release stored them. They are upgraded, but the server may have filled in more. */
  isOutdated: boolean;
}

interface StoredSpan extends Span {
  format: number;
  keys: string[];
  isWhole: boolean;
}

export interface RowCache {
  /** Null when nothing is stored, or what is stored is damaged or from a later release. */
  load(): Promise<CachedRows | null>;
  /** `spanId` must be new. */
  append(span: Span, spanId: string): Promise<void>;
  keys(): Promise<string[]>;
  /** Removes these pages, or else all. */
  clear(keys?: string[]): Promise<void>;
}

/** Earliest first, and of those the longest. Null when any page cannot be trusted. */
function spansIn(entries: [string, string][]): StoredSpan[] | null {
  const spans = new Map<string, StoredSpan>();
  for (const [key, text] of entries) {
    const page = unseal(text) as Page | undefined;
    if (!page || page.format > ROW_FORMAT) return null;
    const span = spans.get(page.spanId) ?? { ...page, changes: [], keys: [], isWhole: false };
    span.changes.push(...(page.format < ROW_FORMAT ? page.changes.map(upgradeRow) : page.changes));
    span.isWhole = span.keys.push(key) === page.pageCount;
    spans.set(page.spanId, span);
  }
  return [...spans.values()].sort(
    (a, b) => a.since - b.since || b.cursor - a.cursor || compareText(a.keys[0]!, b.keys[0]!),
  );
}

/** The spans that lead from nothing to the newest cursor. Null when one is missing. */
function chainOf(spans: StoredSpan[]): StoredSpan[] | null {
  const chain: StoredSpan[] = [];
  for (const span of spans.filter(({ isWhole }) => isWhole)) {
    const last = chain.at(-1);
    if (span.since > (last?.cursor ?? 0)) return null;
    if (!last || span.cursor > last.cursor) chain.push(span);
  }
  return chain;
}

/**
 * A page is written once under a key of its own, and removed only when others cover it. So a crash leaves the
 * earlier state whole, and several tabs can write at once without a lock.
 */
export function createRowCache(storage: Storage, prefix: string): RowCache {
  let last: StoredSpan | undefined;
  // What is left over does no harm, and the next start tries again.
  const tidy = (keys: string[]): Promise<void> => storage.remove(keys).catch(() => undefined);
  // Cut short, this leaves a gap. In another order it could leave an old state that looks whole.
  const removeOldestFirst = (keys: string[]): Promise<void> => storage.remove([...keys].sort());
  const storedKeys = async (): Promise<string[]> => (await storage.entries(prefix)).map(([key]) => key);

  return {
    async load() {
      const entries = await storage.entries(prefix);
      const spans = spansIn(entries) ?? [];
      const chain = chainOf(spans) ?? [];
      last = chain.at(-1);
      if (!last) {
        await removeOldestFirst(entries.map(([key]) => key));
        return null;
      }
      const { cursor } = last;
      // A span past the cursor may be one that another tab is still writing.
      const covered = spans.filter((span) => span.cursor <= cursor && !chain.includes(span));
      if (covered.length > 0) await tidy(covered.flatMap(({ keys }) => keys));
      const isOutdated = chain.some(({ format }) => format < ROW_FORMAT);
      return { since: 0, cursor, changes: chain.flatMap(({ changes }) => changes), isOutdated };
    },

    async append(span, spanId) {
      // A short last span is taken in, or every sync would leave a page behind. The first span never is:
      // after another tab has cleared the cache, an older state would come back looking whole.
      const joined = last && last.since > 0 && last.changes.length < ROWS_PER_PAGE ? last : undefined;
      const rows = [...(joined?.changes ?? []), ...span.changes];
      const changes = [...new Map(rows.map((change) => [changeKey(change), change])).values()];
      const pageCount = Math.max(1, Math.ceil(changes.length / ROWS_PER_PAGE));
      const { since } = joined ?? span;
      const header = { format: ROW_FORMAT, spanId, pageCount, since, cursor: span.cursor };
      const folder = `${prefix}${String(span.cursor).padStart(16, '0')}/${spanId}/`;
      const keys = Array.from({ length: pageCount }, (_, index) => folder + index);
      const writes = keys.map(async (key, index) => {
        const part = changes.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE);
        await storage.set(key, seal({ ...header, changes: part } satisfies Page));
      });
      // None may still be on its way when a failure is cleared up.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      last = { ...header, changes, keys, isWhole: true };
      if (joined) await tidy(joined.keys);
    },

    keys: storedKeys,

    async clear(keys) {
      last = undefined;
      await removeOldestFirst(keys ?? (await storedKeys()));
    },
  };
}
