import type { Id } from '@/core/basics/ids';
import { BYTES_PER_SYNC, COMMANDS_PER_SYNC } from '@/core/basics/sync/limits';
import type { Command } from '@/core/basics/sync/protocol';
import { compareText } from '@/core/basics/text/compareText';
import type { OutboxEntry } from './schemas';
import { parseStored, type Storage } from './storage';

export type { OutboxEntry };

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
export function createOutbox(
  storage: Storage,
  prefix: string,
  readEntry: (id: Id, stored: unknown) => Promise<OutboxEntry>,
): Outbox {
  return {
    load: async () =>
      Promise.all(
        (await storage.entries(prefix)).map(([key, text]) =>
          readEntry(key.slice(prefix.length), parseStored(text)),
        ),
      ),
    save: (entry) => storage.set(prefix + entry.command.id, JSON.stringify(entry)),
    remove: (commandIds) => storage.remove(commandIds.map((id) => prefix + id)),
  };
}
