import { derive } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { type Streak, streakOf } from '@/core/features/game/streak';
import { type SafeToSpend, safeToSpend } from '@/core/features/period/safeToSpend';
import { type Todo, todosOf } from './todos';

/** Enough to see out a paycheck's moves, and at most a long month and a late payday. */
const FEWEST_DAYS = 7;
const MOST_DAYS = 40;

/** What Home will show on a day, if nothing is logged before then. */
export interface DayAhead {
  day: Day;
  safe: SafeToSpend;
  streak: Streak;
  /** Most urgent first, without those that are done. */
  todos: Todo[];
}

/** From today to the day after payday. Widgets and reminders both speak from this. */
export const daysAhead = derive((ledger, today: Day): DayAhead[] => {
  const pastPayday = (safeToSpend(ledger, today).daysToPayday ?? 0) + 1;
  const last = Math.min(MOST_DAYS, Math.max(FEWEST_DAYS, pastPayday));
  // The streak reads all history, and changes only when the deadline that it waits for has passed.
  const streaks = new Map<Day | undefined, Streak>();

  function homeOn(day: Day): DayAhead {
    const todos = todosOf(ledger, day).filter(({ urgency }) => urgency !== 'done');
    const deadline = todos.find((todo) => todo.kind === 'moves')?.streakDueOn;
    if (!streaks.has(deadline)) streaks.set(deadline, streakOf(ledger, day));
    return { day, safe: safeToSpend(ledger, day), streak: streaks.get(deadline)!, todos };
  }

  return Array.from({ length: last + 1 }, (_, days) => homeOn(addDays(today, days)));
});
