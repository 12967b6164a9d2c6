import { z } from 'zod';
import type { Refusal } from '@/core/commands/command';
import { idField } from '@/core/commands/fields';
import type { Id } from '@/core/ids';
import type { Change } from '@/core/ledger/tables';

export const COMMANDS_PER_SYNC = 200;
/** Half of the server's limit for a body. */
export const BYTES_PER_SYNC = 500_000;
export const BYTES_PER_COMMAND = 50_000;
export const ROWS_PER_PULL = 20_000;

/** Raise it when the rows that devices have cached no longer fit the records. They are then pulled again. */
export const ROW_FORMAT = 1;

export const commandSchema = z.object({
  id: idField,
  name: z.string().max(60),
  args: z.unknown(),
  at: z.iso.datetime({ precision: 3 }),
  /** The user's own "today" when they acted. */
  day: z.iso.date(),
});
export type Command = z.infer<typeof commandSchema>;

export const syncRequestSchema = z.object({
  /** The newest change this device holds; 0 when it holds none. */
  cursor: z.int().min(0),
  commands: z
    .array(commandSchema)
    .max(COMMANDS_PER_SYNC, `Send at most ${COMMANDS_PER_SYNC} commands at a time.`),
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
  cursor: number;
  more: boolean;
}
