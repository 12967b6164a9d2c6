import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { balances } from '@/core/features/buckets/balances';
import { sweeps } from './periods';

export interface Carry {
  payday: Day;
  /** Left over when positive, overspent when negative. */
  cents: Cents;
  /** Save's share of the paycheck, while that is not logged yet. */
  unloggedSaveCents?: Cents;
}

/** How far below zero Save would go by covering an overspend. */
export function saveShortfall(ledger: Ledger, { payday, cents, unloggedSaveCents = 0 }: Carry): Cents {
  if (cents >= 0) return 0;
  const coveredAlready = sumCents(sweeps(ledger).filter(({ date }) => date === payday));
  return Math.max(0, -(balances(ledger).save + coveredAlready + cents + unloggedSaveCents));
}
