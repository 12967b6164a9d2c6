import { z } from 'zod';
import { perBucket, totalOf } from './buckets';
import type { Split } from './split';

const WHOLE_PERCENT = 'Use whole numbers from 0 to 100.';
const percent = z.int(WHOLE_PERCENT).min(0, WHOLE_PERCENT).max(100, WHOLE_PERCENT);

export const splitSchema = z.object(perBucket(() => percent)).superRefine((split, check) => {
  const gap = 100 - totalOf(split);
  if (gap === 0) return;
  check.addIssue(`Your split must total 100. ${gap > 0 ? `Add ${gap} more.` : `Take away ${-gap}.`}`);
});

/** Why a split cannot be saved, or null when it can. */
export function splitProblem(split: Split): string | null {
  return splitSchema.safeParse(split).error?.issues[0]?.message ?? null;
}
