import { type Day, daysBetween } from '@/core/basics/time/day';
import type { Candidate, Reminder } from './candidates';

const PREFIX = 'check-in/';

/** The days to wait after one, two, three and four ignored in a row. After a fifth, they stop. */
const WAITS = [1, 2, 4, 7];

export const isCheckInKey = (key: string): boolean => key.startsWith(PREFIX);

/** The evening's question, unless it has lately been ignored. Any check-in starts it afresh. */
export function checkInReminders(
  day: Day,
  lastCheckInOn: Day | null,
  earlier: Pick<Reminder, 'key' | 'day'>[],
): Candidate[] {
  const answeredOn = lastCheckInOn ?? '';
  const ignored = earlier.filter((sent) => isCheckInKey(sent.key) && sent.day > answeredOn);
  const last = ignored.at(-1);
  const isResting = last && daysBetween(last.day, day) < (WAITS[ignored.length - 1] ?? Infinity);
  if (isResting) return [];
  return [
    {
      choice: 'checkInReminder',
      key: PREFIX + day,
      hour: 20,
      title: 'Is that everything for today?',
      body: 'One tap keeps your Safe to Spend true.',
      route: '/',
    },
  ];
}
