import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { importPage } from '@/core/features/bank/importPage';
import type { BankAccount } from '@/core/features/bank/records';
import { bankIdField, readLine } from '@/core/features/bank/statement';
import type { Occasion } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { addMonths } from '@/core/basics/time/day';
import { sha256 } from '../auth/hash';
import type { DatabaseTransaction } from '../db/database';
import { bankCursors } from '../db/schema/bank';
import { bills } from '../db/schema/bills';
import { notifierFor } from '../push/notifier';
import type { Services } from '../services';
import { changeBudget } from '../sync/changeBudget';
import { accountIdOf, followAccounts, isLink, linksOf, readAccounts, updateAccounts } from './accounts';
import { type Connection, openConnection, TooSlow } from './connection';
import { NeedsReauth, type ProviderAccount, type TransactionPage } from './provider';

/** A longer statement is read on from the same place at the next sync. */
const MOST_PAGES = 50;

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

const hashOf = ({ transactions, removedTxnIds }: TransactionPage): string =>
  sha256(JSON.stringify([transactions, removedTxnIds]));

/** Whether saving this page would change nothing but a time of sync that is later than `notedSince`. */
function isOldNews(
  { link, account }: Connection['linked'][number],
  { balanceCents }: ProviderAccount,
  page: TransactionPage,
  notedSince: number,
): boolean {
  const isEmpty = page.transactions.length + page.removedTxnIds.length === 0;
  const isInOrder = account.status === 'active' && !account.problem && account.balanceCents === balanceCents;
  const isNoted = account.lastSyncedAt !== null && Date.parse(account.lastSyncedAt) > notedSince;
  return isInOrder && isNoted && !page.hasMore && (isEmpty || hashOf(page) === link.pageHash);
}

/** Each page commits with its cursor. The bank is never called inside a transaction. */
async function syncAccount(
  services: Services,
  { bank, occasion, linked, write }: Connection,
  account: ProviderAccount,
  ownMasks: string[],
  notedSince: number,
): Promise<void> {
  if (account.needsReauth) throw new NeedsReauth();
  const { userId, today, at } = occasion;
  const accountId = accountIdOf(account);

  for (let pages = 0; pages < MOST_PAGES; pages += 1) {
    const known = pages === 0 ? linked.find(({ link }) => link.accountId === accountId) : undefined;
    const link = known?.link ?? (await linksOf(services.db, userId, accountId))[0];
    if (!link) return;
    const page = await bank.syncTransactions(account.accountId, link.cursor);
    if (known && isOldNews(known, account, page, notedSince)) return;
    const lines = page.transactions.flatMap((sent) => readLine(sent, today, ownMasks) ?? []);
    const removedTxnIds = page.removedTxnIds.filter((id) => bankIdField.safeParse(id).success);

    const paychecks = await write(async (tx) => {
      // Another sync has read this page already, and the cursor must not go back.
      if ((await linksOf(tx, userId, accountId))[0]?.cursor !== link.cursor) return 0;
      await tx
        .update(bankCursors)
        .set({ cursor: page.cursor, pageHash: hashOf(page) })
        .where(isLink(userId, accountId));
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

/**
 * Brings a user's accounts up to date, and answers whether all of them are. A failure is noted on the account,
 * whose figures stay as they were.
 * With nothing new, the time of the sync is written only if the last one written is `noteAfterMs` old.
 */
export async function syncBank(
  services: Services,
  userId: Id,
  log: ErrorLog,
  noteAfterMs = 0,
): Promise<boolean> {
  const connection = await openConnection(services, userId);
  if (!connection) return true;
  const { bank, occasion, linked, linkingSince, keptOut, write } = connection;
  const notedSince = Date.parse(occasion.at) - noteAfterMs;

  let ok = true;
  async function noting(accountIds: Id[], work: () => Promise<void>): Promise<void> {
    await work().catch(async (err: unknown) => {
      ok = false;
      if (!(err instanceof NeedsReauth)) log.warn({ err }, 'bank sync failed');
      await write((tx) => updateAccounts(tx, occasion, accountIds, troubleFrom(err)));
    });
  }

  const before = linked.map(({ link }) => link);
  await noting(
    before.map(({ accountId }) => accountId),
    async () => {
      const listed = readAccounts(await bank.listAccounts());
      const unwanted = listed.filter((account) => keptOut.includes(accountIdOf(account)));
      await Promise.allSettled(unwanted.map(({ accountId }) => bank.unlink(accountId)));
      const shared = listed.filter((account) => !unwanted.includes(account));
      const ids = shared.map(accountIdOf);
      if (ids.length !== before.length || before.some(({ accountId }) => !ids.includes(accountId))) {
        await write((tx) => followAccounts(tx, occasion, shared, before, linkingSince));
      }
      const masks = shared.map(({ mask }) => mask);
      await Promise.all(
        shared.map((account) =>
          noting([accountIdOf(account)], () => syncAccount(services, connection, account, masks, notedSince)),
        ),
      );
    },
  );
  return ok;
}
