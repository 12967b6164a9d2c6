import type { Cents } from '@/core/basics/money/formatMoney';
import type { CarryAnswer, LeftoverChoice } from './carryChoices';
import type { MovedByHand, MovedInPeriod } from './staysInSpend';

export function chosenFor(carriedCents: Cents, answer: CarryAnswer | undefined): LeftoverChoice | null {
  if (carriedCents === 0) return null;
  return (carriedCents > 0 ? answer?.leftoverChoice : answer?.overspendChoice) ?? null;
}

/** Only money that is there can be held. */
export const heldFrom = (spendCents: Cents, billsCents: Cents): Cents =>
  Math.max(0, Math.min(spendCents, billsCents));

/** Moving a leftover out by hand, or covering an overspend by hand, settles that much of it. */
export function lessMoved(cents: Cents, moved: MovedByHand | undefined): Cents {
  if (!moved) return cents;
  return cents > 0 ? Math.max(0, cents - moved.outCents) : Math.min(0, cents + moved.inCents);
}

export interface Arrival {
  /** What Spend holds as payday begins. */
  spendCents: Cents;
  billsCents: Cents;
  lateCents: Cents;
  moved: MovedInPeriod | undefined;
}

/** The part of Spend that a payday asks about: left over when positive, overspent when negative. */
export function carryAt({ spendCents, billsCents, lateCents, moved }: Arrival, answer: CarryAnswer): Cents {
  const offered = (cents: Cents): Cents => {
    const free = cents - heldFrom(cents, billsCents);
    return lessMoved(free, chosenFor(free, answer) ? moved?.beforeAnswer : moved?.ever);
  };
  const now = offered(spendCents);
  if (lateCents === 0) return now;
  // What was logged after the answer stays where its preview put it.
  const isSwept = (cents: Cents): boolean => (chosenFor(cents, answer) ?? 'spend') !== 'spend';
  const whenAnswered = offered(spendCents - lateCents);
  return isSwept(whenAnswered) ? whenAnswered : isSwept(now) ? 0 : now;
}
