import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { SafeToSpend } from './safeToSpend';

export interface ArithmeticLine {
  label: string;
  cents: Cents;
  /** The whole bill, when the line is a part of it. */
  ofCents?: Cents;
}

/** The lines that add up to Safe to Spend. */
export function arithmeticOf({ period, bills, setAside }: SafeToSpend, today: Day): ArithmeticLine[] {
  const since = period.start ? `since ${shortDate(period.start, today)}` : 'so far';
  const leftCents = period.keptCents - period.heldCents;
  const unlessZero = (label: string, cents: Cents): ArithmeticLine[] =>
    cents === 0 ? [] : [{ label, cents }];
  return [
    { label: `Split into Spend ${since}`, cents: period.allocatedCents },
    ...unlessZero('Kept for bills from before', period.heldCents),
    ...unlessZero(leftCents > 0 ? 'Left from before' : 'Overspent before', leftCents),
    ...unlessZero(
      period.transferredCents > 0 ? 'Added to Spend' : 'Moved out of Spend',
      period.transferredCents,
    ),
    { label: `Spent ${since}`, cents: 0 - period.spentCents },
    ...bills.map(({ bill, dueOn, amountCents }) => ({
      label: `${bill.name}, due ${shortDate(dueOn, today)}`,
      cents: -amountCents,
    })),
    ...setAside.map(({ bill, amountCents }) => ({
      label: `Set aside for ${bill.name}`,
      cents: -amountCents,
      ofCents: bill.amountCents,
    })),
  ];
}
