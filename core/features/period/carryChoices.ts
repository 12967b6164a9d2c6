import type { Bucket } from '@/core/features/buckets/buckets';

/** The bucket that a leftover ends up in. `spend` keeps it. */
export const LEFTOVER_CHOICES = ['spend', 'save', 'goals'] as const satisfies Bucket[];
export type LeftoverChoice = (typeof LEFTOVER_CHOICES)[number];

/** The bucket that covers an overspend. `spend` takes it from the new period. */
export const OVERSPEND_CHOICES = ['spend', 'save'] as const satisfies Bucket[];
export type OverspendChoice = (typeof OVERSPEND_CHOICES)[number];

export interface CarryAnswer {
  leftoverChoice?: LeftoverChoice | null;
  overspendChoice?: OverspendChoice | null;
}
