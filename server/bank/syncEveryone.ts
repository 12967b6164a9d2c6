import { millisecondsInHour } from 'date-fns/constants';
import { and, countDistinct, eq, exists, gte, or } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { addDays } from '@/core/basics/time/day';
import { dayIn } from '@/core/features/bank/dayIn';
import { bankCursors, bankUsers } from '../db/schema/bank';
import { isInPart, type Part } from '../jobs';
import { hasPremium } from '../plans/access';
import type { Services } from '../services';
import { type ErrorLog, syncBank } from './syncBank';

const USERS_A_PART = 1000;
const USERS_AT_ONCE = 25;
const LINKING_DAYS = 2;
/** Half of the day after which the app calls an account's figures old. */
const NOTE_SYNC_AFTER_MS = 12 * millisecondsInHour;

/** One user's failure stops no other. */
export async function syncPart(services: Services, part: Part, log: ErrorLog): Promise<void> {
  const { db, now } = services;
  const { userId: id, linkingSince } = bankUsers;
  const isLinked = exists(db.select().from(bankCursors).where(eq(bankCursors.userId, id)));
  // The app may have lost the network on its way back from the bank's page.
  const isLinking = gte(linkingSince, addDays(dayIn('UTC', now()), -LINKING_DAYS));
  const waiting = await db
    .select({ userId: id })
    .from(bankUsers)
    .where(and(isInPart(id, part), or(isLinked, isLinking)));

  async function syncOne(userId: Id): Promise<void> {
    if (await hasPremium(services.db, userId, services.now()))
      await syncBank(services, userId, log, NOTE_SYNC_AFTER_MS);
  }
  async function syncInTurn(): Promise<void> {
    for (let next = waiting.pop(); next; next = waiting.pop())
      await syncOne(next.userId).catch((err: unknown) => log.warn({ err }, 'bank sync failed'));
  }
  await Promise.all(Array.from({ length: USERS_AT_ONCE }, syncInTurn));
}

/** The periodic sync, for every user with a linked account and a plan. */
export function scheduleBankSync(services: Services, log: ErrorLog): void {
  services.jobs.everyInParts('bank-sync', '10,40 * * * *', {
    async countParts() {
      const [linked] = await services.db
        .select({ users: countDistinct(bankCursors.userId) })
        .from(bankCursors);
      return Math.max(1, Math.ceil(linked!.users / USERS_A_PART));
    },
    runPart: (part) => syncPart(services, part, log),
  });
}
