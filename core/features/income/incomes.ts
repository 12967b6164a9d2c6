import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { oldestFirst } from '@/core/basics/ledger/order';
import { foldText } from '@/core/basics/text/cleanText';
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

/** The latest income from each of the last few sources, newest first, to offer again. */
export function recentIncomes(ledger: Ledger, paycheck: boolean, limit = 3): Income[] {
  const bySource = new Map<string, Income>();
  for (const income of incomesInOrder(ledger).slice(-40).reverse()) {
    // Logged again as income, a repayment would miss its tab.
    if (ledger.get('repayments', income.id)) continue;
    const source = income.source.toLowerCase();
    if ((income.kind === 'paycheck') === paycheck && !bySource.has(source)) bySource.set(source, income);
  }
  return [...bySource.values()].slice(0, limit);
}

/** Whether another income has the same day, amount, kind and source, which is most often a slip. */
export function isLoggedAlready(
  ledger: Ledger,
  { id, date, amountCents, kind, source }: Pick<Income, 'id' | 'date' | 'amountCents' | 'kind' | 'source'>,
): boolean {
  return ledger
    .where('incomes', 'date', date)
    .filter((other) => other.id !== id && other.status === 'split' && other.kind === kind)
    .some((other) => other.amountCents === amountCents && foldText(other.source) === foldText(source));
}
