import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import { BYTES_PER_SYNC, COMMANDS_PER_SYNC } from '@/core/basics/sync/limits';
import { type Command, commandSchema } from '@/core/basics/sync/protocol';
import { compareText } from '@/core/basics/text/compareText';
import { FIRST_DAY } from '@/core/basics/time/day';
import { parseStored, type Storage } from './storage';

export const refusalSchema = z.object({ field: z.string().nullable(), message: z.string() });

const entrySchema = z.object({
  /** Counted, not timed: the device's clock can go backwards. */
  order: z.number(),
  command: commandSchema,
  /** Set once the server has refused it. It is then kept only to be shown. */
  refusal: refusalSchema.optional(),
  /** When it was probably made, if the device's clock was wrong. It waits until the user settles its date. */
  likelyAt: z.iso.datetime().optional(),
  isDateSettled: z.boolean().optional(),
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

export const inOrder = (entries: Iterable<OutboxEntry>): OutboxEntry[] =>
  [...entries].sort((a, b) => a.order - b.order || compareText(a.command.id, b.command.id));

export const bytesOf = (command: Command): number => new TextEncoder().encode(JSON.stringify(command)).length;

/** As many of the first commands as one request can carry. */
export function firstBatch(commands: Command[]): Command[] {
  let bytes = 0;
  return commands
    .slice(0, COMMANDS_PER_SYNC)
    .filter((command, index) => (bytes += bytesOf(command)) <= BYTES_PER_SYNC || index === 0);
}

export interface Outbox {
  load(): Promise<OutboxEntry[]>;
  save(entry: OutboxEntry): Promise<void>;
  remove(commandIds: Id[]): Promise<void>;
}

/** One key a command, so that no write, and no other tab, can damage another entry. */
export function createOutbox(storage: Storage, prefix: string): Outbox {
  return {
    load: async () =>
      (await storage.entries(prefix)).map(([key, text]) => {
        const [id, stored] = [key.slice(prefix.length), parseStored(text)];
        const entry = entrySchema.safeParse(stored).data;
        return entry?.command.id === id ? entry : damagedEntry(id, stored);
      }),
    save: (entry) => storage.set(prefix + entry.command.id, JSON.stringify(entry)),
    remove: (commandIds) => storage.remove(commandIds.map((id) => prefix + id)),
  };
}
