import { z } from 'zod';
import type { Cents } from '@/core/basics/money/formatMoney';

export const annualLimitsSchema = z.object({
  limits: z.array(z.object({ taxYear: z.int(), rothLimitCents: z.int().positive() })),
});
export type AnnualLimit = z.infer<typeof annualLimitsSchema>['limits'][number];

/** The IRS limits for people under 50. They seed the server, and serve a device that has not reached it yet. */
export const PUBLISHED_LIMITS: AnnualLimit[] = [
  { taxYear: 2023, rothLimitCents: 650_000 },
  { taxYear: 2024, rothLimitCents: 700_000 },
  { taxYear: 2025, rothLimitCents: 700_000 },
  { taxYear: 2026, rothLimitCents: 750_000 },
  { taxYear: 2027, rothLimitCents: 750_000 },
];

/** Null for a year that has none. It never borrows another year's. */
export const limitFor = (limits: readonly AnnualLimit[], taxYear: number): Cents | null =>
  limits.find((limit) => limit.taxYear === taxYear)?.rothLimitCents ?? null;
