import { z } from 'zod';
import { commandSchema } from '@/core/sync/protocol';
import { compareText } from '@/core/time/day';
import { parseStored, type Storage } from './storage';

const entrySchema = z.object({
  /** Counted, not timed: the device's clock can go backwards. */
  order: z.number(),
  command: commandSchema,
  /** Set once the server has refused it. It is then kept only to be shown. */
  refusal: z.object({ field: z.string().nullable(), message: z.string() }).optional(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

export interface Outbox {
  load(): Promise<OutboxEntry[]>;
  save(entry: OutboxEntry): Promise<void>;
  remove(commandId: string): Promise<void>;
}

/** One key a command, so that no write can damage another entry. */
export function createOutbox(storage: Storage, prefix: string): Outbox {
  return {
    load: async () =>
      (await storage.entries(prefix))
        .flatMap(([, text]) => entrySchema.safeParse(parseStored(text)).data ?? [])
        .sort((a, b) => a.order - b.order || compareText(a.command.id, b.command.id)),
    save: (entry) => storage.set(prefix + entry.command.id, JSON.stringify(entry)),
    remove: (commandId) => storage.remove([prefix + commandId]),
  };
}
