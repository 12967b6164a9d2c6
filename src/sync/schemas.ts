// What the engine checks as it reads it.
import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import { type Command, commandSchema } from '@/core/basics/sync/protocol';
import { FIRST_DAY } from '@/core/basics/time/day';
import { NO_LOSS } from './loss';
import { NOUNS } from './lostEntries';

const refusalSchema = z.object({ field: z.string().nullable(), message: z.string() });

const entrySchema = z.object({
  /** Counted, not timed: the device's clock can go backwards. */
  order: z.number(),
  command: commandSchema,
  /** Set once the server has refused it. It is then kept only to be shown. */
  refusal: refusalSchema.optional(),
  /** When it was probably made, if the device's clock was wrong. It waits until the user settles its date. */
  likelyAt: z.iso.datetime().optional(),
  /** The time on the other side of a step back of the clock, while either may be the true one. */
  otherAt: z.iso.datetime().optional(),
  isDateSettled: z.boolean().optional(),
  /** Ids that it names and a restored server lacks. It is not sent until one of them is back. */
  awaits: z.array(z.string()).optional(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

const readablePart = z.object({ command: z.object({ name: z.string(), args: z.looseObject({}) }) });

/** It is shown as refused, with whatever can still be read, so that nothing goes missing unseen. */
function damagedEntry(id: Id, stored: unknown): OutboxEntry {
  const { name, args } = readablePart.safeParse(stored).data?.command ?? { name: '', args: {} };
  const message = 'This change got damaged on this device. If it’s missing from your budget, enter it again.';
  return {
    order: 0,
    command: { id, name, args, day: FIRST_DAY, at: new Date(FIRST_DAY).toISOString() },
    refusal: { field: null, message },
  };
}

export function readEntry(id: Id, stored: unknown): OutboxEntry {
  const entry = entrySchema.safeParse(stored).data;
  return entry?.command.id === id ? entry : damagedEntry(id, stored);
}

const batchSchema = z.array(commandSchema);

export const readBatch = (stored: unknown): Command[] => batchSchema.safeParse(stored).data ?? [];

const lostEntrySchema = z.object({
  table: z.custom<TableName>((table) => String(table) in NOUNS),
  id: z.string(),
  title: z.string(),
  date: z.string().optional(),
  amountCents: z.number().optional(),
});
export type LostEntry = z.infer<typeof lostEntrySchema>;

/** What a restored backup lacked, and this device could not send again. */
const lossSchema = z.object({
  entries: z.array(lostEntrySchema),
  /** The backup is older than the sent log, so edits and deletions may be gone too. */
  isBeyondLog: z.boolean(),
});
export type Loss = z.infer<typeof lossSchema>;

export const readLoss = (stored: unknown): Loss => lossSchema.safeParse(stored).data ?? NO_LOSS;

const isChange = (change?: Partial<Change>): boolean =>
  typeof change?.table === 'string' && typeof change.row?.id === 'string';

export const responseSchema = z.object({
  outcomes: z.array(z.object({ id: z.string(), refusal: refusalSchema.nullable() })),
  since: z.int(),
  changes: z.custom<Change[]>((changes) => Array.isArray(changes) && changes.every(isChange)),
  ran: batchSchema.optional(),
  cursor: z.int(),
  more: z.boolean(),
  newest: z.int(),
  now: z.iso.datetime(),
});
