import { millisecondsInDay } from 'date-fns/constants';
import { SENT_LOG_DAYS } from '@/core/basics/sync/limits';
import type { Command, SyncResponse } from '@/core/basics/sync/protocol';
import { parseStored, removeAll, type Storage } from './storage';

/** Oldest first. */
export interface Sent {
  /** The last batch from before those days is kept too: a server that has it has all that came before it. */
  older: Command[];
  recent: Command[];
}

export interface SentLog {
  load(serverMs: number): Promise<Sent>;
  /** Notes the commands that an answer says were run, and the device's own that it accepted. */
  add(answer: Pick<SyncResponse, 'now' | 'cursor' | 'ran'>, accepted: Command[]): Promise<void>;
  clear(): Promise<void>;
}

/** Each in its first place. */
const eachOnce = (commands: Command[]): Command[] => [
  ...new Map(commands.map((each) => [each.id, each])).values(),
];

/** The commands that the server accepted lately from any of the user's devices, kept in case it is restored from a backup that lacks them. */
export function createSentLog(
  storage: Storage,
  prefix: string,
  readBatch: (stored: unknown) => Command[],
): SentLog {
  let prunedMs = -Infinity;

  async function sorted(serverMs: number): Promise<Record<'old' | 'recent', [string, string][]>> {
    const oldest = prefix + new Date(serverMs - SENT_LOG_DAYS * millisecondsInDay).toISOString();
    const entries = (await storage.entries(prefix)).sort(([a], [b]) => (a < b ? -1 : 1));
    return { old: entries.filter(([key]) => key < oldest), recent: entries.filter(([key]) => key >= oldest) };
  }

  const commandsIn = (entries: [string, string][]): Command[] =>
    eachOnce(entries.flatMap(([, text]) => readBatch(parseStored(text))));

  return {
    async load(serverMs) {
      const { old, recent } = await sorted(serverMs);
      return { older: commandsIn(old), recent: commandsIn(recent) };
    },

    async add({ now, cursor, ran = [] }, accepted) {
      const commands = eachOnce([...ran, ...accepted]);
      if (commands.length === 0) return;
      const key = `${prefix}${now}/${String(cursor).padStart(16, '0')}/${commands[0]!.id}`;
      await storage.set(key, JSON.stringify(commands));
      const serverMs = Date.parse(now);
      if (serverMs - prunedMs < millisecondsInDay) return;
      prunedMs = serverMs;
      const { old } = await sorted(serverMs);
      await storage.remove(old.slice(0, -1).map(([key]) => key));
    },

    clear: () => removeAll(storage, prefix),
  };
}
