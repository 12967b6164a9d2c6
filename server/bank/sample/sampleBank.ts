import { randomBytes } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { dayIn } from '@/core/features/bank/dayIn';
import type { SampleBehaviour } from '@/core/features/bank/schemas';
import type { Id } from '@/core/basics/ids';
import { addDays } from '@/core/basics/time/day';
import { sha256 } from '../../auth/hash';
import { sampleBankCustomers as customers } from '../../db/schema/bank';
import type { Services } from '../../services';
import { type Bank, type BankProvider, NeedsReauth } from '../provider';
import { balanceOn, HISTORY_DAYS, SAMPLE_ACCOUNTS, statement } from './script';

export const CONNECT_PATH = '/api/sample-bank/connect';
const SESSION_MS = 30 * millisecondsInMinute;
const DAYS_A_PAGE = 45;

async function customerOf({ db }: Services, userId: Id): Promise<typeof customers.$inferSelect | undefined> {
  return (await db.select().from(customers).where(eq(customers.userId, userId)))[0];
}

export async function sampleBehaviourOf(services: Services, userId: Id): Promise<SampleBehaviour> {
  return (await customerOf(services, userId))?.behaviour ?? 'normal';
}

function bankOf(services: Services, userId: Id, timeZone: string): Bank {
  const today = dayIn(timeZone, services.now());
  let lookUp: ReturnType<typeof customerOf> | undefined;

  /** The customer's record, if the bank is in the mood to answer. */
  async function answering() {
    const customer = await (lookUp ??= customerOf(services, userId));
    if (customer?.behaviour === 'refuse') throw new Error('The sample bank is set to refuse.');
    if (customer?.behaviour === 'stall') await new Promise(() => {});
    return {
      start: customer?.firstConnectedOn ?? today,
      shared: SAMPLE_ACCOUNTS.filter(({ accountId }) => customer?.sharedAccounts.includes(accountId)),
      needsReauth: customer?.behaviour === 'needs_reauth',
    };
  }

  return {
    async createLinkSession({ returnUrl }) {
      const token = randomBytes(32).toString('base64url');
      const sessionExpiresAt = new Date(services.now().getTime() + SESSION_MS);
      const session = { sessionHash: sha256(token), sessionExpiresAt, returnUrl };
      await services.db
        .insert(customers)
        .values({ userId, ...session })
        .onConflictDoUpdate({ target: customers.userId, set: session });
      return { url: `${CONNECT_PATH}?state=${token}` };
    },

    async listAccounts() {
      const { start, shared, needsReauth } = await answering();
      return shared.map((account) => ({
        ...account,
        itemId: 'sample',
        bankName: 'Sample Bank',
        balanceCents: balanceOn(today, account, start),
        needsReauth,
      }));
    },

    // The cursor is the first day still to read. It stops at today, so today's lines come again at each sync.
    async syncTransactions(accountId, cursor) {
      const { start, needsReauth } = await answering();
      if (needsReauth) throw new NeedsReauth();
      const from = cursor ?? addDays(today, -HISTORY_DAYS);
      const pageEnd = addDays(from, DAYS_A_PAGE);
      const hasMore = pageEnd < today;
      const through = hasMore ? pageEnd : today;
      return {
        transactions: statement(accountId, start, from, through),
        removedTxnIds: [],
        cursor: through,
        hasMore,
      };
    },

    async unlink(accountId) {
      await services.db
        .update(customers)
        .set({ sharedAccounts: sql`array_remove(${customers.sharedAccounts}, ${accountId})` })
        .where(eq(customers.userId, userId));
    },
  };
}

/** A stand-in for a real provider, with fixed accounts and a scripted statement. Local mode only. */
export function sampleBank(services: Services): BankProvider {
  return { isSample: true, bankOf: ({ userId, timeZone }) => bankOf(services, userId, timeZone) };
}
