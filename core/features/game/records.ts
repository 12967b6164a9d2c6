import type { Id } from '@/core/basics/ids';
import type { Day, Instant } from '@/core/basics/time/day';

/** A badge that was earned. No command removes one. */
export interface Achievement {
  id: Id;
  code: string;
  /** The day that the records show it was earned, which can be before it was noticed. */
  earnedOn: Day;
  earnedAt: Instant;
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
}

export interface GameTables {
  achievements: Achievement;
  playedCelebrations: PlayedCelebration;
  gameSettings: GameSetting;
}
