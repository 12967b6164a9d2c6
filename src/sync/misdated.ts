import { millisecondsInHour } from 'date-fns/constants';
import { hasBelievableDate } from '@/core/basics/sync/believableDate';
import { isAutomatic } from '@/core/whole/commands/automatic';
import { completeArgs } from '@/core/whole/commands/completeArgs';
import type { CommandName } from '@/core/whole/commands/registry';
import { redate } from '@/core/whole/sync/redate';
import { dayHere } from '@/src/platform/localTime';
import { type Reading, TOLERATED_ERROR_MS } from './clock';
import { stepJudge } from './clockSteps';
import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';

/** When an entry was probably made, if its own time cannot be trusted. */
function likelyMs({ command, likelyAt }: OutboxEntry, { serverMs, deviceMs }: Reading): number | undefined {
  const madeMs = Date.parse(command.at);
  const errorMs = deviceMs - serverMs;
  const isAfter = (ms: number): boolean => madeMs > ms + millisecondsInHour;
  const guessed = likelyAt ? Date.parse(likelyAt) : undefined;

  /** The clock may have been out by another amount then, and this would give a date that cannot be true. */
  function lessError(): number {
    const at = new Date(Math.max(madeMs - errorMs, guessed ?? 0)).toISOString();
    return hasBelievableDate({ ...command, at, day: at.slice(0, 10) }, serverMs) ? Date.parse(at) : serverMs;
  }

  if (errorMs > TOLERATED_ERROR_MS && isAfter(serverMs)) return lessError();
  // One that is later than a clock that is behind was made before the clock went wrong.
  if (errorMs < -TOLERATED_ERROR_MS && madeMs <= deviceMs) return lessError();
  // The clock has been corrected since.
  const isImpossible = !hasBelievableDate(command, serverMs) || isAfter(Math.max(serverMs, deviceMs));
  return guessed ?? (isImpossible ? serverMs : undefined);
}

/** Sets or clears `likelyAt`, by what the server's clock says. Answers the same entry when nothing changes. */
export function withDateChecked(entry: OutboxEntry, reading: Reading): OutboxEntry {
  if (entry.isDateSettled) return entry;
  const likely = new Date(Math.min(likelyMs(entry, reading) ?? NaN, reading.serverMs));
  const isMisdated = !Number.isNaN(likely.getTime()) && dayHere(likely) !== entry.command.day;
  if (!isMisdated) return entry.likelyAt ? { ...entry, likelyAt: undefined } : entry;
  const isSame = entry.likelyAt && dayHere(new Date(entry.likelyAt)) === dayHere(likely);
  return isSame ? entry : { ...entry, likelyAt: likely.toISOString() };
}

export function redated({ likelyAt, ...entry }: OutboxEntry): OutboxEntry {
  if (!likelyAt) return entry;
  return {
    ...entry,
    command: redate(entry.command, likelyAt, dayHere(new Date(likelyAt))),
    isDateSettled: true,
  };
}

/** Checks entries in their order. The user is not asked about what they never entered. */
export function dateReviewer(reading: Reading, isClockRight: boolean): (entry: OutboxEntry) => OutboxEntry {
  const withStepJudged = stepJudge(reading, isClockRight);
  return (entry) => {
    const checked = withDateChecked(withStepJudged(entry), reading);
    return checked.likelyAt && isClockRight && isAutomatic(entry.command) ? redated(checked) : checked;
  };
}

/** An earlier date can be true: the entry may be older than the clock's mistake. */
export const mayKeepDate = ({ command, likelyAt, otherAt }: OutboxEntry): boolean =>
  otherAt !== undefined || (command.at < likelyAt! && hasBelievableDate(command, Date.parse(likelyAt!)));

/**
 * Answers those of `unsent` that were in doubt, with their dates settled. The figures that a re-dated command keeps are
 * worked out again for its new day, which leaves `replica` to be rebased.
 */
export function withDatesSettled(
  unsent: OutboxEntry[],
  choice: 'redate' | 'keep',
  replica: Replica,
): OutboxEntry[] {
  function settle(entry: OutboxEntry): OutboxEntry {
    if (choice === 'keep' && mayKeepDate(entry))
      return { ...entry, likelyAt: undefined, isDateSettled: true };
    const { command, ...rest } = redated(entry);
    const args = completeArgs(
      command.name as CommandName,
      command.args as never,
      replica.ledger,
      command.day,
    );
    return { ...rest, command: { ...command, args } };
  }

  replica.rebase([], []);
  return unsent.flatMap((entry) => {
    // Once the entries before a step back are re-dated, those after it were right.
    const cleared = choice === 'redate' && entry.otherAt ? { ...entry, otherAt: undefined } : undefined;
    const settled = entry.likelyAt ? settle(entry) : cleared;
    replica.play((settled ?? entry).command);
    return settled ?? [];
  });
}
