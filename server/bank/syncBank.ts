import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { importPage } from '@/core/features/bank/importPage';
import type { BankAccount } from '@/core/features/bank/records';
import { bankIdField, readLine } from '@/core/features/bank/statement';
import type { Occasion } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { addMonths } from '@/core/basics/time/day';
import type { DatabaseTransaction } from '../db/database';
import { bankCursors } from '../db/schema/bank';
import { bills } from '../db/schema/bills';
import { notifierFor } from '../push/notifier';
import type { Services } from '../services';
import { changeBudget } from '../sync/changeBudget';
import { accountIdOf, followAccounts, isLink, linksOf, readAccounts, updateAccounts } from './accounts';
import { type Connection, openConnection, TooSlow } from './connection';
import { NeedsReauth, type ProviderAccount } from './provider';

/** A longer statement is read on from the same place at the next sync. */
const MOST_PAGES = 50;

export interface SyncResult {
  /** False when any account could not be brought up to date. */
  ok: boolean;
  /** How many accounts are linked. */
  accounts: number;
}

export type ErrorLog = { warn(details: object, text: string): void };

function troubleFrom(error: unknown): Partial<BankAccount> {
  if (error instanceof NeedsReauth) return { status: 'needs_reauth', problem: null };
  return { problem: error instanceof TooSlow ? 'slow' : 'refused' };
}

/** One-off bills that were paid long ago are left out, so that they add nothing to a sync. */
async function payableBillIds(tx: DatabaseTransaction, { userId, today }: Occasion): Promise<Id[]> {
  const isOpen = or(bills.recurring, isNull(bills.lastPaidOn), gte(bills.lastPaidOn, addMonths(today, -2)));
  const rows = await tx
    .select({ id: bills.id })
    .from(bills)
    .where(and(eq(bills.userId, userId), eq(bills.deleted, false), isOpen));
  return rows.map(({ id }) => id);
}

/** Each page commits with its cursor. The bank is never called inside a transaction. */
async function syncAccount(
  services: Services,
  { bank, occasion, write }: Connection,
  account: ProviderAccount,
  ownMasks: string[],
): Promise<void> {
  if (account.needsReauth) throw new NeedsReauth();
  const { userId, today, at } = occasion;
  const accountId = accountIdOf(account);

  for (let pages = 0; pages < MOST_PAGES; pages += 1) {
    const [link] = await linksOf(services.db, userId, accountId);
    if (!link) return;
    const page = await bank.syncTransactions(account.accountId, link.cursor);
    const lines = page.transactions.flatMap((sent) => readLine(sent, today, ownMasks) ?? []);
    const removedTxnIds = page.removedTxnIds.filter((id) => bankIdField.safeParse(id).success);

    const paychecks = await write(async (tx) => {
      // Another sync has read this page already, and the cursor must not go back.
      if ((await linksOf(tx, userId, accountId))[0]?.cursor !== link.cursor) return 0;
      await tx.update(bankCursors).set({ cursor: page.cursor }).where(isLink(userId, accountId));
      const billIds = await payableBillIds(tx, occasion);
      return changeBudget(tx, occasion, (context) => {
        const fresh = { balanceCents: account.balanceCents, lastSyncedAt: at };
        context.update('bankAccounts', accountId, {
          status: 'active',
          problem: null,
          ...(!page.hasMore && fresh),
        });
        return importPage(context, { accountId, lines, removedTxnIds, billIds });
      });
    });
    if (paychecks) {
      // No amount or payer, as it can show on a locked phone.
      const push = { kind: 'paycheck_found', title: 'Your paycheck is in', body: 'Split it with one tap.' };
      await notifierFor(services).send(userId, push);
    }
    if (paychecks === undefined || !page.hasMore) return;
  }
}

/** Brings a user's accounts up to date. A failure is noted on the account, whose figures stay as they were. */
export async function syncBank(services: Services, userId: Id, log: ErrorLog): Promise<SyncResult> {
  const connection = await openConnection(services, userId);
  if (!connection) return { ok: true, accounts: 0 };
  const { bank, occasion, write } = connection;

  let ok = true;
  async function noting(accountIds: Id[], work: () => Promise<void>): Promise<void> {
    await work().catch(async (err: unknown) => {
      ok = false;
      if (!(err instanceof NeedsReauth)) log.warn({ err }, 'bank sync failed');
      await write((tx) => updateAccounts(tx, occasion, accountIds, troubleFrom(err)));
    });
  }

  const before = await linksOf(services.db, userId);
  await noting(
    before.map(({ accountId }) => accountId),
    async () => {
      const shared = readAccounts(await bank.listAccounts());
      await write((tx) => followAccounts(tx, occasion, shared, before));
      const masks = shared.map(({ mask }) => mask);
      await Promise.all(
        shared.map((account) =>
          noting([accountIdOf(account)], () => syncAccount(services, connection, account, masks)),
        ),
      );
    },
  );
  return { ok, accounts: (await linksOf(services.db, userId)).length };
}
