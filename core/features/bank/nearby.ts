import type { Id } from '@/core/basics/ids';
import type { RowSource, TableName, Tables } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import { addDays, type Day, dayNumber } from '@/core/basics/time/day';

type DatedTable = 'transactions' | 'incomes' | 'transfers' | 'bankRows';

export function live<Table extends TableName>(
  rows: RowSource,
  table: Table,
  id: Id | null,
): Tables[Table] | undefined {
  const stored = id ? rows.peek(table, id) : undefined;
  return stored?.deleted ? undefined : stored?.row;
}

export function daysAround(day: Day, before: number, after = before): Day[] {
  const days: Day[] = [];
  for (let count = -before; count <= after; count += 1) days.push(addDays(day, count));
  return days;
}

/** Several times quicker than `flat`, which copies item by item. */
const joined = <Item>(lists: (readonly Item[])[]): Item[] => ([] as Item[]).concat(...lists);

/** The rows from some days before a day to some days after it. */
export function datedNear<Table extends DatedTable>(
  rows: RowSource,
  table: Table,
  day: Day,
  before: number,
  after = before,
): Tables[Table][] {
  return joined(daysAround(day, before, after).map((each) => rows.where(table, 'date', each)));
}

/**
 * For asking about many days while nothing is written: `on` is called once for each. `isNear` can leave out an item
 * that is too far from the day, which it gets as a number.
 */
export function nearEachDay<Item>(
  days: number,
  on: (day: Day) => readonly Item[],
  isNear?: (item: Item, dayNumber: number) => boolean,
): (day: Day) => Item[] {
  const onDay = new Map<number, readonly Item[]>();
  /** The days from `first` to `last` that have any items. Asking for the next day moves it along by one. */
  let span: { number: number; items: readonly Item[] }[] = [];
  let [first, last] = [0, -1];
  return remembered((day) => {
    const middle = dayNumber(day);
    if (middle - days < first || middle - days > last) [span, last] = [[], middle - days - 1];
    first = middle - days;
    while (span[0] && span[0].number < first) span.shift();
    for (let number = last + 1; number <= middle + days; number += 1) {
      let items = onDay.get(number);
      if (!items) onDay.set(number, (items = on(addDays(day, number - middle))));
      if (items.length > 0) span.push({ number, items });
    }
    last = middle + days;
    const near: Item[] = [];
    for (const { items } of span)
      for (const item of items) if (!isNear || isNear(item, middle)) near.push(item);
    return near;
  });
}
