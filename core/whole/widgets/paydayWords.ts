import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';
import type { Dial, Line } from './face';
import type { Facts } from './facts';

/** "Jan 8". A widget has no room for a year. */
export const monthDay = (day: Day): string => shortDate(day, day);

export interface PaydayWords {
  phase: 'payday' | 'late' | null;
  line: Line;
  /** To follow the figure on one line. */
  clause: string;
  /** A word or two for the ring, when an amount takes its middle. */
  brief: string;
  dial: Dial;
}

function words(icon: Line['icon'], text: string, clause: string, brief: string, dial?: Dial): PaydayWords {
  const phase = icon === 'payday' || icon === 'late' ? icon : null;
  return { phase, line: { icon, text }, clause, brief, dial: dial ?? { icon, caption: brief } };
}

export function paydayWords({
  safe: { nextPayday, daysToPayday: days },
  isOneDay,
  isPayWaiting,
}: Facts): PaydayWords {
  if (isPayWaiting) return words('payday', 'Paycheck to split', 'pay is in', 'Paid');
  if (nextPayday === null || days === null)
    return words('calendar', 'No payday yet', 'no payday yet', 'No pay');
  if (days < 0) return words('late', 'Payday is late', 'payday late', 'Late');
  if (days === 0) return words('payday', 'Payday today!', 'payday!', 'Payday');
  if (!isOneDay) {
    // A countdown would be wrong by the stretch's second day. A date stays true.
    const date = monthDay(nextPayday);
    return words('calendar', `Payday ${date}`, `payday ${date}`, date, { value: date, caption: 'payday' });
  }
  const dial = { value: String(days), caption: days === 1 ? 'day' : 'days' };
  return words('calendar', `Payday ${inDays(days)}`, `payday in ${days}d`, countOf(days, 'day'), dial);
}
