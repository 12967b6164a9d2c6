import { millisecondsInHour } from 'date-fns/constants';
import { and, countDistinct, gte, lt } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { bankCursors } from '../db/schema/bank';
import type { Part } from '../jobs';
import { hasPremium } from '../plans/access';
import type { Services } from '../services';
import { type ErrorLog, syncBank } from './syncBank';

const USERS_A_PART = 1000;
const USERS_AT_ONCE = 25;
/** Half of the day after which the app calls an account's figures old. */
const NOTE_SYNC_AFTER_MS = 12 * millisecondsInHour;

/** User ids are random, so equal ranges of them hold about equal numbers of users. */
function firstIdOf({ index, count }: Part): Id {
  const prefix = Math.floor((index / count) * 2 ** 32).toString(16);
  return `${prefix.padStart(8, '0')}-0000-0000-0000-000000000000`;
}

/** One user's failure stops no other. */
export async function syncPart(services: Services, { index, count }: Part, log: ErrorLog): Promise<void> {
  const { userId: id } = bankCursors;
  const isBeforeNext = index + 1 < count ? lt(id, firstIdOf({ index: index + 1, count })) : undefined;
  const waiting = await services.db
    .selectDistinct({ userId: id })
    .from(bankCursors)
    .where(and(gte(id, firstIdOf({ index, count })), isBeforeNext));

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
      return Math.ceil(linked!.users / USERS_A_PART);
    },
    runPart: (part) => syncPart(services, part, log),
  });
}
