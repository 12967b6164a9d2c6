import { balances } from '@/core/features/buckets/balances';
import type { PerBucket } from '@/core/features/buckets/buckets';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { sweeps } from './periods';
import { billsAround, safeToSpend } from './safeToSpend';

export interface Carry {
  payday: Day;
  /** Left over when positive, overspent when negative. */
  cents: Cents;
  /** The paycheck, while it is not logged yet. */
  unlogged?: { shares: PerBucket<Cents>; nextPayday: Day | null };
}

function saveAfterCovering(ledger: Ledger, { payday, cents, unlogged }: Carry): Cents {
  const coveredAlready = sumCents(sweeps(ledger).filter(({ date }) => date === payday));
  return balances(ledger).save + coveredAlready + cents + (unlogged?.shares.save ?? 0);
}

function safeWithoutLeftover(ledger: Ledger, today: Day, { payday, cents, unlogged }: Carry): Cents {
  const figure = safeToSpend(ledger, today);
  const shareCents = unlogged?.shares.spend ?? 0;
  if (payday === figure.period.start) return figure.cents - figure.period.keptCents + shareCents;
  // A period that is over has no figure to fall short.
  if (!unlogged?.nextPayday) return 0;
  const { bills } = billsAround(ledger, today, unlogged.nextPayday);
  return balances(ledger).spend - cents + shareCents - sumCents(bills);
}

/**
 * How far below zero a sweep would go: Safe to Spend, when a leftover that bills need is put away,
 * or Save, when it covers more than it holds.
 */
export function carryShortfall(ledger: Ledger, today: Day, carry: Carry): Cents {
  const afterCents =
    carry.cents > 0 ? safeWithoutLeftover(ledger, today, carry) : saveAfterCovering(ledger, carry);
  return Math.max(0, -afterCents);
}
