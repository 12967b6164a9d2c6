import { refuse, Refused } from '@/core/basics/commands/command';
import type { CommandArgs, CommandName } from '@/core/whole/commands/registry';
import { tryCommand } from '@/core/whole/commands/runCommand';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { changesOf } from '@/core/basics/sync/outline';
import {
  BYTES_PER_COMMAND,
  type Command,
  type Outline,
  type SyncResponse,
} from '@/core/basics/sync/protocol';
import { dayOf } from '@/core/basics/time/day';
import type { TabChannel } from '@/src/platform/tabChannel.types';
import { exchange, type Send } from './exchange';
import type { HeadStart } from './headStart';
import { outboxPrefix, rowsPrefix } from './keys';
import { bytesOf, createOutbox, firstBatch, inOrder, type OutboxEntry } from './outbox';
import { createReplica } from './replica';
import { createRowCache, type Span } from './rowCache';
import type { Storage } from './storage';
import { inTurn, shared } from './turns';

export interface EngineState {
  /** A new object after every change, over the same rows. */
  ledger: Ledger;
  /** False until the rows give true figures. */
  ready: boolean;
  /** False while they are only an outline, in which earlier spending is summed by day. */
  hasHistory: boolean;
  unsent: OutboxEntry[];
  refused: OutboxEntry[];
  /** What the user last did here, as against in another tab or on another device. */
  lastRun: Command | null;
}

export type OutboxNews = { saved: OutboxEntry } | { discarded: Id };

export interface EngineOptions {
  userId: Id;
  storage: Storage;
  send: Send;
  now(): Date;
  newId(): Id;
  onChange(state: EngineState): void;
  /** Reaches the other engines on the same storage. */
  tabs?: TabChannel<OutboxNews>;
  headStart?: HeadStart | null;
  /** What a new device shows while its history is on the way. */
  fetchOutline?(): Promise<Outline>;
}

export interface Engine {
  /** Resolves once the command is stored on the device, and throws `Refused` otherwise. */
  run<Name extends CommandName>(name: Name, args: CommandArgs<Name>): Promise<void>;
  /** Sends the outbox and pulls until nothing is left on either side. Calls made during a sync share the next. */
  sync(): Promise<void>;
  discardRefused(commandId: Id): Promise<void>;
  /** Stops all work and removes the cached rows. The outbox stays for this user's next sign-in. */
  close(): Promise<void>;
}

const notSaved = (): never =>
  refuse(null, "Not saved: this device's storage is full or blocked. Free some space and try again.");
const ignore = (): undefined => undefined;

