import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { type Day, monthOf } from '@/core/basics/time/day';
import type { TeenSummary } from '@/core/features/family/api';
import { extrasToShare, type SharedExtras } from '@/core/features/family/sharedTotals';
import { SUMMARY_TABLES, summaryFor } from '@/core/features/family/summary';
import type { Database } from '../db/database';
import { sharedExtras } from '../db/schema/family';
import { liveRows } from '../sync/readChanges';
import type { Sides } from './links';
import { latestRunningDay } from './memberRows';

/** The month's first reader fixes them for everyone. */
async function extrasThisMonth(db: Database, teenId: Id, ledger: Ledger, today: Day): Promise<SharedExtras> {
  const [kept] = await db.select().from(sharedExtras).where(eq(sharedExtras.teenId, teenId));
  if (kept?.month === monthOf(today)) return kept.extras;
  const fresh = { month: monthOf(today), extras: extrasToShare(ledger, today, kept?.extras) };
  await db
    .insert(sharedExtras)
    .values({ teenId, ...fresh })
    .onConflictDoUpdate({ target: sharedExtras.teenId, set: fresh });
  return fresh.extras;
}

export async function summaryOf(db: Database, { teen, parent }: Sides, now: Date): Promise<TeenSummary> {
  const today = latestRunningDay(now);
  const ledger = ledgerOf(await liveRows(db, teen.id, SUMMARY_TABLES));
  const extras = await extrasThisMonth(db, teen.id, ledger, today);
  return { name: teen.name, ...summaryFor(ledger, parent.id, today, extras) };
}
