import { inArray, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { createRowStore, type RowStore } from '@/core/basics/ledger/rowStore';
import { remembered } from '@/core/basics/remembered';
import type { Day } from '@/core/basics/time/day';
import { NOTES_A_DAY, type TeenSummary } from '@/core/features/family/api';
import { noteId } from '@/core/features/family/parentChanges';
import { carriedToGoals, isOutdated, type Past } from '@/core/features/family/past';
import { SUMMARY_TABLES, summaryFor } from '@/core/features/family/summary';
import type { Database } from '../db/database';
import { newestVersion, rowsWhere } from '../sync/readChanges';
import type { Sides } from './links';
import { dayOfTeen, pastThisMonth, sumUpPast } from './past';

type Figures = Omit<TeenSummary, 'name'>;

/** The rows that `past` does not stand for. */
async function readRecent(db: Database, { teen, parent }: Sides, past: Past): Promise<RowStore> {
  const isRecent = sql`date >= ${past.before}`;
  const recentIncomes = sql`any (array(select id from incomes where user_id = ${teen.id} and ${isRecent}))`;
  const rows = await rowsWhere(db, teen.id, [
    ['splitSettings', sql`not deleted`],
    ['goals', sql`not deleted`],
    ['incomes', isRecent],
    ['allocations', sql`income_id = ${recentIncomes}`],
    ['repayments', sql`id = ${recentIncomes}`],
    ['goalContributions', isRecent],
    ['familyNews', sql`from_id = ${parent.id} and not deleted`],
    [
      'encouragements',
      sql`from_id = ${parent.id} and not deleted order by sent_at desc limit ${NOTES_A_DAY}`,
    ],
  ]);
  const store = createRowStore();
  [...rows, ...carriedToGoals(past)].forEach(store.put);
  return store;
}

async function readHistory(db: Database, sides: Sides, today: Day): Promise<RowStore & { past: Past }> {
  const teenId = sides.teen.id;
  const kept = await pastThisMonth(db, teenId, today);
  const recent = await readRecent(db, sides, kept);
  const isNewer = sql`version > ${kept.version}`;
  const written = await rowsWhere(db, teenId, [
    ['incomes', isNewer],
    ['allocations', isNewer],
    ['goalContributions', isNewer],
  ]);
  if (!isOutdated(kept, written, recent.ledger)) return { ...recent, past: kept };
  const past = await sumUpPast(db, teenId, today);
  return { ...(await readRecent(db, sides, past)), past };
}

async function workOut(db: Database, sides: Sides, today: Day): Promise<Figures> {
  const { ledger, put, past } = await readHistory(db, sides, today);
  const figures = (): Figures => summaryFor(ledger, sides.parent.id, today, past);
  // A milestone may have been cheered before the latest notes.
  const cheers = figures().milestones.map(({ id }) => noteId(sides.parent.id, id));
  (await rowsWhere(db, sides.teen.id, [['encouragements', inArray(sql`id`, cheers)]])).forEach(put);
  return figures();
}

const MOST_LINKS_KEPT = 5_000;

/** An open summary is asked for every few seconds. */
const lastFor = remembered<Id, { asOf?: string; figures?: Figures }>(() => ({}), MOST_LINKS_KEPT);

export async function summaryOf(db: Database, sides: Sides, now: Date): Promise<TeenSummary> {
  const { teen } = sides;
  const today = dayOfTeen(teen.timeZone, now);
  const asOf = `${today} ${await newestVersion(db, teen.id, SUMMARY_TABLES)}`;
  const last = lastFor(teen.linkId);
  if (last.asOf !== asOf) Object.assign(last, { asOf, figures: await workOut(db, sides, today) });
  return { name: teen.name, ...last.figures! };
}
