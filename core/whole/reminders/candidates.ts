import { addDays, type Day } from '@/core/basics/time/day';
import type { GameChoices } from '@/core/features/game/settings';
import type { DayAhead } from '../todos/daysAhead';
import type { Todo, TodoOf } from '../todos/todos';

export type ReminderChoice = Extract<keyof GameChoices, `${string}Reminder`>;

/** It shows on a locked screen, so it names no amount, shop or employer. */
export interface Reminder {
  /** What it is about. Nothing is reminded of twice. */
  key: string;
  day: Day;
  /** On the device's own clock: after school, and never at night. */
  hour: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
}

export interface Candidate extends Omit<Reminder, 'day'> {
  choice: ReminderChoice;
  /** On its last day: what another reminder adds for it, if that one takes the day. */
  lastWord?: string;
}

export const foundPayReminder = ({ key, route }: TodoOf<'deposit'>): Candidate => ({
  choice: 'paydayReminder',
  key,
  hour: 16,
  title: 'Your paycheck is in',
  body: 'Split it into your buckets. It takes one tap.',
  route,
});

const paydayReminder = ({ route }: TodoOf<'payday'>, day: Day): Candidate => ({
  choice: 'paydayReminder',
  key: `payday/${day}`,
  hour: 16,
  title: 'It’s payday',
  body: 'Got paid? Log it and watch it split into your buckets.',
  route,
});

/** Something with a deadline is a candidate on its eve, and on the day itself in case the eve was missed. */
const isAtHand = (dueOn: Day | undefined, day: Day): dueOn is Day =>
  dueOn === day || dueOn === addDays(day, 1);

function movesReminders({ streakDueOn, checklists, route }: TodoOf<'moves'>, day: Day): Candidate[] {
  if (!isAtHand(streakDueOn, day)) return [];
  const isLastDay = streakDueOn === day;
  const isJustLogged = checklists.some(
    ({ income, deadline }) => deadline === streakDueOn && income.loggedOn === day,
  );
  if (isJustLogged && !isLastDay) return [];
  return [
    {
      choice: 'deadlineReminder',
      key: `moves/${streakDueOn}`,
      hour: 17,
      title: 'Your payday moves are waiting',
      body: `Check them off ${isLastDay ? 'today' : 'by tomorrow'} and this payday counts toward your streak.`,
      route,
      lastWord: isLastDay ? 'Today is also the last day for your earlier moves.' : undefined,
    },
  ];
}

function billReminders({ due, others, route }: TodoOf<'bill'>, day: Day): Candidate[] {
  const dates = [due, ...others].map(({ dueOn }) => dueOn).filter((dueOn) => isAtHand(dueOn, day));
  return [...new Set(dates)].map((dueOn) => {
    const count = dates.filter((each) => each === dueOn).length;
    const title = `${count > 1 ? `${count} bills are` : 'A bill is'} due ${dueOn === day ? 'today' : 'tomorrow'}`;
    return {
      choice: 'billReminder',
      key: `bill/${dueOn}`,
      hour: 17,
      title,
      body: 'Mark it paid when it’s done.',
      route,
      lastWord: dueOn === day ? `${title}, too.` : undefined,
    };
  });
}

function candidatesFor(todo: Todo, day: Day): Candidate[] {
  switch (todo.kind) {
    case 'deposit':
      return [foundPayReminder(todo)];
    case 'payday':
      return todo.state === 'today' ? [paydayReminder(todo, day)] : [];
    case 'moves':
      return movesReminders(todo, day);
    case 'bill':
      return billReminders(todo, day);
    default:
      return [];
  }
}

/** What a day's ranked list is worth a reminder for, most urgent first. */
export const candidatesOn = ({ day, todos }: DayAhead): Candidate[] =>
  todos.flatMap((todo) => candidatesFor(todo, day));
