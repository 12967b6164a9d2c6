import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { confirmedDays } from '@/core/features/game/checkIns';
import { gameChoicesOf } from '@/core/features/game/settings';
import { daysAhead } from '../todos/daysAhead';
import { candidatesOn, type Reminder } from './candidates';
import { checkInReminders } from './checkInReminder';

export interface Situation {
  /** The hour that today has reached. */
  hour: number;
  /** What this device has shown already, or is to show for another reason. Each takes up its day. Oldest first. */
  taken: Pick<Reminder, 'key' | 'day'>[];
}

/** What to remind of from now to payday, if nothing is logged meanwhile. At most one a day. */
export function remindersOf(ledger: Ledger, today: Day, now: Situation = { hour: 0, taken: [] }): Reminder[] {
  const choices = gameChoicesOf(ledger);
  const told = [...now.taken];
  const reminders: Reminder[] = [];

  for (const ahead of daysAhead(ledger, today)) {
    const { day, todos } = ahead;
    if (told.some((each) => each.day === day)) continue;
    const evening = todos.some(({ kind }) => kind === 'checkIn')
      ? checkInReminders(day, confirmedDays(ledger).at(-1) ?? null, told)
      : [];
    const [first, ...others] = [...candidatesOn(ahead), ...evening].filter(
      ({ choice, key, hour }) =>
        choices[choice] && (day > today || hour > now.hour) && !told.some((each) => each.key === key),
    );
    if (!first) continue;
    // A payday has no second day, so it is the one that speaks for the others.
    const lead = others.find(({ choice }) => choice === 'paydayReminder') ?? first;
    const lastWords = [first, ...others].flatMap((other) => (other !== lead && other.lastWord) || []);
    const { key, hour, title, route } = lead;
    reminders.push({ key, day, hour, title, route, body: [lead.body, ...lastWords].join(' ') });
    told.push({ key, day });
  }
  return reminders;
}
