import { derive, type Ledger, tally } from './ledger';
import type { TableName, Tables } from './tables';

/** Adds to `made`, or replaces its last entry. It may look back through `items`, but not ahead. */
export type Step<Item, Made> = (made: Made[], item: Item, index: number, items: readonly Item[]) => void;

/**
 * Makes one list from another, an item at a time. Asked again, it picks up at the first item that differs, so a new
 * paycheck costs one step and not ten years of them. Steps from `unsettledFrom` on are always taken afresh.
 */
export type Walk<Item, Made> = (
  items: readonly Item[],
  step: Step<Item, Made>,
  unsettledFrom?: number,
) => Made[];

/** For each list that a walk made: how many entries it took over from the one made before it. */
const origins = new WeakMap<readonly unknown[], { walk: object; turn: number; keptLength: number }>();

/** How many entries two lists have in common at their start. */
export function sharedLength(a: readonly unknown[], b: readonly unknown[]): number {
  const most = Math.min(a.length, b.length);
  const [earlier, later] = [origins.get(a), origins.get(b)];
  const follows = earlier && later?.walk === earlier.walk && later.turn === earlier.turn + 1;
  let length = a === b ? most : follows ? later.keptLength : 0;
  while (length < most && a[length] === b[length]) length += 1;
  return length;
}

export function createWalk<Item, Made>(): Walk<Item, Made> {
  let walked: readonly Item[] = [];
  let made: Made[] = [];
  let [settled, turn] = [0, 0];
  // How `made` stood before each step.
  const lengths = [0];
  const lasts: (Made | undefined)[] = [undefined];

  return (items, step, unsettledFrom = items.length) => {
    const from = Math.min(settled, unsettledFrom, sharedLength(walked, items));
    if (from === items.length && from === walked.length) return made;
    settled = from;
    made = made.slice(0, lengths[from]);
    origins.set(made, { walk: lengths, turn: (turn += 1), keptLength: Math.max(0, made.length - 1) });
    if (made.length > 0) made[made.length - 1] = lasts[from]!;
    for (let index = from; index < items.length; index += 1) {
      step(made, items[index]!, index, items);
      lengths[index + 1] = made.length;
      lasts[index + 1] = made[made.length - 1];
    }
    walked = items;
    settled = unsettledFrom;
    return made;
  };
}

/** The ledger's walk for `key`. It starts over when one of `basis` changes. */
export const walkFor = <Item, Made>(ledger: Ledger, key: object, basis: unknown[] = []): Walk<Item, Made> =>
  ledger.cached(key, basis, createWalk<Item, Made>);

/** A list that is made from another figure's list and from nothing else. */
export function deriveAlong<Args extends unknown[], Item, Made>(
  itemsOf: (ledger: Ledger, ...args: Args) => readonly Item[],
  step: Step<Item, Made>,
): (ledger: Ledger, ...args: Args) => Made[] {
  return derive((ledger, ...args: Args) => walkFor<Item, Made>(ledger, step)(itemsOf(ledger, ...args), step));
}

export const keeping =
  <Item>(isKept: (item: Item) => boolean): Step<Item, Item> =>
  (kept, item) =>
    void (isKept(item) && kept.push(item));

/** For a walk whose steps read a table: its rows that came or went since the last asking, old versions included. */
export function changesIn<Table extends TableName>(table: Table): (ledger: Ledger) => Tables[Table][] {
  const logOf = tally(
    table,
    (): Tables[Table][] => [],
    (log, row) => log.push(row),
  );
  return (ledger) => {
    const log = logOf(ledger);
    const cursor = ledger.cached(logOf, [], () => ({ seen: log.length }));
    const changed = log.slice(cursor.seen);
    cursor.seen = log.length;
    return changed;
  };
}
