import type { Personality, SplitColumns } from '@/core/features/buckets/split';
import type { Id } from '@/core/basics/ids';
import type { LeftoverChoice, OverspendChoice } from '@/core/features/period/carryChoices';
import type { PayFrequency, SemimonthlyDays } from '@/core/features/jobs/schedule';
import type { Day, Instant } from '@/core/basics/time/day';

export const ROLES = ['solo', 'teen', 'parent'] as const;
export type Role = (typeof ROLES)[number];

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

/** One per user, under the user's id. It exists once onboarding is done. */
export interface Profile {
  id: Id;
  role: Role;
  displayName: string;
  theme: ThemeChoice;
  hideAmounts: boolean;
}

/** One per user, under the user's id. */
export interface SplitSetting extends SplitColumns {
  id: Id;
  personality: Personality;
  /** The user, or the parent who last changed the percentages. */
  setBy: Id;
  updatedAt: Instant;
  payFrequency: PayFrequency;
  semimonthlyDays: SemimonthlyDays;
  /** A payday that the user moved, until the first job has a row of its own to hold it. */
  correctedPayday: Day | null;
  correctedAfter: Day | null;
  leftoverDefault: LeftoverChoice | null;
  overspendDefault: OverspendChoice | null;
  /** Whether large bills are set aside a share at a time. Null until that first matters, and on meanwhile. */
  spreadsBills: boolean | null;
  /** The user turned down the offer to add bills. */
  hasNoBills: boolean;
}

export interface ProfileTables {
  profiles: Profile;
  splitSettings: SplitSetting;
}
