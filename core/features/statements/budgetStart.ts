import { firstDayIn } from '@/core/basics/ledger/firstDayIn';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';

/** The day of the first entry or starting balance. What a statement shows from before it is history. */
export function budgetStart(ledger: Ledger, today: Day): Day {
  const tables = ['incomes', 'transactions', 'transfers', 'balanceChecks'] as const;
  return [today, ...tables.flatMap((table) => firstDayIn(ledger, table) ?? [])].sort()[0]!;
}
