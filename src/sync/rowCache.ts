import { type Block, unpack } from '@/core/basics/ledger/blocks';
import { type Change, changeKey } from '@/core/basics/ledger/tables';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { compareText } from '@/core/basics/text/compareText';
import { blocksOfPages, type PageHeader, readPage, writePage } from './page';
import type { Storage } from './storage';

/** Few enough to write again on every sync. */
const SHORT_SPAN_ROWS = 200;
/** Few enough to write again once, without a wait that shows. */
const GATHERED_ROWS = 2_000;

/** The rows that changed after `since`, as they stood at `cursor`. */
export interface Span {
  since: number;
  cursor: number;
  changes: Change[];
}

export interface CachedRows {
  cursor: number;
  /** Oldest first. A row can be in several, and the last has it as it is now. */
  blocks: Block[];
  /** An earlier release stored them. They are upgraded, but the server may have filled in more. */
  isOutdated: boolean;
}

interface StoredSpan extends PageHeader {
  blocks: Block[];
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

const blocksOf = (spans: StoredSpan[]): Block[] => spans.flatMap(({ blocks }) => blocks);
const rowCount = (spans: StoredSpan[]): number => blocksOf(spans).reduce((sum, { size }) => sum + size, 0);

/** Earliest first, and of those the longest. Null when any page cannot be trusted. */
function spansIn(entries: [string, string][]): StoredSpan[] | null {
  const spans = new Map<string, StoredSpan>();
  // Not every storage answers in key order, and days are added up fastest oldest first.
  for (const [key, text] of [...entries].sort(([a], [b]) => compareText(a, b))) {
    // A browser's storage can hold other things than text.
    const page = readPage(String(text));
    if (!page) return null;
    const span = spans.get(page.spanId) ?? { ...page, blocks: [], keys: [], isWhole: false };
    span.blocks.push(...page.blocks);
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
 * The last spans, which a new one takes in: a short one, or every sync would leave a page behind, and now and then
 * all the small ones, as long blocks are quicker to open. The first span never is: after another tab has cleared
 * the cache, an older state would come back looking whole.
 */
function takenIn(chain: StoredSpan[]): StoredSpan[] {
  const staysPut = (span: StoredSpan): boolean => span.since === 0 || rowCount([span]) > GATHERED_ROWS / 2;
  const small = chain.slice(chain.findLastIndex(staysPut) + 1);
  if (rowCount(small) >= GATHERED_ROWS) return small;
  return small.slice(-1).filter((span) => rowCount([span]) < SHORT_SPAN_ROWS);
}

/**
 * A page is written once under a key of its own, and removed only when others cover it. So a crash leaves the
 * earlier state whole, and several tabs can write at once without a lock.
 */
export function createRowCache(storage: Storage, prefix: string): RowCache {
  let chain: StoredSpan[] = [];
  // What is left over does no harm, and the next start tries again.
  const tidy = (keys: string[]): Promise<void> => storage.remove(keys).catch(() => undefined);
  // Cut short, this leaves a gap. In another order it could leave an old state that looks whole.
  const removeOldestFirst = (keys: string[]): Promise<void> => storage.remove([...keys].sort());
  const storedKeys = async (): Promise<string[]> => (await storage.entries(prefix)).map(([key]) => key);

  return {
    async load() {
      const entries = await storage.entries(prefix);
      const spans = spansIn(entries) ?? [];
      chain = chainOf(spans) ?? [];
      const last = chain.at(-1);
      if (!last) {
        await removeOldestFirst(entries.map(([key]) => key));
        return null;
      }
      const { cursor } = last;
      // A span past the cursor may be one that another tab is still writing.
      const covered = spans.filter((span) => span.cursor <= cursor && !chain.includes(span));
      if (covered.length > 0) await tidy(covered.flatMap(({ keys }) => keys));
      const isOutdated = chain.some(({ format }) => format < ROW_FORMAT);
      return { cursor, blocks: blocksOf(chain), isOutdated };
    },

    async append(span, spanId) {
      const joined = takenIn(chain);
      const rows = [...unpack(blocksOf(joined)), ...span.changes];
      const pages = blocksOfPages([...new Map(rows.map((change) => [changeKey(change), change])).values()]);
      const { since } = joined[0] ?? span;
      const header = { format: ROW_FORMAT, spanId, pageCount: pages.length, since, cursor: span.cursor };
      const folder = `${prefix}${String(span.cursor).padStart(16, '0')}/${spanId}/`;
      const keys = pages.map((_, index) => folder + String(index).padStart(5, '0'));
      const writes = pages.map(async (blocks, index) =>
        storage.set(keys[index]!, writePage({ ...header, blocks })),
      );
      // None may still be on its way when a failure is cleared up.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      chain = [
        ...chain.filter((kept) => !joined.includes(kept)),
        { ...header, blocks: pages.flat(), keys, isWhole: true },
      ];
      if (joined.length > 0) await tidy(joined.flatMap((taken) => taken.keys));
    },

    keys: storedKeys,

    async clear(keys) {
      chain = [];
      await removeOldestFirst(keys ?? (await storedKeys()));
    },
  };
}
