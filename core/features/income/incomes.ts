import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { oldestFirst } from '@/core/basics/ledger/order';
import type { Income } from './records';

/** Split income, oldest first. */
export const incomesInOrder = derive((ledger): Income[] =>
  ledger
    .all('incomes')
    .filter((income) => income.status === 'split')
    .sort(oldestFirst),
);

/** Split paychecks, oldest first. */
export const paychecksInOrder = derive((ledger): Income[] =>
  incomesInOrder(ledger).filter((income) => income.kind === 'paycheck'),
);

/** The latest Extra Money from each of the last few sources, newest first, to offer again. */
export function recentIncomes(ledger: Ledger, limit: number): Income[] {
  const bySource = new Map<string, Income>();
  for (const income of incomesInOrder(ledger).slice(-40).reverse()) {
    // Logged again as income, a repayment would miss its tab.
    if (ledger.get('repayments', income.id)) continue;
    const source = income.source.toLowerCase();
    if (income.kind !== 'paycheck' && !bySource.has(source)) bySource.set(source, income);
  }
  return [...bySource.values()].slice(0, limit);
}
