import type { Day } from '@/core/basics/time/day';
import type { Ledger } from './ledger';

type DatedTable = 'incomes' | 'transactions' | 'transfers' | 'balanceChecks';

export function firstDayIn(ledger: Ledger, table: DatedTable): Day | undefined {
  let first: Day | undefined;
  for (const day of ledger.valuesOf(table, 'date')) if (!first || day < first) first = day;
  return first;
}
