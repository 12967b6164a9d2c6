import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { type Day, monthOf } from '@/core/basics/time/day';
import { dayIn } from '@/core/features/bank/dayIn';
import { type Past, pastOf } from '@/core/features/family/past';
import { extrasToShare } from '@/core/features/family/sharedTotals';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { familyLinks, sharedExtras } from '../db/schema/family';
import { isInPart, type Part } from '../jobs';
import type { Services } from '../services';
import { liveRows, newestVersion } from '../sync/readChanges';
import { latestRunningDay } from './memberRows';

export type KeptPast = Past & { version: number };

const PAST_TABLES = ['incomes', 'allocations', 'repayments', 'goalContributions'] as const;
const FIRST_ZONE = 'Pacific/Kiritimati';
const TEENS_A_PART = 1_000;

/** An app of release 1.1.0 does not say its time zone. */
export const dayOfTeen = (timeZone: string | null, now: Date): Day =>
  timeZone ? dayIn(timeZone, now) : latestRunningDay(now);

/** Reads the teen's whole history. The first time in a month, it also fixes that month's gifts and side gigs. */
export async function sumUpPast(db: Database, teenId: Id, today: Day): Promise<KeptPast> {
  // The version is read first, so that a write which the rows miss comes after it.
  const version = await newestVersion(db, teenId, PAST_TABLES);
  const ledger = ledgerOf(await liveRows(db, teenId, PAST_TABLES));
  const [kept] = await db.select().from(sharedExtras).where(eq(sharedExtras.teenId, teenId));
  const { month, extras } =
    kept && kept.month >= monthOf(today)
      ? kept
      : { month: monthOf(today), extras: extrasToShare(ledger, today) };
  const fresh = { month, extras, past: { ...pastOf(ledger, today, extras), version } };
  await db
    .insert(sharedExtras)
    .values({ teenId, ...fresh })
    .onConflictDoUpdate({ target: sharedExtras.teenId, set: fresh });
  return fresh.past;
}

export async function pastThisMonth(db: Database, teenId: Id, today: Day): Promise<KeptPast> {
  const [kept] = await db
    .select({ month: sharedExtras.month, past: sharedExtras.past })
    .from(sharedExtras)
    .where(eq(sharedExtras.teenId, teenId));
  return kept?.past && kept.month >= monthOf(today) ? kept.past : sumUpPast(db, teenId, today);
}

/** Does ahead of time what the month's first reader would wait for. */
export async function prepareSummaries({ db, now }: Services, teenId: Id): Promise<void> {
  const [teen] = await db.select({ timeZone: users.timeZone }).from(users).where(eq(users.id, teenId));
  if (teen) await pastThisMonth(db, teenId, dayOfTeen(teen.timeZone, now()));
}

export function scheduleSummaries(services: Services): void {
  const { db, jobs, now } = services;
  const teensBehind = (part?: Part) =>
    db
      .selectDistinct({ teenId: familyLinks.teenId })
      .from(familyLinks)
      .leftJoin(sharedExtras, eq(sharedExtras.teenId, familyLinks.teenId))
      .where(
        and(
          eq(familyLinks.status, 'active'),
          or(isNull(sharedExtras.past), lt(sharedExtras.month, monthOf(dayIn(FIRST_ZONE, now())))),
          part && isInPart(familyLinks.teenId, part),
        ),
      );

  jobs.everyInParts('family-summaries', '10 * * * *', {
    countParts: async () =>
      Math.max(1, Math.ceil((await db.$count(teensBehind().as('behind'))) / TEENS_A_PART)),
    async runPart(part) {
      for (const { teenId } of await teensBehind(part)) await prepareSummaries(services, teenId);
    },
  });
}
