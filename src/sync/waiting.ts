import { refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Command } from '@/core/basics/sync/protocol';
import type { TabNews } from './engineTypes';
import { firstBatch, inOrder, type Outbox, type OutboxEntry } from './outbox';

export const notSaved = (): never =>
  refuse(null, "Not saved: this device's storage is full or blocked. Free some space and try again.");

/** The outbox as one tab has it in memory. */
export interface Waiting {
  entries: Map<Id, OutboxEntry>;
  /** False while storage is blocked. Nothing may overtake the entries that wait in it. */
  isRead(): boolean;
  read(): Promise<void>;
  unsent(): OutboxEntry[];
  refused(): OutboxEntry[];
  /** Those that wait for a row to come back after a restore. */
  awaiting(): OutboxEntry[];
  /** In memory only. */
  keep(entry: OutboxEntry): void;
  /** A new last entry, not yet stored. */
  next(command: Command, likelyAt?: string): OutboxEntry;
  /** Stores a new or changed entry, and tells the other tabs. */
  save(entry: OutboxEntry): Promise<void>;
  /** The same, or in memory only if storage fails. */
  hold(entry: OutboxEntry): Promise<void>;
  /** Stores each unsent entry that `change` answers anew. Answers whether there were any. */
  revise(change: (entry: OutboxEntry) => OutboxEntry): Promise<boolean>;
  /** What can be sent now: it ends before the first entry whose date is in doubt. */
  nextBatch(): Command[];
}

export function createWaiting(outbox: Outbox, tell: (news: TabNews) => void): Waiting {
  const entries = new Map<Id, OutboxEntry>();
  let lastOrder = 0;
  let isRead = false;

  const unsent = (): OutboxEntry[] =>
    inOrder(entries.values()).filter(({ refusal, awaits }) => !refusal && !awaits);

  function keep(entry: OutboxEntry): void {
    entries.set(entry.command.id, entry);
    lastOrder = Math.max(lastOrder, entry.order);
  }

  async function save(entry: OutboxEntry): Promise<void> {
    await outbox.save(entry).catch(notSaved);
    keep(entry);
    tell({ saved: entry });
  }

  const hold = (entry: OutboxEntry): Promise<void> => save(entry).catch(() => keep(entry));

  return {
    entries,
    hold,
    unsent,
    keep,
    save,
    isRead: () => isRead,
    async read() {
      (await outbox.load()).forEach(keep);
      isRead = true;
    },
    refused: () => inOrder([...entries.values()].filter(({ refusal }) => refusal)),
    awaiting: () => inOrder([...entries.values()].filter(({ awaits }) => awaits)),
    next: (command, likelyAt) => ({ order: lastOrder + 1, command, ...(likelyAt && { likelyAt }) }),

    async revise(change) {
      let hasChanged = false;
      for (const entry of unsent()) {
        const revised = change(entry);
        if (revised === entry) continue;
        hasChanged = true;
        await hold(revised);
      }
      return hasChanged;
    },

    nextBatch() {
      const all = unsent();
      const doubted = all.findIndex(({ likelyAt }) => likelyAt);
      return firstBatch(all.slice(0, doubted < 0 ? undefined : doubted).map(({ command }) => command));
    },
  };
}
