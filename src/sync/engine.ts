import { refuse, Refused } from '@/core/basics/commands/command';
import { TOO_MANY_BYTES } from '@/core/basics/commands/refuseOversized';
import { BYTES_PER_COMMAND } from '@/core/basics/sync/limits';
import type { Block } from '@/core/basics/ledger/blocks';
import type { Command, SyncResponse } from '@/core/basics/sync/protocol';
import { inTurn, shared } from '@/core/basics/sync/turns';
import { dayHere } from '@/src/platform/localTime';
import { createClock } from './clock';
import type { StepWatch } from './clockSteps';
import type { Engine, EngineOptions, LaterParts } from './engineTypes';
import type { Ask } from './exchange';
import { deviceTimeKey, lossKey, outboxPrefix, rowsPrefix, sentPrefix, serverTimeKey } from './keys';
import { NO_LOSS, stillLost, withLoss } from './loss';
import { bytesOf, createOutbox } from './outbox';
import { createReplica, type Replica } from './replica';
import { createRowCache, type Span } from './rowCache';
import type { SentAgain } from './sendAgain';
import { createSentLog } from './sentLog';
import { readStored } from './storage';
import { createWaiting, notSaved } from './waiting';

const ignore = (): undefined => undefined;

export async function openEngine(options: EngineOptions): Promise<Engine> {
  const { userId, storage, now, newId, onChange, tabs } = options;
  /** Loaded by the time there is an entry or a sync. */
  let parts: LaterParts;
  const needParts = async (): Promise<LaterParts> => (parts ??= await options.loadParts());
  const replicaOf = (stored?: Block[]): Replica =>
    createReplica((command, rows) => parts.tryCommand(command, userId, rows), stored);
  const cache = createRowCache(storage, rowsPrefix(userId));
  const outbox = createOutbox(storage, outboxPrefix(userId), async (id, stored) =>
    (await needParts()).readEntry(id, stored),
  );
  const waiting = createWaiting(outbox, (news) => tabs?.tell(news));
  const sentLog = createSentLog(storage, sentPrefix(userId), (stored) => parts.readBatch(stored));
  const clock = createClock(storage, serverTimeKey(userId));
  let watch: StepWatch | undefined;
  const steppedBackFrom: StepWatch = (ms) =>
    (watch ??= parts.watchSteps(storage, deviceTimeKey(userId), clock))(ms);
  const onDevice = inTurn();
  let replica = replicaOf();
  let cursor: number | null = null;
  /** The newest cursor that another tab has stored. */
  let reachedElsewhere = 0;
  /** The rows come from an earlier release. They serve until the next sync replaces them all. */
  let isOutdated = false;
  /** After a write fails, the cache is given up until the next start, which leaves its room to the outbox. */
  let isCaching = true;
  let progress = 0;
  let lastRun: Command | null = null;
  let loss = NO_LOSS;
  let wasClockWrong = false;
  let closed = false;

  const refuseIfClosed = (): void => void (closed && refuse(null, 'Sign in to keep going.'));
  const correction = (): number | undefined => clock.correction(now().getTime());

  function publish(): void {
    if (closed) return;
    const trueMs = correction();
    onChange({
      ledger: { ...replica.ledger },
      ready: cursor !== null,
      progress,
      unsent: waiting.unsent(),
      refused: waiting.refused(),
      lastRun,
      trueDay: trueMs ? dayHere(new Date(trueMs)) : null,
      loss: stillLost(loss, replica.ledger),
    });
  }

  /** Once the clock is right again, entries whose dates are in doubt count on their likely days. */
  function replay(confirmed: Span['changes'] = []): void {
    wasClockWrong = correction() !== undefined;
    const unsent = waiting.unsent().map((entry) => (wasClockWrong ? entry : parts.redated(entry)).command);
    replica.rebase(confirmed, unsent);
    publish();
  }

  async function prepare(): Promise<void> {
    await needParts();
    // Storage that was blocked at the start may be back.
    if (!waiting.isRead()) await waiting.read().then(() => replay(), notSaved);
  }

  /** Throws when rows that are out of date stay in storage. */
  async function store(span: Span, replaced?: string[]): Promise<void> {
    tabs?.tell({ reached: span.cursor });
    if (replaced && isCaching) await cache.clear(replaced).catch(() => (isCaching = false));
    if (isCaching) await cache.append(span, newId()).catch(() => (isCaching = false));
    if (!isCaching) await cache.clear();
  }

  /** Rows are stored before the outbox is trimmed, so a crash or a failed write can only cause a harmless resend. */
  async function commit(answer: SyncResponse, replaced?: string[]): Promise<void> {
    const isNews = replaced || answer.cursor !== cursor;
    if (closed || (!isNews && answer.outcomes.length === 0)) return;
    const answered = answer.outcomes.flatMap(({ id, refusal }) => {
      const entry = waiting.entries.get(id);
      return entry ? { ...entry, refusal: refusal ?? undefined } : [];
    });
    const refused = answered.filter(({ refusal }) => refusal);
    const accepted = answered.filter(({ refusal }) => !refusal).map(({ command }) => command);

    refused.forEach(waiting.keep);
    for (const { id } of accepted) waiting.entries.delete(id);
    cursor = answer.cursor;
    replay(answer.changes);

    try {
      await sentLog.add(answer, accepted).catch(ignore);
      if (isNews || !isCaching) await store(answer, replaced);
      if (accepted.length > 0) await outbox.remove(accepted.map(({ id }) => id));
      for (const entry of refused) await outbox.save(entry);
    } catch {
      // They stay stored as unsent. The next start sends them again and gets the same outcomes.
    }
  }

  /** Replaces every row, and notes what that loses. */
  async function replaceRows(
    { answer, isBeyondLog, returned }: SentAgain,
    replaced: string[],
  ): Promise<void> {
    if (closed) return;
    for (const entry of returned) await waiting.hold(entry);
    for (const entry of parts.awaitingRows(waiting.unsent(), answer, userId)) await waiting.hold(entry);
    const lost = parts.lostEntries(replica, answer.changes);
    if (isBeyondLog || lost.length > 0) {
      loss = withLoss(loss, { entries: lost, isBeyondLog });
      await storage.set(lossKey(userId), JSON.stringify(loss)).catch(ignore);
    }
    [replica, isOutdated, reachedElsewhere] = [replicaOf(), false, 0];
    await commit({ ...answer, outcomes: [] }, replaced);
  }

  const ask: Ask = async (...request) => {
    refuseIfClosed();
    const askedMs = now().getTime();
    const page = await parts.askServer(options.send, ...request);
    refuseIfClosed();
    await clock.hear({ serverMs: Date.parse(page.now), deviceMs: now().getTime() }, askedMs);
    if (cursor === null && page.more) {
      progress = page.cursor / page.newest;
      publish();
    }
    return page;
  };

  /** Nothing is stored until the sent log has gone again, so a start-over that is cut short is repeated. */
  async function startOver(): Promise<void> {
    // Pages that another tab stores from here on may be newer than this answer, so they stay.
    const replaced = await cache.keys().catch(() => ((isCaching = false), []));
    const everything = await parts.exchange(ask, 0, []);
    const sent = await sentLog.load(Date.parse(everything.now)).catch(() => ({ older: [], recent: [] }));
    const sentAgain = await parts.sendAgain(ask, everything, sent, userId);
    await onDevice(() => replaceRows(sentAgain, replaced));
  }

  /** Nothing is sent until the server's time is known. */
  async function checkedBatch(): Promise<Command[]> {
    if (closed) return [];
    const deviceMs = now().getTime();
    const reading = clock.read(deviceMs);
    const isClockWrong = correction() !== undefined;
    if (await steppedBackFrom(deviceMs))
      await waiting.revise((entry) => parts.withStepNoted(entry, deviceMs));
    const hasReleased = await parts.releaseAwaiting(waiting, replica);
    const hasChanged = reading && (await waiting.revise(parts.dateReviewer(reading, !isClockWrong)));
    if (hasReleased || hasChanged || isClockWrong !== wasClockWrong) replay();
    return reading ? waiting.nextBatch() : [];
  }

  async function syncOnce(commands: Command[]): Promise<void> {
    if (cursor === null || isOutdated) return startOver();
    // This tab's cursor can be in a backup that lacks what another tab has stored.
    if (reachedElsewhere > cursor && (await ask(reachedElsewhere, [])).since === 0) return startOver();
    const answer = await parts.exchange(ask, cursor, commands);
    await (answer.since === cursor ? onDevice(() => commit(answer)) : startOver());
  }

  // Each tab keeps an entry until its own sync brings the rows, so the figure never dips in between.
  const stopListening = tabs?.listen((news) => {
    if ('reached' in news) return void (reachedElsewhere = Math.max(reachedElsewhere, news.reached));
    void onDevice(async () => {
      await needParts();
      if ('discarded' in news) waiting.entries.delete(news.discarded);
      else if (!waiting.entries.get(news.saved.command.id)?.refusal) waiting.keep(news.saved);
      replay();
    });
  });

  await onDevice(async () => {
    // The outbox is asked for first: an entry that another tab trims meanwhile is then in the rows.
    const [, cached, storedLoss] = await Promise.all([
      waiting.read().catch(ignore),
      cache.load().catch(() => void (isCaching = false)),
      readStored(storage, lossKey(userId)),
      clock.load(),
    ]);
    cursor = cached?.cursor ?? null;
    isOutdated = cached?.isOutdated ?? false;
    if (storedLoss) loss = (await needParts()).readLoss(storedLoss);
    replica = replicaOf(cached?.blocks);
    replay();
  });

  return {
    run: (name, args) =>
      onDevice(async () => {
        refuseIfClosed();
        await prepare();
        const moment = now();
        const [at, day] = [moment.toISOString(), dayHere(moment)];
        const command = {
          id: newId(),
          name,
          args: parts.completeArgs(name, args, replica.ledger, day),
          at,
          day,
        };
        const result = parts.tryCommand(command, userId, replica.ledger, console.error);
        if (!result.ok) throw new Refused(result.refusal);
        if (bytesOf(command) > BYTES_PER_COMMAND) refuse(null, TOO_MANY_BYTES);
        const trueMs = correction();
        const entry = waiting.next(command, trueMs ? new Date(trueMs).toISOString() : undefined);
        await waiting.save(parts.withOtherTime(entry, await steppedBackFrom(moment.getTime())));
        lastRun = command;
        replica.overlay(result.changes);
        publish();
      }),

    sync: shared(async () => {
      await onDevice(prepare).catch(ignore);
      let batch = await onDevice(checkedBatch);
      do {
        await syncOnce(batch);
        batch = await onDevice(checkedBatch);
      } while (waiting.nextBatch().length > 0);
    }),

    discardRefused: (commandId) =>
      onDevice(async () => {
        if (!waiting.entries.get(commandId)?.refusal) return;
        await outbox.remove([commandId]).catch(notSaved);
        waiting.entries.delete(commandId);
        tabs?.tell({ discarded: commandId });
        publish();
      }),

    settleDates: (choice) =>
      onDevice(async () => {
        const { withDatesSettled } = await needParts();
        try {
          for (const entry of withDatesSettled(waiting.unsent(), choice, replica)) await waiting.save(entry);
        } finally {
          replay();
        }
      }),

    dismissLoss: () =>
      onDevice(async () => {
        await storage.remove([lossKey(userId)]).catch(ignore);
        loss = NO_LOSS;
        publish();
      }),

    close(how) {
      closed = true;
      stopListening?.();
      const notes = [lossKey(userId), serverTimeKey(userId), deviceTimeKey(userId)];
      return onDevice(
        async () =>
          void (await Promise.allSettled([
            cache.clear(),
            how?.keepsSentLog || sentLog.clear(),
            storage.remove(notes),
          ])),
      );
    },
  };
}
