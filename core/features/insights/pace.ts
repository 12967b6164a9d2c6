import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { keptUntil } from '@/core/features/balanceCheck/unlogged';
import { periods } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { lengthOf, periodIndexOn, type Span } from './spans';

/** A period's free money, spread evenly over its days. Bills have their own money and are no part of it. */
export interface Pace {
  /** All that could be spent freely. */
  freeCents: Cents;
  /** What an even pace would have spent by the end of today, or of a period that is over. */
  evenCents: Cents;
  /** Positive when less than that was spent. */
  underCents: Cents;
}

/** Null for a month, and for a period with no end in sight or no money of its own. */
export function paceOf(ledger: Ledger, span: Span, today: Day, everydayCents: Cents): Pace | null {
  if (span.unit === 'month') return null;
  const next = periods(ledger)[periodIndexOn(ledger, span.from) + 1];
  const safe = safeToSpend(ledger, today);
  if (!next && safe.nextPayday === null) return null;
  const freeCents = everydayCents + (next ? keptUntil(ledger, next.start!) : safe.cents);
  if (freeCents <= 0) return null;
  const share = Math.min(1, (daysBetween(span.from, today) + 1) / lengthOf(span));
  const evenCents = Math.floor(freeCents * share);
  return { freeCents, evenCents, underCents: evenCents - everydayCents };
}
