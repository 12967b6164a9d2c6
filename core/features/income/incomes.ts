import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import { keepInOrder } from '@/core/basics/ledger/order';
import { deriveAlong, keeping } from '@/core/basics/ledger/walk';
import type { Income } from './records';

const splitIncomes = tally(
  'incomes',
  (): Income[] => [],
  (incomes, income, sign) => income.status === 'split' && keepInOrder(incomes, income, sign),
);

/** Split income, oldest first. */
export const incomesInOrder = derive((ledger): Income[] => splitIncomes(ledger).slice());

/** The same, in a list for each day that has any. */
export const incomeDays = deriveAlong(incomesInOrder, (days: Income[][], income) => {
  const latest = days[days.length - 1];
  if (latest?.[0]!.date === income.date) days[days.length - 1] = [...latest, income];
  else days.push([income]);
});

export const isPaycheck = ({ kind }: Income): boolean => kind === 'paycheck';

/** Split paychecks, oldest first. */
export const paychecksInOrder = deriveAlong(incomesInOrder, keeping(isPaycheck));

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
