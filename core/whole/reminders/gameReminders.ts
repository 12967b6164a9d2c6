import { openChecklists } from '@/core/features/game/moves';
import { gameChoicesOf } from '@/core/features/game/settings';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { addDays, dateOf, type Day } from '@/core/basics/time/day';

export interface Reminder {
  key: string;
  when: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
}

/** After school and before dinner, on the device's own clock. */
const PAYDAY_HOUR = 16;
const DEADLINE_HOUR = 17;

function atHour(day: Day, hour: number): Date {
  const when = dateOf(day);
  when.setHours(hour);
  return when;
}

function paydayReminders(ledger: Ledger, today: Day): Reminder[] {
  const { nextPayday } = safeToSpend(ledger, today);
  if (!nextPayday || nextPayday < today) return [];
  const words = { title: 'It’s payday', body: 'Got paid? Log it and watch it split into your buckets.' };
  return [{ key: 'payday', when: atHour(nextPayday, PAYDAY_HOUR), ...words, route: '/log-income' }];
}

/** One for each paycheck, the day before its deadline. Paychecks that would share a day share a reminder. */
function deadlineReminders(ledger: Ledger, today: Day): Reminder[] {
  const byDay = new Map<Day, Reminder>();
  for (const { income, deadline } of openChecklists(ledger, today)) {
    const dayBefore = addDays(deadline, -1);
    const day = income.loggedOn < dayBefore ? dayBefore : deadline;
    if (income.kind !== 'paycheck' || day < today || byDay.has(day)) continue;
    byDay.set(day, {
      key: `deadline/${day}`,
      when: atHour(day, DEADLINE_HOUR),
      title: 'Your payday moves are waiting',
      body: `Check them off ${day === deadline ? 'today' : 'by tomorrow'} and this payday counts toward your streak.`,
      route: '/moves',
    });
  }
  return [...byDay.values()];
}

/** The reminders that are true now. They show on a locked screen, so they name no amount or employer. */
export function gameReminders(ledger: Ledger, today: Day): Reminder[] {
  const { paydayReminder, deadlineReminder } = gameChoicesOf(ledger);
  return [
    ...(paydayReminder ? paydayReminders(ledger, today) : []),
    ...(deadlineReminder ? deadlineReminders(ledger, today) : []),
  ];
}
