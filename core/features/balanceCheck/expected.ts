import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { balances } from '@/core/features/buckets/balances';
import { type Bucket, BUCKETS } from '@/core/features/buckets/buckets';
import { periods } from '@/core/features/period/periods';
import { owedOnCards } from '@/core/features/bank/cards';
import { uncheckedMoves } from './uncheckedMoves';

/** What the account should hold, by its parts. */
export interface Expected {
  spendCents: Cents;
  /** Shares and leftovers whose move is not checked. */
  unmovedCents: Cents;
  /** Purchases on a card are spent, but their money is still in the account. */
  onCardsCents: Cents;
  alsoHeldCents: Cents;
  cents: Cents;
}

const uncheckedFor = (ledger: Ledger, bucket: Bucket): Cents =>
  uncheckedMoves(ledger).reduce((sum, { cents }) => sum + cents[bucket], 0);

/** Positive when money was spent from the bucket before it was moved there. That has left the account too. */
export const spentUnmovedFrom = (ledger: Ledger, bucket: Bucket): Cents =>
  uncheckedFor(ledger, bucket) - Math.max(0, balances(ledger)[bucket]);

const unmovedTo = (ledger: Ledger, bucket: Bucket): Cents =>
  uncheckedFor(ledger, bucket) - Math.max(0, spentUnmovedFrom(ledger, bucket));

export function expectedBalance(
  ledger: Ledger,
  alsoHolds: readonly Bucket[],
  onCardsCents = owedOnCards(ledger),
): Expected {
  const held = balances(ledger);
  const others = BUCKETS.filter((bucket) => bucket !== 'spend');
  const total = (centsOf: (bucket: Bucket) => Cents): Cents =>
    others.reduce((sum, bucket) => sum + centsOf(bucket), 0);
  const parts = {
    spendCents: held.spend,
    unmovedCents: total((bucket) => (alsoHolds.includes(bucket) ? 0 : unmovedTo(ledger, bucket))),
    onCardsCents,
    alsoHeldCents: total((bucket) => (alsoHolds.includes(bucket) ? held[bucket] : 0)),
  };
  return { ...parts, cents: Object.values(parts).reduce((sum, cents) => sum + cents) };
}

export function unansweredPayday(ledger: Ledger): Day | undefined {
  const { start, carriedCents, carriedTo } = periods(ledger).at(-1)!;
  return start && carriedCents !== 0 && !carriedTo ? start : undefined;
}