export async function openEngine(options: EngineOptions): Promise<Engine> {
  const { userId, storage, now, newId, onChange, tabs, headStart } = options;
  const cache = headStart?.cache ?? createRowCache(storage, rowsPrefix(userId));
  const outbox = createOutbox(storage, outboxPrefix(userId));
  const onDevice = inTurn();
  const entries = new Map<Id, OutboxEntry>();
  let replica = createReplica(userId, headStart?.rows);
  let cursor = headStart?.cursor ?? null;
  /** The rows come from an earlier release. They serve until the next sync replaces them all. */
  let isOutdated = false;
  let isOutlined = false;
  let lastRun: Command | null = null;
  let lastOrder = 0;
  let isOutboxRead = false;
  /** After a write fails, the cache is given up until the next start, which leaves its room to the outbox. */
  let isCaching = true;
  let closed = false;

  const unsent = (): OutboxEntry[] => inOrder(entries.values()).filter(({ refusal }) => !refusal);
  const unsentCommands = (): Command[] => unsent().map(({ command }) => command);
  const refuseIfClosed = (): void => void (closed && refuse(null, 'Sign in to keep going.'));

  function keep(entry: OutboxEntry): void {
    entries.set(entry.command.id, entry);
    lastOrder = Math.max(lastOrder, entry.order);
  }

  function publish(): void {
    if (closed) return;
    const refused = inOrder([...entries.values()].filter(({ refusal }) => refusal));
    const hasHistory = cursor !== null;
    const ready = hasHistory || isOutlined;
    onChange({ ledger: { ...replica.ledger }, ready, hasHistory, unsent: unsent(), refused, lastRun });
  }

  function replay(confirmed: Span['changes'] = []): void {
    replica.rebase(confirmed, unsentCommands());
    publish();
  }

  async function readOutbox(): Promise<void> {
    (await outbox.load()).forEach(keep);
    isOutboxRead = true;
  }

  /** Storage that was blocked at the start may be back. Nothing may overtake the entries that wait in it. */
  async function needOutbox(): Promise<void> {
    if (!isOutboxRead) await readOutbox().then(() => replay(), notSaved);
  }

  /** Throws when rows that are out of date stay in storage. */
  async function store(span: Span, startsOver: boolean): Promise<void> {
    if (startsOver && isCaching) await cache.clear().catch(() => (isCaching = false));
    if (isCaching) await cache.append(span, newId()).catch(() => (isCaching = false));
    if (!isCaching) await cache.clear();
  }

  /** Rows are stored before the outbox is trimmed, so a crash or a failed write can only cause a harmless resend. */
  async function commit({ outcomes, ...span }: SyncResponse): Promise<void> {
    const isNews = isOutdated || span.cursor !== cursor || span.since !== cursor;
    if (closed || (!isNews && outcomes.length === 0)) return;
    const startsOver = isOutdated || (cursor !== null && span.since !== cursor);
    const answered = outcomes.flatMap(({ id, refusal }) => {
      const entry = entries.get(id);
      return entry ? { ...entry, refusal: refusal ?? undefined } : [];
    });
    const refused = answered.filter(({ refusal }) => refusal);
    const acceptedIds = answered.filter(({ refusal }) => !refusal).map(({ command }) => command.id);

    refused.forEach(keep);
    for (const id of acceptedIds) entries.delete(id);
    if (startsOver || isOutlined) replica = createReplica(userId);
    isOutlined = false;
    isOutdated = false;
    cursor = span.cursor;
    replay(span.changes);

    try {
      if (isNews || !isCaching) await store(span, startsOver);
      if (acceptedIds.length > 0) await outbox.remove(acceptedIds);
      for (const entry of refused) await outbox.save(entry);
    } catch {
      // They stay stored as unsent. The next start sends them again and gets the same outcomes.
    }
  }

  /** Not when entries wait: one of them may change an expense that an outline only sums. */
  const canOutline = (): boolean => cursor === null && !isOutlined && isOutboxRead && unsent().length === 0;

  async function showOutline(): Promise<void> {
    const outline = canOutline() && (await options.fetchOutline?.());
    await onDevice(async () => {
      if (!outline || !canOutline()) return;
      replica.rebase(changesOf(outline), []);
      isOutlined = true;
      publish();
    });
  }

  // Each tab keeps an entry until its own sync brings the rows, so the figure never dips in between.
  const stopListening = tabs?.listen((news) => {
    void onDevice(async () => {
      if ('discarded' in news) entries.delete(news.discarded);
      else if (!entries.has(news.saved.command.id)) keep(news.saved);
      replay();
    });
  });

  await onDevice(async () => {
    // The outbox is read first: an entry that another tab trims meanwhile is then in the rows.
    await readOutbox().catch(ignore);
    if (headStart) return replay();
    const cached = await cache.load().catch(() => void (isCaching = false));
    cursor = cached?.cursor ?? null;
    isOutdated = cached?.isOutdated ?? false;
    replay(cached?.changes);
  });

  const send: Send = async (request) => {
    refuseIfClosed();
    return options.send(request);
  };

  return {
    run: (name, args) =>
      onDevice(async () => {
        refuseIfClosed();
        await needOutbox();
        const moment = now();
        const command: Command = { id: newId(), name, args, at: moment.toISOString(), day: dayOf(moment) };
        const result = tryCommand(command, userId, replica.ledger, console.error);
        if (!result.ok) throw new Refused(result.refusal);
        if (bytesOf(command) > BYTES_PER_COMMAND) {
          refuse(null, `That’s too much to save at once. The limit is ${BYTES_PER_COMMAND / 1000} KB.`);
        }
        const entry = { order: lastOrder + 1, command };
        await outbox.save(entry).catch(notSaved);
        keep(entry);
        lastRun = command;
        tabs?.tell({ saved: entry });
        replica.overlay(result.changes);
        publish();
      }),

    sync: shared(async () => {
      await onDevice(needOutbox).catch(ignore);
      showOutline().catch(ignore);
      do {
        const since = isOutdated ? 0 : (cursor ?? 0);
        const answer = await exchange(send, { cursor: since, commands: firstBatch(unsentCommands()) });
        await onDevice(() => commit(answer));
      } while (unsent().length > 0);
    }),

    discardRefused: (commandId) =>
      onDevice(async () => {
        if (!entries.get(commandId)?.refusal) return;
        await outbox.remove([commandId]).catch(notSaved);
        entries.delete(commandId);
        tabs?.tell({ discarded: commandId });
        publish();
      }),

    close() {
      closed = true;
      stopListening?.();
      return onDevice(cache.clear).catch(ignore);
    },
  };
}
