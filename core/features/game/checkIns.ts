import { type Id, nameId } from '@/core/basics/ids';
import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import { countBefore, keepInOrder } from '@/core/basics/ledger/order';
import { deriveAlong } from '@/core/basics/ledger/walk';
import { addDays, type Day } from '@/core/basics/time/day';
import { daysFrom } from '@/core/features/insights/spentBetween';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { CheckIn } from './records';

const LONGEST_STRIP = 35;
const STRIP_WITHOUT_PAYDAY = 14;

export const checkInId = (day: Day): Id => nameId('check-in', day);

const checkInsInOrder = tally('checkIns', (): CheckIn[] => [], keepInOrder);

/** Oldest first. */
export const checkInDays = deriveAlong(
  (ledger) => checkInsInOrder(ledger).slice(),
  (days: Day[], { date }) => date !== days[days.length - 1] && days.push(date),
);

export const lastCheckInOn = (ledger: Ledger): Day | null => checkInDays(ledger).at(-1) ?? null;

/** A starting balance says nothing about what was logged, so it is none of these. */
const balanceCheckDays = derive((ledger): Day[] =>
  ledger
    .all('balanceChecks')
    .flatMap(({ standing, date }) => (standing === 'start' ? [] : date))
    .sort(),
);

/** Each day on which the user vouched for their entries, by a check-in or a balance check. Oldest first. */
export const confirmedDays = derive((ledger): Day[] => {
  const days = checkInDays(ledger).slice();
  for (const day of balanceCheckDays(ledger)) {
    const at = countBefore(days, (other) => other < day);
    if (days[at] !== day) days.splice(at, 0, day);
  }
  return days;
});

export interface StripDay {
  day: Day;
  /** `filled` was skipped, and a later balance check accounts for it. */
  state: 'checked' | 'filled' | 'empty' | 'ahead';
}

/** The days from the last payday to the next, or the last two weeks when there is no payday to count to. */
export const checkInStrip = derive((ledger, today: Day): StripDay[] => {
  const { period, nextPayday } = safeToSpend(ledger, today);
  const last = nextPayday && nextPayday > today ? addDays(nextPayday, -1) : today;
  const first = (nextPayday && period.start) || addDays(last, 1 - STRIP_WITHOUT_PAYDAY);
  const filledThrough = balanceCheckDays(ledger).at(-1) ?? '';
  const stateOf = (day: Day): StripDay['state'] => {
    if (day > today) return 'ahead';
    if (ledger.where('checkIns', 'date', day).length > 0 || balanceCheckDays(ledger).includes(day))
      return 'checked';
    return day < filledThrough ? 'filled' : 'empty';
  };
  const days = daysFrom(first < today ? first : today, last);
  const from = Math.max(0, days.indexOf(today) + 1 - LONGEST_STRIP);
  return days.slice(from, from + LONGEST_STRIP).map((day) => ({ day, state: stateOf(day) }));
});
