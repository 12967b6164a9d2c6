import type { Bucket } from '@/core/features/buckets/buckets';

export type WidgetIcon =
  | Bucket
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
  | 'clear';

export type WidgetRoute = '/' | '/log-income' | '/add-expense' | '/moves' | '/bills' | `/bucket/${Bucket}`;

export interface Line {
  icon: WidgetIcon;
  text: string;
}

export interface Tile {
  icon: WidgetIcon;
  title: string;
  caption: string;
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
  state: 'neverOpened' | 'signedOut' | 'noPaycheck';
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
  perDay: string | null;
  /** Says that the face was not worked out today. */
  age: string | null;
  footer: Line;
  streak: string | null;
  next: Tile;
  buckets: { bucket: Bucket; amount: string }[];
}

/** Everything that a widget says at one time, already in words. */
export type Face = PromptFace | FigureFace;
