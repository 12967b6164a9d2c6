import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { daysAround } from '@/core/features/bank/nearby';
import { type Surroundings, surroundingsIn } from '@/core/features/bank/surroundings';
import { budgetStart } from '@/core/features/statements/budgetStart';

const DAYS_AT_ONCE = 90;

// The store makes a new ledger object after every change, so none of these is out of date.
const known = new WeakMap<Ledger, Surroundings>();

export const surroundingsOf = (ledger: Ledger): Surroundings =>
  known.get(ledger) ?? known.set(ledger, surroundingsIn(ledger)).get(ledger)!;

/** Works out what a file's lines will be compared with, newest days first and a few at a time. Answers how to stop. */
export function readAhead(ledger: Ledger, today: Day): () => void {
  const { expensesNear, incomesNear, rowsNear } = surroundingsOf(ledger);
  const first = budgetStart(ledger, today);
  let last = today;
  const timer = setInterval(() => {
    for (const day of daysAround(last, DAYS_AT_ONCE - 1, 0))
      [expensesNear, incomesNear, rowsNear].forEach((near) => near(day));
    last = addDays(last, -DAYS_AT_ONCE);
    if (last < first) clearInterval(timer);
  });
  return () => clearInterval(timer);
}
