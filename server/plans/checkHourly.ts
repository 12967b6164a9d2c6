import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { storeChecks } from '../db/schema/plans';
import type { Services } from '../services';

/** A store may list something a little after the time that it gives it. */
const OVERLAP_MS = millisecondsInHour;

/**
 * Has `check` read a store's own records from where it last got to, a day at most at a time. That place is in the
 * database, so an outage or a restored backup leaves no gap within the days that the store keeps.
 */
export function checkHourly(
  { db, jobs, now }: Services,
  name: string,
  reachDays: number,
  check: (from: Date, to: Date) => Promise<void>,
): void {
  jobs.every(name, '40 * * * *', async () => {
    const nowMs = now().getTime();
    const [last] = await db.select().from(storeChecks).where(eq(storeChecks.name, name));
    const startMs = Math.max(
      Number(last?.checkedUpTo ?? 0) - OVERLAP_MS,
      nowMs - reachDays * millisecondsInDay,
    );
    for (let fromMs = startMs; fromMs < nowMs; fromMs += millisecondsInDay) {
      const checkedUpTo = new Date(Math.min(fromMs + millisecondsInDay, nowMs));
      await check(new Date(fromMs), checkedUpTo);
      await db
        .insert(storeChecks)
        .values({ name, checkedUpTo })
        .onConflictDoUpdate({ target: storeChecks.name, set: { checkedUpTo } });
    }
  });
}
