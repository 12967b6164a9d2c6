import { hasFoundPaycheck } from '@/core/features/bank/figures';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { profileOf } from '@/core/features/profile/profile';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
import type { Face } from './face';
import { forecast } from './facts';
import { figureFace } from './figureFace';
import { FIRST_PAYCHECK_FOUND, NEVER_OPENED, NO_PAYCHECK, SIGNED_OUT } from './prompts';

/** Raise it when `Face` changes, so that a widget never reads what an older app wrote. */
export const SNAPSHOT_VERSION = 1;

export interface WidgetEntry {
  /** It is shown from this day's midnight until the next entry's. */
  from: Day;
  home: Face;
  /** For wherever a locked phone shows it. */
  lock: Face;
}

/** The one value that the app hands to every widget. */
export interface WidgetSnapshot {
  version: number;
  timeline: WidgetEntry[];
}

export interface WidgetPrivacy {
  amountsOnLockScreen: boolean;
  hideEverywhere: boolean;
}

export const DEFAULT_PRIVACY: WidgetPrivacy = { amountsOnLockScreen: false, hideEverywhere: false };

const always = (face: Face): WidgetSnapshot => ({
  version: SNAPSHOT_VERSION,
  timeline: [{ from: FIRST_DAY, home: face, lock: face }],
});

export const NEVER_OPENED_SNAPSHOT = always(NEVER_OPENED);
export const SIGNED_OUT_SNAPSHOT = always(SIGNED_OUT);

/** From this many days on, a face says when it was worked out. */
const FRESH_DAYS = 2;

/**
 * When each entry starts, in days from today; the last is the stale one. iOS has the memory for six,
 * so a long wait for payday is one entry. The figure cannot change during it: its bills are already counted.
 */
function entryStarts(daysToPayday: number | null): number[] {
  return daysToPayday !== null && daysToPayday > FRESH_DAYS
    ? [0, 1, FRESH_DAYS, daysToPayday, daysToPayday + 1, daysToPayday + 2]
    : [0, 1, 2, 3, 4, 5];
}

export function widgetSnapshot(ledger: Ledger, today: Day, privacy = DEFAULT_PRIVACY): WidgetSnapshot {
  const { hasEntries, daysToPayday } = safeToSpend(ledger, today);
  if (!hasEntries) return always(hasFoundPaycheck(ledger) ? FIRST_PAYCHECK_FOUND : NO_PAYCHECK);

  const showAmounts = !privacy.hideEverywhere && !profileOf(ledger)?.hideAmounts;
  const factsFor = forecast(ledger, today);
  const starts = entryStarts(daysToPayday);
  const timeline = starts.map((start, index): WidgetEntry => {
    const from = addDays(today, start);
    const nextStart = starts[index + 1];
    const isStale = nextStart === undefined;
    const facts = isStale ? factsFor(today, today) : factsFor(from, addDays(today, nextStart - 1));
    const telling = { asOf: start >= FRESH_DAYS ? today : null, isStale };
    return {
      from,
      home: figureFace(facts, { ...telling, showAmounts }),
      lock: figureFace(facts, { ...telling, showAmounts: showAmounts && privacy.amountsOnLockScreen }),
    };
  });
  return { version: SNAPSHOT_VERSION, timeline };
}

/** A clock that was set back gets the first entry. */
export function entryOn({ timeline }: WidgetSnapshot, day: Day): WidgetEntry {
  return timeline.filter(({ from }) => from <= day).at(-1) ?? timeline[0]!;
}

/** Anything that this version did not write reads as never opened. */
export function readSnapshot(stored: unknown): WidgetSnapshot {
  const snapshot = stored as WidgetSnapshot | null | undefined;
  return snapshot?.version === SNAPSHOT_VERSION && snapshot.timeline?.length
    ? snapshot
    : NEVER_OPENED_SNAPSHOT;
}
