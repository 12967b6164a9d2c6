import { subDays } from 'date-fns/subDays';
import { type SQL, sql } from 'drizzle-orm';
import { SENT_LOG_DAYS } from '@/core/basics/sync/limits';
import type { Services } from '../services';

/** A device that was away longer pulls everything again. */
export const SYNC_POINT_DAYS = 90;
/** As long as an unused session lasts. */
export const OUTCOME_DAYS = 400;
/** Few, because the statement holds their users' locks. */
const ROWS_AT_ONCE = 1_000;

const pruneSyncPoints = (before: string): SQL => sql`
  with gone as (
    delete from sync_points where ctid = any (array(
      select ctid from sync_points where made_at < ${before} limit ${ROWS_AT_ONCE}
    )) returning 1
  )
  select count(*)::int from gone`;

const pruneCommands = (before: string): SQL => sql`
  with gone as (
    update sync_points set commands = null where ctid = any (array(
      select ctid from sync_points where commands is not null and made_at < ${before} limit ${ROWS_AT_ONCE}
    )) returning 1
  )
  select count(*)::int from gone`;

/** Notes for each user the newest command that it forgets, so that a repeat of one is refused and not run again. */
const pruneOutcomes = (before: string): SQL => sql`
  with gone as (
    delete from command_outcomes where ctid = any (array(
      select ctid from command_outcomes where ran_at < ${before} limit ${ROWS_AT_ONCE}
    )) returning user_id, refusal, coalesce(made_at, ran_at) as made_at
  ), noted as (
    update users set forgotten_up_to = greatest(forgotten_up_to, newest.made_at)
    from (select user_id, max(made_at) as made_at from gone where refusal is null group by user_id) newest
    where id = newest.user_id
  )
  select count(*)::int from gone`;

export function schedulePruning({ db, jobs, now }: Services): void {
  async function repeat(statement: SQL): Promise<void> {
    while ((await db.execute<{ count: number }>(statement)).rows[0]!.count === ROWS_AT_ONCE);
  }
  jobs.every('prune-sync', '20 * * * *', async () => {
    await repeat(pruneSyncPoints(subDays(now(), SYNC_POINT_DAYS).toISOString()));
    await repeat(pruneCommands(subDays(now(), SENT_LOG_DAYS).toISOString()));
    await repeat(pruneOutcomes(subDays(now(), OUTCOME_DAYS).toISOString()));
  });
}
