import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { FileLine } from './reading';
import type { TopUp } from './settled';

/**
 * The top-ups that paid for only part of a payment, whose rest came from the wallet's balance. The bank's line for
 * one has no payment of its amount to join, so it needs the top-up as the other side of a transfer.
 */
export function partialTopUps(topUps: readonly TopUp[], lines: readonly FileLine[]): TopUp[] {
  const unfunded = new Map<Day, Cents[]>(topUps.map(({ date }) => [date, []]));
  for (const { date, amountCents } of lines) if (amountCents < 0) unfunded.get(date)?.push(-amountCents);
  return topUps.filter(({ date, cents }) => {
    const payments = unfunded.get(date)!;
    const whole = payments.indexOf(Math.abs(cents));
    if (whole >= 0) payments.splice(whole, 1);
    return whole < 0 && payments.some((payment) => payment > Math.abs(cents));
  });
}
