import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { SafeToSpend } from './safeToSpend';

export interface ArithmeticLine {
  label: string;
  cents: Cents;
}

/** The lines that add up to Safe to Spend. */
export function arithmeticOf({ period, bills }: SafeToSpend, today: Day): ArithmeticLine[] {
  const since = period.start ? `since ${shortDate(period.start, today)}` : 'so far';
  const unlessZero = (label: string, cents: Cents): ArithmeticLine[] =>
    cents === 0 ? [] : [{ label, cents }];
  return [
    { label: `Split into Spend ${since}`, cents: period.allocatedCents },
    ...unlessZero(period.keptCents > 0 ? 'Left from before' : 'Overspent before', period.keptCents),
    ...unlessZero(
      period.transferredCents > 0 ? 'Added to Spend' : 'Moved out of Spend',
      period.transferredCents,
    ),
    { label: `Spent ${since}`, cents: 0 - period.spentCents },
    ...bills.map(({ bill, dueOn, amountCents }) => ({
      label: `${bill.name}, due ${shortDate(dueOn, today)}`,
      cents: -amountCents,
    })),
  ];
}
