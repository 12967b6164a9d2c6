import type { Income } from '@/core/features/income/records';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { periods } from '@/core/features/period/periods';

export interface Recap {
  spentCents: Cents;
  /** One of these two is zero. */
  leftCents: Cents;
  overCents: Cents;
}

/** How Spend went in the period that this paycheck closed. Null for a first paycheck. */
export function recapBefore(ledger: Ledger, paycheck: Income): Recap | null {
  const all = periods(ledger);
  const last = all[all.findIndex(({ start }) => start === paycheck.date) - 1];
  if (!last?.start) return null;
  const { spentCents, closingCents } = last;
  return { spentCents, leftCents: Math.max(0, closingCents), overCents: Math.max(0, -closingCents) };
}
