import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { remembered } from '@/core/basics/remembered';
import { type Day, monthOf } from '@/core/basics/time/day';
import type { TeenSummary } from '@/core/features/family/api';
import { extrasToShare, type SharedExtras } from '@/core/features/family/sharedTotals';
import { SUMMARY_TABLES, summaryFor } from '@/core/features/family/summary';
import type { Database } from '../db/database';
import { sharedExtras } from '../db/schema/family';
import { liveRows, newestVersion } from '../sync/readChanges';
import type { Sides } from './links';
import { latestRunningDay } from './memberRows';

/** The month's first reader fixes them for everyone. */
async function extrasThisMonth(db: Database, teenId: Id, ledger: Ledger, today: Day): Promise<SharedExtras> {
  const [kept] = await db.select().from(sharedExtras).where(eq(sharedExtras.teenId, teenId));
  if (kept?.month === monthOf(today)) return kept.extras;
  const fresh = { month: monthOf(today), extras: extrasToShare(ledger, today) };
  await db
    .insert(sharedExtras)
    .values({ teenId, ...fresh })
    .onConflictDoUpdate({ target: sharedExtras.teenId, set: fresh });
  return fresh.extras;
}

const MOST_LINKS_KEPT = 5_000;

/** An open summary is asked for every few seconds, and working one out reads all of the teen's income. */
const lastFor = remembered<Id, { asOf?: string; figures?: Omit<TeenSummary, 'name'> }>(
  () => ({}),
  MOST_LINKS_KEPT,
);

export async function summaryOf(db: Database, { teen, parent }: Sides, now: Date): Promise<TeenSummary> {
  const today = latestRunningDay(now);
  const asOf = `${today} ${await newestVersion(db, teen.id, SUMMARY_TABLES)}`;
  const last = lastFor(teen.linkId);
  if (last.asOf !== asOf) {
    const ledger = ledgerOf(await liveRows(db, teen.id, SUMMARY_TABLES));
    const extras = await extrasThisMonth(db, teen.id, ledger, today);
    Object.assign(last, { asOf, figures: summaryFor(ledger, parent.id, today, extras) });
  }
  return { name: teen.name, ...last.figures! };
}
