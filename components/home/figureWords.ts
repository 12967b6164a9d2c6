import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { allHeld } from '@/core/features/bills/instalments';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { SafeToSpend } from '@/core/features/period/safeToSpend';
import type { MoneyFormatter } from '@/src/store/profile';

export function outlookLine(figure: SafeToSpend, today: Day, money: MoneyFormatter): string {
  const { nextPayday, daysToPayday, perDayCents, perDayDays, period } = figure;
  if (nextPayday === null || daysToPayday === null) {
    if (perDayCents !== null) return `${money(perDayCents)} a day for the next ${perDayDays} days`;
    return period.start ? 'No set payday' : 'No paycheck yet';
  }
  if (daysToPayday === 0) return 'Payday is today';
  if (daysToPayday < 0) return `Payday was due ${weekdayDate(nextPayday, today)}`;
  const payday = daysToPayday === 1 ? 'tomorrow' : weekdayDate(nextPayday, today);
  return perDayCents === null ? `Payday is ${payday}` : `${money(perDayCents)} a day · Payday ${payday}`;
}

export function leftTodayWords({ leftTodayCents }: SafeToSpend, money: MoneyFormatter): string | null {
  if (leftTodayCents === null) return null;
  return leftTodayCents < 0
    ? `${money(-leftTodayCents)} past today’s share`
    : `${money(leftTodayCents)} left today`;
}

function answeredWords({ cents, period }: SafeToSpend, amount: string): string | null {
  const { carriedCents, carriedTo } = period;
  // Once some of it is spent, the figure no longer includes it.
  if (!carriedTo || (carriedTo === 'spend' && carriedCents > Math.max(0, cents))) return null;
  if (carriedCents < 0)
    return carriedTo === 'spend' ? `After ${amount} overspent before` : `Save covered ${amount} overspent`;
  return carriedTo === 'spend'
    ? `Includes ${amount} from before`
    : `${amount} left went to ${BUCKET_NAMES[carriedTo]}`;
}

/** The one other thing that most explains the figure. How it adds up has the rest. */
export function asideWords(figure: SafeToSpend, money: MoneyFormatter): string | null {
  const { billsCents, paydayBills, period } = figure;
  const carried = money(Math.abs(period.carriedCents), formatMoneyShort);
  // Until it is answered, this is why the Spend bucket shows another amount.
  if (period.carriedCents !== 0 && !period.carriedTo) {
    return `${carried} ${period.carriedCents > 0 ? 'left from' : 'overspent'} before isn’t counted yet`;
  }
  const billCount = new Set(allHeld(figure).map(({ bill }) => bill.id)).size;
  if (billCount > 0)
    return `${money(billsCents, formatMoneyShort)} set aside for ${countOf(billCount, 'bill')}`;
  if (paydayBills.length === 0) return answeredWords(figure, carried);
  const names = paydayBills.map(({ bill }) => bill.name).join(', ');
  return `Due on payday: ${names} (${money(sumCents(paydayBills), formatMoneyShort)})`;
}
