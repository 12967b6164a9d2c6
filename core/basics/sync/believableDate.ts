import { daysInYear, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Refusal } from '@/core/basics/commands/command';
import type { Day } from '@/core/basics/time/day';
import type { Command } from './protocol';

/** Kiritimati's, the first time zone to start a day. */
const MOST_HOURS_AHEAD_OF_UTC = 14;
/** No outbox is this old, but a clock that lost its power often is. */
const MOST_YEARS_BEHIND = 15;

const utcDayAt = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export const WRONG_DATE: Refusal = {
  field: null,
  message: 'This device’s date looks wrong. Fix it in your device’s settings and try again.',
};

/** False for a day that has not begun anywhere by the server's clock, and for one from long ago. */
export function hasBelievableDate({ day, at }: Command, serverMs: number): boolean {
  const earliest = utcDayAt(serverMs - MOST_YEARS_BEHIND * daysInYear * millisecondsInDay);
  const latest = utcDayAt(serverMs + MOST_HOURS_AHEAD_OF_UTC * millisecondsInHour);
  return [day, at.slice(0, 10)].every((each) => each >= earliest && each <= latest);
}
