import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { LINKABLE_TYPES, type BankAccount } from '@/core/features/bank/records';
import { bankIdField } from '@/core/features/bank/statement';
import type { Occasion } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { cleanText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { linkAccount } from '@/core/features/bank/accounts';
import { dayIn } from '@/core/features/bank/dayIn';
import type { Day } from '@/core/basics/time/day';
import type { Database, DatabaseTransaction } from '../db/database';
import { bankAccounts, bankCursors, bankUsers } from '../db/schema/bank';
import type { Services } from '../services';
import { changeBudget } from '../sync/changeBudget';
import type { ProviderAccount } from './provider';

export type Link = typeof bankCursors.$inferSelect;

const accountSchema = z.object({
  accountId: bankIdField,
  itemId: bankIdField,
  bankName: z.string().transform((name) => cleanText(cleanText(name).slice(0, NAME_LIMIT)) || 'Bank'),
  type: z.enum(LINKABLE_TYPES),
  mask: z.string().transform((mask) => mask.replace(/\D/g, '').slice(-4)),
  balanceCents: z.int(),
  needsReauth: z.boolean(),
});

export const accountIdOf = (account: ProviderAccount): Id => nameId('bank account', account.accountId);

/** Leaves out what is not a checking or savings account, or cannot be read. */
export const readAccounts = (sent: ProviderAccount[]): ProviderAccount[] =>
  sent.flatMap((account) => accountSchema.safeParse(account).data ?? []);

export const isLink = (userId: Id, accountId?: Id): SQL | undefined =>
  and(eq(bankCursors.userId, userId), accountId ? eq(bankCursors.accountId, accountId) : undefined);

export function linksOf(db: Database, userId: Id, accountId?: Id): Promise<Link[]> {
  return db.select().from(bankCursors).where(isLink(userId, accountId));
}

export async function updateAccounts(
  tx: DatabaseTransaction,
  occasion: Occasion,
  accountIds: Id[],
  fields: Partial<BankAccount>,
): Promise<void> {
  await changeBudget(tx, occasion, (context) =>
    accountIds.forEach((id) => context.update('bankAccounts', id, fields)),
  );
}

/** What was imported stays. */
export async function forgetLink(tx: DatabaseTransaction, occasion: Occasion, accountId: Id): Promise<void> {
  await updateAccounts(tx, occasion, [accountId], { status: 'unlinked', problem: null });
  await tx.delete(bankCursors).where(isLink(occasion.userId, accountId));
}

/** Links the accounts that are newly shared, and unlinks those of `before` that no longer are. */
export async function followAccounts(
  tx: DatabaseTransaction,
  occasion: Occasion,
  shared: ProviderAccount[],
  before: Link[],
  linkingSince: Day | null,
): Promise<void> {
  for (const { accountId } of before) {
    if (!shared.some((account) => accountIdOf(account) === accountId))
      await forgetLink(tx, occasion, accountId);
  }
  for (const account of shared) {
    const id = accountIdOf(account);
    const added = await tx
      .insert(bankCursors)
      .values({ userId: occasion.userId, accountId: id, providerAccountId: account.accountId })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) continue;
    const { itemId, bankName, type, mask, balanceCents } = account;
    await changeBudget(tx, occasion, (context) =>
      linkAccount(context, { id, providerItemId: itemId, bankName, type, mask, balanceCents }, linkingSince),
    );
    await tx.update(bankUsers).set({ linkingSince: null }).where(eq(bankUsers.userId, occasion.userId));
  }
}

/** Notes what the user means to do at the bank's page, as the app may never hear how it ended. */
export async function startLinking(
  { db, now }: Services,
  userId: Id,
  timeZone: string,
  isReconnect: boolean,
): Promise<void> {
  const isUnlinked = and(eq(bankAccounts.userId, userId), eq(bankAccounts.status, 'unlinked'));
  const unlinked = isReconnect
    ? await db.select({ id: bankAccounts.id }).from(bankAccounts).where(isUnlinked)
    : [];
  const set = {
    timeZone,
    keptOut: unlinked.map(({ id }) => id),
    linkingSince: isReconnect ? undefined : dayIn(timeZone, now()),
  };
  await db
    .insert(bankUsers)
    .values({ userId, ...set })
    .onConflictDoUpdate({ target: bankUsers.userId, set });
}
