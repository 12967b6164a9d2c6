import { refuse, Refused } from '@/core/commands/command';
import type { CommandArgs, CommandName } from '@/core/commands/registry';
import { runCommand } from '@/core/commands/runCommand';
import type { Id } from '@/core/ids';
import type { Ledger } from '@/core/ledger/ledger';
import type { Change } from '@/core/ledger/tables';
import {
  type Command,
  COMMANDS_PER_SYNC,
  type Outcome,
  type SyncRequest,
  type SyncResponse,
} from '@/core/sync/protocol';
import { dayOf } from '@/core/time/day';
import { createOutbox, type OutboxEntry } from './outbox';
import { createReplica } from './replica';
import { createRowCache } from './rowCache';
import type { Storage } from './storage';

export interface EngineState {
  /** A new object after every change, over the same rows. */
  ledger: Ledger;
  /** False until this device has the user's history. */
  ready: boolean;
  unsent: OutboxEntry[];
  refused: OutboxEntry[];
}

export interface EngineOptions {
  userId: Id;
  storage: Storage;
  send(request: SyncRequest): Promise<SyncResponse>;
  now(): Date;
  newId(): Id;
  onChange(state: EngineState): void;
}

export interface Engine {
  /** Resolves once the command is stored on the device, and throws `Refused` otherwise. */
  run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void>;
  /** Sends the outbox and pulls until nothing is left on either side. */
  sync(): Promise<void>;
  discardRefused(commandId: Id): Promise<void>;
  /** Stops all work and removes the cached rows. The outbox stays for this user's next sign-in. */
  close(): Promise<void>;
}

export const userPrefix = (userId: Id): string => `user/${userId}/`;

/** Runs each piece of work after the one before it has settled. */
function inTurn(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

export async function openEngine({
  userId,
  storage,
  send,
  now,
  newId,
  onChange,
}: EngineOptions): Promise<Engine> {
  const cache = createRowCache(storage, `${userPrefix(userId)}rows/`, newId);
  const outbox = createOutbox(storage, `${userPrefix(userId)}outbox/`);
  const [onDevice, onNetwork] = [inTurn(), inTurn()];

  const [cached, storedEntries] = await Promise.all([cache.load(), outbox.load()]);
  let entries = storedEntries;
  let cursor = cached?.cursor ?? null;
  let replica = createReplica(userId);
  let closed = false;

  const unsent = (): OutboxEntry[] => entries.filter(({ refusal }) => !refusal);
  const unsentCommands = (): Command[] => unsent().map(({ command }) => command);

  function publish(): void {
    const refused = entries.filter(({ refusal }) => refusal);
    if (!closed)
      onChange({ ledger: { ...replica.ledger }, ready: cursor !== null, unsent: unsent(), refused });
  }

  /** Pages are gathered before any is shown, as half a history would give a wrong figure. */
  async function exchange(): Promise<void> {
    const commands = unsentCommands().slice(0, COMMANDS_PER_SYNC);
    let page = await send({ cursor: cursor ?? 0, commands });
    let { since, changes } = page;
    const { outcomes } = page;
    while (page.more) {
      page = await send({ cursor: page.cursor, commands: [] });
      changes = page.since === 0 ? page.changes : changes.concat(page.changes);
      since = Math.min(since, page.since);
    }
    await onDevice(() => commit(since !== cursor, changes, page.cursor, outcomes));
  }

  /** Rows and cursor are stored before the outbox is trimmed, so a crash can only cause a harmless resend. */
  async function commit(
    startsOver: boolean,
    changes: Change[],
    newCursor: number,
    outcomes: Outcome[],
  ): Promise<void> {
    if (closed || (!startsOver && newCursor === cursor && outcomes.length === 0)) return;
    if (startsOver) await cache.clear();
    await cache.append(changes, newCursor);
    cursor = newCursor;
    if (startsOver) replica = createReplica(userId);
    try {
      for (const { command } of unsent()) await settle(outcomes.find(({ id }) => id === command.id));
    } finally {
      replica.rebase(changes, unsentCommands());
      publish();
    }
  }

  async function settle(outcome: Outcome | undefined): Promise<void> {
    const entry = entries.find(({ command }) => command.id === outcome?.id);
    if (!entry || !outcome) return;
    const kept = outcome.refusal ? [{ ...entry, refusal: outcome.refusal }] : [];
    await (kept[0] ? outbox.save(kept[0]) : outbox.remove(outcome.id));
    entries = entries.flatMap((other) => (other === entry ? kept : other));
  }

  replica.rebase(cached?.changes ?? [], unsentCommands());
  publish();

  return {
    run: (name, args) =>
      onDevice(async () => {
        const moment = now();
        const command: Command = { id: newId(), name, args, at: moment.toISOString(), day: dayOf(moment) };
        const result = runCommand(command, userId, replica.ledger);
        if (!result.ok) throw new Refused(result.refusal);
        const entry = { order: (entries.at(-1)?.order ?? 0) + 1, command };
        await outbox
          .save(entry)
          .catch(() =>
            refuse(
              null,
              "Not saved: this device's storage is full or blocked. Free some space and try again.",
            ),
          );
        entries = [...entries, entry];
        replica.overlay(result.changes);
        publish();
      }),

    sync: () =>
      onNetwork(async () => {
        while (!closed) {
          await exchange();
          if (unsent().length === 0) return;
        }
      }),

    discardRefused: (commandId) =>
      onDevice(async () => {
        await settle({ id: commandId, refusal: null });
        publish();
      }),

    close() {
      closed = true;
      return onDevice(cache.clear);
    },
  };
}
