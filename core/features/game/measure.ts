import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { TableName } from '@/core/basics/ledger/tables';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';

/** Where a measure stood after something happened, and the row that it happened to. */
export interface Step {
  on: Day;
  value: number;
  about: Id;
}

/** One habit as a number over time. A badge is earned at the first step that reaches its target. */
export interface Measure {
  /** Where each step's `about` is. */
  table: TableName;
  steps(ledger: Ledger, today: Day): Step[];
  inCents?: boolean;
}

export type Deed = Omit<Step, 'value'> & { adds?: number };

/** A measure that adds up deeds. It is worked out again only when a table that they come from changes. */
export const addingUp = (table: TableName, deedsOf: (ledger: Ledger, today: Day) => Deed[]): Measure => ({
  table,
  steps: derive((ledger, today: Day) => {
    let value = 0;
    return deedsOf(ledger, today)
      .sort((a, b) => compareText(a.on, b.on) || compareText(a.about, b.about))
      .map(({ on, about, adds = 1 }) => ({ on, about, value: (value += adds) }));
  }),
});

/** Stops once they add up to `enough`, so that a measure reads no more history than its last badge needs. */
export function firstDeeds<Item>(enough: number, items: Item[], deedOf: (item: Item) => Deed | null): Deed[] {
  const deeds: Deed[] = [];
  let total = 0;
  for (const item of items) {
    const deed = deedOf(item);
    if (!deed) continue;
    deeds.push(deed);
    if ((total += deed.adds ?? 1) >= enough) break;
  }
  return deeds;
}
