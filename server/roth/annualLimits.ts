import { type AnnualLimit, PUBLISHED_LIMITS } from '@/core/features/roth/limits';
import type { Database } from '../db/database';
import { annualLimits } from '../db/schema/roth';

/** Adds only the missing years, so it keeps an admin's edits and several processes can run it at once. */
export async function seedLimits(db: Database): Promise<void> {
  await db.insert(annualLimits).values(PUBLISHED_LIMITS).onConflictDoNothing();
}

export function listLimits(db: Database): Promise<AnnualLimit[]> {
  return db.select().from(annualLimits).orderBy(annualLimits.taxYear);
}

export async function setLimit(db: Database, limit: AnnualLimit): Promise<void> {
  await db
    .insert(annualLimits)
    .values(limit)
    .onConflictDoUpdate({ target: annualLimits.taxYear, set: limit });
}
