import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { sumCents } from '@/core/basics/money/sum';
import type { SafeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import type { MoneyFormatter } from '@/src/store/profile';

export function outlookLine(
  { nextPayday, daysToPayday, perDayCents }: SafeToSpend,
  today: Day,
  money: MoneyFormatter,
): string {
  if (nextPayday === null || daysToPayday === null) return 'No paycheck yet';
  if (daysToPayday === 0) return 'Payday is today';
  if (daysToPayday < 0) return `Payday was due ${weekdayDate(nextPayday, today)}`;
  const payday = daysToPayday === 1 ? 'tomorrow' : weekdayDate(nextPayday, today);
  return perDayCents === null ? `Payday is ${payday}` : `${money(perDayCents)} a day · Payday ${payday}`;
}

function carryLine(
  { period: { carriedCents, carriedTo } }: SafeToSpend,
  money: MoneyFormatter,
): string | null {
  if (!carriedTo) return null;
  const amount = money(Math.abs(carriedCents));
  if (carriedCents < 0) {
    return carriedTo === 'spend'
      ? `After ${amount} overspent before`
      : `Save covered ${amount} overspent before`;
  }
  return carriedTo === 'spend'
    ? `Includes ${amount} left from before`
    : `${amount} left from before went to ${BUCKET_NAMES[carriedTo]}`;
}

/** What else shaped the figure, or is about to. */
export function asideLines(figure: SafeToSpend, money: MoneyFormatter): string[] {
  const { bills, billsCents, paydayBills } = figure;
  const paydayNames = paydayBills.map(({ bill }) => bill.name).join(', ');
  return [
    carryLine(figure, money),
    bills.length > 0 && `${money(billsCents)} is set aside for ${countOf(bills.length, 'bill')}`,
    paydayBills.length > 0 && `Due on payday: ${paydayNames} (${money(sumCents(paydayBills))})`,
  ].filter((line) => typeof line === 'string');
}
