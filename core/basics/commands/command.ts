import type { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import type { RowSource, TableName, Tables } from '@/core/basics/ledger/tables';
import type { Day, Instant } from '@/core/basics/time/day';

/** Who acted, and when by their own clock and calendar. */
export interface Occasion {
  userId: Id;
  at: Instant;
  today: Day;
}

/** What a command reads and writes. Reads see the command's own writes. */
export interface CommandContext extends Occasion, RowSource {
  get<Table extends TableName>(table: Table, id: Id): Tables[Table] | undefined;
  /** Like `get`, but refuses the command when the row is gone. */
  need<Table extends TableName>(table: Table, id: Id, noun: string): Tables[Table];
  /** Writes nothing, and answers false, when the id was ever used. */
  insert<Table extends TableName>(table: Table, row: Tables[Table]): boolean;
  /** Creates, replaces or revives. */
  put<Table extends TableName>(table: Table, row: Tables[Table]): void;
  /** Changes the fields that are not undefined, if the row is live. */
  update<Table extends TableName>(table: Table, id: Id, fields: Partial<Tables[Table]>): void;
  remove(table: TableName, id: Id): void;
  restore(table: TableName, id: Id): void;
}

export interface Refusal {
  /** The argument at fault, or null when it is the command as a whole. */
  field: string | null;
  message: string;
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export function refuse(field: string | null, message: string): never {
  throw new Refused({ field, message });
}

export interface CommandDefinition<Schema extends z.ZodType = z.ZodType> {
  /** Names the change in the list of unsent entries. */
  title: string;
  schema: Schema;
  run(args: z.output<Schema>, context: CommandContext): void;
}

/** `run` must be pure: the phone replays it, and the server repeats it until its look-ups are loaded. */
export function command<Schema extends z.ZodType>(
  title: string,
  schema: Schema,
  run: (args: z.output<Schema>, context: CommandContext) => void,
): CommandDefinition<Schema> {
  return { title, schema, run };
}
