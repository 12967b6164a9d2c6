// With no server to ask, a clock that steps back was either ahead before the step or is behind after it. Entries on both
// sides note the other side's time as `otherAt`, until the server's time or the user says which side was true.
import { millisecondsInHour } from 'date-fns/constants';
import { hasBelievableDate } from '@/core/basics/sync/believableDate';
import type { Instant } from '@/core/basics/time/day';
import { isAutomatic } from '@/core/whole/commands/automatic';
import { type Clock, type Reading, TOLERATED_ERROR_MS } from './clock';
import type { OutboxEntry } from './outbox';
import { readStored, type Storage } from './storage';

/** Notes the device's time. Answers the latest that it has shown, if it has stepped back from that unexplained. */
export type StepWatch = (deviceMs: number) => Promise<Instant | undefined>;

export function watchSteps(storage: Storage, key: string, clock: Clock): StepWatch {
  let latestMs: number | undefined;
  return async (deviceMs) => {
    latestMs ??= Number(await readStored(storage, key)) || 0;
    const knownMs = clock.read(deviceMs)?.serverMs;
    if (!knownMs && clock.correction(deviceMs)) return undefined;
    const nextMs = knownMs ?? Math.max(latestMs, deviceMs);
    if (Math.abs(nextMs - latestMs) >= millisecondsInHour) {
      latestMs = nextMs;
      await storage.set(key, String(latestMs)).catch(() => undefined);
    }
    return !knownMs && latestMs > deviceMs + TOLERATED_ERROR_MS
      ? new Date(latestMs).toISOString()
      : undefined;
  };
}

/** The user is not asked about what they never entered, nor twice. */
export function withOtherTime(entry: OutboxEntry, otherAt: Instant | undefined): OutboxEntry {
  const isOpen = !entry.otherAt && !entry.likelyAt && !entry.isDateSettled && !isAutomatic(entry.command);
  return otherAt && isOpen ? { ...entry, otherAt } : entry;
}

/** For an entry from before a step back. */
export const withStepNoted = (entry: OutboxEntry, deviceMs: number): OutboxEntry =>
  Date.parse(entry.command.at) > deviceMs + TOLERATED_ERROR_MS
    ? withOtherTime(entry, new Date(deviceMs).toISOString())
    : entry;

/**
 * Judges entries in their order. Where both times could be true, the user is asked: first about those from before the step,
 * and only if those keep their dates about the ones after it.
 */
export function stepJudge({ serverMs }: Reading, isClockRight: boolean): (entry: OutboxEntry) => OutboxEntry {
  let isAsking = false;
  return (entry) => {
    const { otherAt, command } = entry;
    if (!otherAt || entry.isDateSettled) return entry;
    const couldBe = (at: Instant): boolean =>
      Date.parse(at) <= serverMs + millisecondsInHour &&
      hasBelievableDate({ ...command, at, day: at.slice(0, 10) }, serverMs);
    if (!isClockRight || !couldBe(otherAt)) return { ...entry, otherAt: undefined, likelyAt: undefined };
    if (!couldBe(command.at)) return { ...entry, otherAt: undefined, likelyAt: otherAt };
    const isBeforeStep = otherAt < command.at;
    isAsking ||= isBeforeStep;
    return entry.likelyAt || (isAsking && !isBeforeStep) ? entry : { ...entry, likelyAt: otherAt };
  };
}
