import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { dayIn } from '@/core/features/bank/dayIn';
import type { BankAccount } from '@/core/features/bank/records';
import type { Occasion } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { parseSettings } from '../config';
import type { DatabaseTransaction } from '../db/database';
import { bankAccounts, bankCursors, bankUsers } from '../db/schema/bank';
import type { Services } from '../services';
import { lockUser } from '../sync/lockUser';
import type { Link } from './accounts';
import type { Bank } from './provider';
import { providerFor } from './providerFor';

/** The default leaves time to answer before the app gives up, at 15 seconds. */
export const bankSettingsSchema = z.object({ BANK_TIMEOUT_MS: z.coerce.number().int().min(1).default(8000) });

export class TooSlow extends Error {}

export interface Connection extends Pick<typeof bankUsers.$inferSelect, 'linkingSince' | 'keptOut'> {
  /** Each call throws `TooSlow` when the bank does not answer in time. */
  bank: Bank;
  occasion: Occasion;
  /** The linked accounts, as they stood on opening. */
  linked: { link: Link; account: BankAccount }[];
  /** A transaction under the user's lock. It does nothing once an account has been unlinked since opening. */
  write<Result>(work: (tx: DatabaseTransaction) => Promise<Result>): Promise<Result | undefined>;
}

function withTimeLimit(bank: Bank, ms: number): Bank {
  function inTime<Result>(call: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new TooSlow()), ms);
      void call.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }
  return {
    createLinkSession: (session) => inTime(bank.createLinkSession(session)),
    listAccounts: () => inTime(bank.listAccounts()),
    syncTransactions: (accountId, cursor) => inTime(bank.syncTransactions(accountId, cursor)),
    unlink: (accountId) => inTime(bank.unlink(accountId)),
  };
}

/** Null when there is no provider, or the user has never started to link. */
export async function openConnection(services: Services, userId: Id): Promise<Connection | null> {
  const provider = providerFor(services);
  const isUser = eq(bankUsers.userId, userId);
  const found = await services.db
    .select({ user: bankUsers, link: bankCursors, account: bankAccounts })
    .from(bankUsers)
    .leftJoin(bankCursors, eq(bankCursors.userId, bankUsers.userId))
    .leftJoin(bankAccounts, and(eq(bankAccounts.userId, userId), eq(bankAccounts.id, bankCursors.accountId)))
    .where(isUser);
  const user = found[0]?.user;
  if (!provider || !user) return null;

  const now = services.now();
  const { BANK_TIMEOUT_MS } = parseSettings(bankSettingsSchema, services.config.env);
  return {
    bank: withTimeLimit(provider.bankOf({ userId, timeZone: user.timeZone }), BANK_TIMEOUT_MS),
    occasion: { userId, at: now.toISOString(), today: dayIn(user.timeZone, now) },
    linkingSince: user.linkingSince,
    keptOut: user.keptOut,
    linked: found.flatMap(({ link, account }) => (link && account ? [{ link, account }] : [])),
    write: (work) =>
      services.db.transaction(async (tx) => {
        await lockUser(tx, userId);
        const [current] = await tx.select().from(bankUsers).where(isUser);
        return current?.unlinks === user.unlinks ? work(tx) : undefined;
      }),
  };
}
