import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';
import type { DayAhead } from '../todos/daysAhead';
import type { Dial, Line, Telling } from './face';

/** "Jan 8". A widget has no room for a year. */
export const monthDay = (day: Day): string => shortDate(day, day);

/** Takes the place of whatever changes by the day, once the timeline has run out. */
export const staleLine = ({ isStale, asOf }: Telling): Line | null =>
  isStale && asOf ? { icon: 'refresh', text: `As of ${monthDay(asOf)}` } : null;

export const isPayWaiting = ({ todos }: DayAhead): boolean => todos.some(({ kind }) => kind === 'deposit');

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

export function paydayWords(ahead: DayAhead): PaydayWords {
  const { daysToPayday: days, period } = ahead.safe;
  if (isPayWaiting(ahead)) return words('payday', 'Paycheck to split', 'pay is in', 'Paid');
  if (days === null) {
    const text = period.start ? 'No set payday' : 'No paycheck yet';
    return words('calendar', text, text.toLowerCase(), period.start ? 'Safe' : 'No pay');
  }
  if (days < 0) return words('late', 'Payday is late', 'payday late', 'Late');
  if (days === 0) return words('payday', 'Payday today!', 'payday!', 'Payday');
  const dial = { value: String(days), caption: days === 1 ? 'day' : 'days' };
  return words('calendar', `Payday ${inDays(days)}`, `payday in ${days}d`, countOf(days, 'day'), dial);
}
