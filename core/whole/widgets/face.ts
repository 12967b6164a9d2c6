import type { Day } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { GoalIcon } from '@/core/features/goals/records';

export type WidgetIcon =
  | Bucket
  | GoalIcon
  | 'wallet'
  | 'signIn'
  | 'paycheck'
  | 'expense'
  | 'calendar'
  | 'payday'
  | 'late'
  | 'low'
  | 'over'
  | 'refresh'
  | 'streak'
  | 'moves'
  | 'bill'
  | 'todo'
  | 'add'
  | 'trophy'
  | 'level'
  | 'clear';

/** An address in the app, such as `/goal?id=…`. */
export type WidgetRoute = string;

export interface Line {
  icon: WidgetIcon;
  text: string;
}

export interface Tile {
  icon: WidgetIcon;
  title: string;
  /** Without one, the title may take two lines. */
  caption: string | null;
  route: WidgetRoute;
}

/** What fits inside the Lock Screen's ring: a value or an icon, over one word. */
export type Dial = { caption: string } & ({ value: string } | { icon: WidgetIcon });

interface Common {
  /** What a screen reader says. */
  label: string;
  route: WidgetRoute;
  inline: Line;
  dial: Dial;
}

/** There is no figure to show, so the widget says what to do next. */
export interface PromptFace extends Common {
  state: 'neverOpened' | 'signedOut' | 'noPaycheck' | 'noGoal';
  icon: WidgetIcon;
  title: string;
  body: string;
}

export interface FigureFace extends Common {
  state: 'normal' | 'low' | 'over' | 'payday' | 'late' | 'stale';
  /** How the money stands, which payday and age do not change. */
  level: 'fine' | 'low' | 'over';
  heading: string;
  headingIcon: WidgetIcon | null;
  /** An amount, or the share that is left while amounts are hidden. */
  figure: string;
  /** From 0 to 1. */
  share: number;
  shareText: string;
  /** Under the figure: the amount a day, or the whole when the figure is today's part. */
  note: string | null;
  /** What the figure has held back for bills. */
  setAside: string | null;
  /** Says that the rows were last read some days ago. */
  age: string | null;
  footer: Line;
  streak: string | null;
  next: Tile;
  buckets: { bucket: Bucket; amount: string }[];
}

/** A goal or the streak: how far along it is, and what comes next. */
export interface ProgressFace extends Common {
  state: 'goal' | 'streak';
  icon: WidgetIcon;
  /** False for a streak of none. */
  isLit: boolean;
  title: string;
  figure: string;
  /** From 0 to 1. */
  share: number;
  /** What the bar measures. */
  note: string;
  footer: Line;
  tiles: Tile[];
}

/** Everything that a widget says at one time, already in words. */
export type Face = PromptFace | FigureFace | ProgressFace;

export interface Telling {
  showAmounts: boolean;
  /** The day that the rows were read, when the face should say so. */
  asOf: Day | null;
  /** The timeline has run out. */
  isStale: boolean;
}
