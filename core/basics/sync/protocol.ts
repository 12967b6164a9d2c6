import { z } from 'zod';
import type { Refusal } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import type { Change } from '@/core/basics/ledger/tables';
import type { Instant } from '@/core/basics/time/day';
import { COMMANDS_PER_SYNC } from './limits';

export const commandSchema = z.object({
  id: idField,
  name: z.string().max(60),
  args: z.unknown(),
  at: z.iso.datetime({ precision: 3 }),
  /** The user's own "today" when they acted. */
  day: z.iso.date(),
});
export type Command = z.infer<typeof commandSchema>;

export const TOO_MANY_COMMANDS = `Send at most ${COMMANDS_PER_SYNC} commands at a time.`;

export const syncRequestSchema = z.object({
  /** The device's `ROW_FORMAT`. */
  format: z.int().min(1).default(1),
  /** The newest change this device holds; 0 when it holds none. */
  cursor: z.int().min(0),
  /** Asks for the commands that were accepted after this cursor. */
  ranAfter: z.int().min(0).optional(),
  commands: z.array(commandSchema).max(COMMANDS_PER_SYNC, TOO_MANY_COMMANDS),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export interface Outcome {
  id: Id;
  refusal: Refusal | null;
}

export interface SyncResponse {
  outcomes: Outcome[];
  /** The cursor that `changes` follow. It is 0, whatever was asked, when the device must start over. */
  since: number;
  changes: Change[];
  /** On the last page, the commands that `ranAfter` asked for, unless the request's own are all of them. */
  ran?: Command[];
  cursor: number;
  more: boolean;
  /** The cursor that the last page will reach, for showing progress. */
  newest: number;
  /** By the server's clock. */
  now: Instant;
}
