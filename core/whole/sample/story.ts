import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import type { Id } from '@/core/basics/ids';
import type { Day } from '@/core/basics/time/day';

/** How a feature adds to the sample account: real commands, on days counted back from today. */
export interface Story {
  today: Day;
  daysAgo(count: number): Day;
  /** The same id for the same name. */
  id(...name: (string | number)[]): Id;
  /** Commands run in day order, and within a day in the order they were told. */
  on<Name extends CommandName>(day: Day, name: Name, args: CommandArgs<Name>): void;
}
