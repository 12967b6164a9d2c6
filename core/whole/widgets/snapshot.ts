import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
import { balances } from '@/core/features/buckets/balances';
import { levelAt, pointsOf } from '@/core/features/game/levels';
import { type GameChoices, gameChoicesOf, USUAL_CHOICES } from '@/core/features/game/settings';
import { profileOf } from '@/core/features/profile/profile';
import { type DayAhead, daysAhead } from '../todos/daysAhead';
import type { Face, Telling } from './face';
import { figureFace, type MainFigure } from './figureFace';
import { goalFaces } from './goalFace';
import { soonestBill } from './nextTile';
import { isPayWaiting } from './paydayWords';
import { FIRST_PAYCHECK_FOUND, NEVER_OPENED, NO_PAYCHECK, SIGNED_OUT } from './prompts';
import { streakFace } from './streakFace';

/** Raise it when `Face` changes, so that a widget never reads what an older app wrote. */
export const SNAPSHOT_VERSION = 2;

export const WIDGET_KINDS = ['safe', 'goal', 'streak'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export interface WidgetEntry {
  /** It is shown from this day's midnight until the next entry's. */
  from: Day;
  home: Face;
  /** For wherever a locked phone shows it. */
  lock: Face;
}

export type WidgetStyle = Pick<GameChoices, 'accent' | 'flameStyle'>;

/** The one value that the app hands to every widget. */
export interface WidgetSnapshot {
  version: number;
  style: WidgetStyle;
  /** Whether the system should cover the amounts of a Home Screen widget while the phone is locked. */
  isPrivate: boolean;
  timelines: Record<WidgetKind, WidgetEntry[]>;
}

export interface WidgetChoices {
  amountsOnLockScreen: boolean;
  hideEverywhere: boolean;
  mainFigure: MainFigure;
  /** Null, or one that is gone, shows the goal that is due soonest. */
  goalId: Id | null;
}

export const USUAL_WIDGET_CHOICES: WidgetChoices = {
  amountsOnLockScreen: false,
  hideEverywhere: false,
  mainFigure: 'safe',
  goalId: null,
};

const styleOf = ({ accent, flameStyle }: GameChoices): WidgetStyle => ({ accent, flameStyle });
const always = (face: Face): WidgetEntry[] => [{ from: FIRST_DAY, home: face, lock: face }];

const prompting = (face: Face): WidgetSnapshot => ({
  version: SNAPSHOT_VERSION,
  style: styleOf(USUAL_CHOICES),
  isPrivate: true,
  timelines: { safe: always(face), goal: always(face), streak: always(face) },
});

export const NEVER_OPENED_SNAPSHOT = prompting(NEVER_OPENED);
export const SIGNED_OUT_SNAPSHOT = prompting(SIGNED_OUT);

/** From this many days on, a face says when it was worked out. */
const FRESH_DAYS = 2;

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function widgetSnapshot(ledger: Ledger, today: Day, choices = USUAL_WIDGET_CHOICES): WidgetSnapshot {
  const days = daysAhead(ledger, today);
  const [first, last] = [days[0]!, days.at(-1)!];
  const showAmounts = !choices.hideEverywhere && !profileOf(ledger)?.hideAmounts;
  const showLocked = showAmounts && choices.amountsOnLockScreen;

  /** An entry for each day, and then one that says how old it is. */
  function timeline(faceOn: (ahead: DayAhead, telling: Telling) => Face, whenStale: DayAhead): WidgetEntry[] {
    return [...days, whenStale].map((ahead, index) => {
      const telling = { asOf: index >= FRESH_DAYS ? today : null, isStale: index === days.length };
      const home = faceOn(ahead, { ...telling, showAmounts });
      const lock = showLocked === showAmounts ? home : faceOn(ahead, { ...telling, showAmounts: false });
      return { from: addDays(today, index), home, lock };
    });
  }

  const standing = {
    mainFigure: choices.mainFigure,
    balances: balances(ledger),
    nextBill: soonestBill(ledger),
  };
  const level = levelAt(pointsOf(ledger, today));
  const goalFace = goalFaces(ledger, choices.goalId);
  return {
    version: SNAPSHOT_VERSION,
    style: styleOf(gameChoicesOf(ledger)),
    isPrivate: !showLocked,
    timelines: {
      safe: first.safe.hasEntries
        ? timeline((ahead, telling) => figureFace(ahead, standing, telling), first)
        : always(isPayWaiting(first) ? FIRST_PAYCHECK_FOUND : NO_PAYCHECK),
      // A goal seldom changes from one day to the next.
      goal: timeline(({ day }, telling) => goalFace(day, telling), last).filter(
        ({ home }, index, all) => !isSame(home, all[index - 1]?.home),
      ),
      streak: timeline((ahead, telling) => streakFace(ahead, level, telling), last),
    },
  };
}

/** A clock that was set back gets the first entry. */
export const entryOn = (timeline: WidgetEntry[], day: Day): WidgetEntry =>
  timeline.findLast(({ from }) => from <= day) ?? timeline[0]!;

/** Anything that this version did not write reads as never opened. */
export function readSnapshot(stored: unknown): WidgetSnapshot {
  const snapshot = stored as WidgetSnapshot | null | undefined;
  const isWhole = WIDGET_KINDS.every((kind) => snapshot?.timelines?.[kind]?.length);
  return isWhole && snapshot?.version === SNAPSHOT_VERSION ? snapshot : NEVER_OPENED_SNAPSHOT;
}
