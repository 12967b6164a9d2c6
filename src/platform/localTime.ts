import { dateOf, type Day, dayOf } from '@/core/basics/time/day';
import { driftAt } from './zoneDrift';

const onDeviceClock = (moment: Date): Date => new Date(moment.getTime() + driftAt(moment));

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The day on the device's calendar, also after travel. */
export const dayHere = (moment: Date): Day => dayOf(onDeviceClock(moment));

export const hourHere = (moment: Date): number => onDeviceClock(moment).getHours();

/** When the device's clock reads this hour of this day. */
export function momentHere(day: Day, hour: number): Date {
  const guess = dateOf(day).setHours(hour);
  // The second look is for a clock change that falls between the guess and the answer.
  return new Date(guess - driftAt(new Date(guess - driftAt(new Date(guess)))));
}
