import type { Personality, SplitColumns } from '@/core/features/buckets/split';
import type { Id } from '@/core/basics/ids';
import type { LeftoverChoice, OverspendChoice } from '@/core/features/period/carryChoices';
import type { PayFrequency, SemimonthlyDays } from '@/core/features/period/nextPayday';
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
  /** The user's own next payday. It holds while the latest paycheck is still dated `correctedAfter`. */
  correctedPayday: Day | null;
  correctedAfter: Day | null;
  leftoverDefault: LeftoverChoice | null;
  overspendDefault: OverspendChoice | null;
}

export interface ProfileTables {
  profiles: Profile;
  splitSettings: SplitSetting;
}
