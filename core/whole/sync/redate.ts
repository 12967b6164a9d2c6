import { daysInYear } from 'date-fns/constants';
import type { Command } from '@/core/basics/sync/protocol';
import { addDays, type Day, daysBetween, type Instant } from '@/core/basics/time/day';
import { enteredInput } from '@/core/whole/commands/enteredInput';

/** A command made under a wrong clock, as it would have been made at the true time. It keeps its id. */
export function redate(command: Command, at: Instant, day: Day): Command {
  const shift = daysBetween(command.day, day);
  const distance = (from: Day, to: Day): number => Math.abs(daysBetween(from, to));

  // When something happened is chosen from "today". A due date is chosen from the calendar, unless its year is wrong.
  const cameFromClock = (name: string, chosen: Day): boolean =>
    (name === 'date' || chosen === command.day || Math.abs(shift) > daysInYear) &&
    distance(chosen, command.day) <= distance(chosen, day);

  const moved = enteredInput(command).flatMap(({ name, kind, value }) =>
    kind === 'day' && cameFromClock(name, value) ? [[name, addDays(value, shift)]] : [],
  );
  return { ...command, at, day, args: { ...(command.args as object), ...Object.fromEntries(moved) } };
}
