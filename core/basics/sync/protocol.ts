import { z } from 'zod';
import type { Refusal } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import type { Change } from '@/core/basics/ledger/tables';
import type { Transaction } from '@/core/features/spending/records';

export const COMMANDS_PER_SYNC = 200;
/** Half of the server's limit for a body. */
export const BYTES_PER_SYNC = 500_000;
export const BYTES_PER_COMMAND = 50_000;
export const ROWS_PER_PULL = 20_000;
export const TRANSACTIONS_PER_OUTLINE = 200;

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

/** Enough for a new device to show true figures while the history is on its way. */
export interface Outline {
  /** Every live row, but of transactions only the newest whole days, up to `TRANSACTIONS_PER_OUTLINE`. */
  changes: Change[];
  /** The other live transactions, summed by bucket and day. */
  earlierSpending: Pick<Transaction, 'bucket' | 'date' | 'amountCents'>[];
}
