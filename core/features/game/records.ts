import type { Id } from '@/core/basics/ids';
import type { Accent, FlameStyle } from '@/core/basics/look/styles';
import type { Category } from '@/core/features/spending/records';
import type { Day, Instant } from '@/core/basics/time/day';

/** A badge that was earned once. Whether it is still held is worked out from the rows: see `badgeStandings`. */
export interface Achievement {
  id: Id;
  code: string;
  /** The day that the records show it was earned, which can be before it was noticed. */
  earnedOn: Day;
  earnedAt: Instant;
  /** When the rows last earned it. Null for a badge from 1.1.0 or before, which is kept whatever they say. */
  provenAt: Instant | null;
}

/** Marks a celebration as played, so that no device plays it again. Its id is made from its key. */
export interface PlayedCelebration {
  id: Id;
  playedAt: Instant;
}

export const CELEBRATION_STYLES = ['full', 'still', 'off'] as const;
export type CelebrationStyle = (typeof CELEBRATION_STYLES)[number];

/** One per user, under the user's id, once a default has been changed. */
export interface GameSetting {
  id: Id;
  celebrations: CelebrationStyle;
  haptics: boolean;
  paydayReminder: boolean;
  deadlineReminder: boolean;
  billReminder: boolean;
  checkInReminder: boolean;
  flameStyle: FlameStyle;
  accent: Accent;
}

export const CHECK_IN_ANSWERS = ['everything', 'nothing'] as const;

/** The user's word that all spending up to `date` is logged. One a day, with an id made from the day. */
export interface CheckIn {
  id: Id;
  date: Day;
  answer: (typeof CHECK_IN_ANSWERS)[number];
  createdAt: Instant;
}

export const CHALLENGE_KINDS = ['no_spend', 'keep', 'category', 'skipped'] as const;
export const LONGEST_CHALLENGE_DAYS = 35;

/** What the user took on until payday. How it went is derived: see `challengeStanding`. */
export interface Challenge {
  id: Id;
  kind: (typeof CHALLENGE_KINDS)[number];
  startsOn: Day;
  /** Its last day. */
  endsOn: Day;
  /** Days for `no_spend`, and cents otherwise. */
  target: number;
  category: Category | null;
  createdAt: Instant;
}

export interface GameTables {
  achievements: Achievement;
  playedCelebrations: PlayedCelebration;
  gameSettings: GameSetting;
  checkIns: CheckIn;
  challenges: Challenge;
}
