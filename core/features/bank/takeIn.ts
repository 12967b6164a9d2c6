import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { billsOf } from './billMatch';
import { handOver } from './handOver';
import { adoptFormerKey } from './merchants/formerKey';
import { sight } from './payees';
import { placeRows } from './place';
import { type BankRow, bankRowId, isFoundPaycheck, stands } from './records';
import { findRepeats, tradeDays } from './repeats';
import { recogniseFiles } from './sameAccount';
import { JOIN_DAYS } from './sameMoney';
import { type Line, newRow, type Statement } from './statement';
import { detectSubscriptions } from './subscriptions';

/** An earlier line could be the charge of no entry that a counted line could also be. */
export const historyKeptFrom = ({ countsFrom }: Pick<Statement, 'countsFrom'>): Day =>
  addDays(countsFrom, -2 * JOIN_DAYS);

const shownBy = ({ feeds }: BankRow, feed: string): string[] => [
  ...feeds.filter((each) => each !== feed),
  feed,
];

/** Follows a line that was sent before, or the hold that it posts. Answers undefined for a line that is new. */
function followKnown(context: CommandContext, { feed }: Statement, line: Line): Id[] | undefined {
  const id = bankRowId(line.bankTxnId);
  const known = context.get('bankRows', id);
  const { replacesTxnId, bankTxnId, amountCents, merchant, merchantKey, pending } = line;
  const earlier = known ?? (replacesTxnId ? context.get('bankRows', bankRowId(replacesTxnId)) : undefined);
  if (!earlier) return undefined;
  const feeds = shownBy(earlier, feed);
  const isSameHold = known && pending && known.amountCents === amountCents;
  if (earlier.pending && stands(earlier) && line.direction === 'debit' && !isSameHold) {
    // The money was spent on the day of the purchase, not the day it posted.
    handOver(context, earlier, { id, bankTxnId, amountCents, merchant, merchantKey, pending, feeds });
    // With the tip on, or its full name, it may now match an entry or a bill.
    return [id];
  }
  if (known && !known.feeds.includes(feed)) context.update('bankRows', id, { feeds });
  return known && [];
}

/** The linked bank takes a line over, since only it can post or withdraw it. A file just vouches for it. */
function followRepeat(context: CommandContext, statement: Statement, row: BankRow, stored: BankRow): Id[] {
  const { id, bankTxnId, amountCents, pending } = row;
  const feeds = shownBy(stored, statement.feed);
  const isWallets = context.get('bankAccounts', stored.accountId)?.type === 'wallet';
  const accountId = isWallets ? stored.accountId : row.accountId;
  const facts = statement.covers ? {} : { id, bankTxnId, pending, accountId };
  const shownOn = statement.covers && row.date < stored.date ? row.date : null;
  if (statement.covers && amountCents === stored.amountCents)
    context.update('bankRows', stored.id, { feeds, shownOn });
  else handOver(context, stored, { ...facts, amountCents, feeds, shownOn });

  const standingId = facts.id ?? stored.id;
  if (stored.outcome !== 'history') return amountCents === stored.amountCents ? [] : [standingId];
  if (row.date < statement.countsFrom) return [];
  context.update('bankRows', standingId, { outcome: row.outcome });
  return [standingId];
}

/** Answers its id if it counts. */
function store(context: CommandContext, statement: Statement, row: BankRow): Id[] {
  const isHistory = row.date < statement.countsFrom;
  if (!isHistory || !row.pending) sight(context, row);
  if (row.date < historyKeptFrom(statement)) return [];
  context.put('bankRows', isHistory ? { ...row, outcome: 'history' } : row);
  return isHistory ? [] : [row.id];
}

function putAccount(context: CommandContext, { account, feed }: Statement): void {
  const stored = context.get('bankAccounts', account.id);
  if (!stored) context.put('bankAccounts', { ...account, providerItemId: feed });
  // An account that two imports have filled outlives the undoing of either.
  else if (stored.status === 'file' && stored.providerItemId !== feed)
    context.update('bankAccounts', account.id, { providerItemId: '' });
}

/** Brings lines from the linked bank or a file into the budget, and answers how many paychecks it found. Safe to repeat. */
export function takeInLines(context: CommandContext, statement: Statement): number {
  putAccount(context, statement);
  const recognised = recogniseFiles(context, statement);
  const lines = [...statement.lines].sort((a, b) => compareText(a.date, b.date));
  const toPlace: Id[] = [];
  const fresh = new Map<string, Line>();
  const holds = new Map<string, Line>();
  for (const line of lines) {
    adoptFormerKey(context, line, line.formerKey);
    const followed = followKnown(context, statement, line);
    if (followed) toPlace.push(...followed);
    else if (fresh.get(line.bankTxnId)?.pending !== false) {
      fresh.set(line.bankTxnId, { ...line, date: fresh.get(line.bankTxnId)?.date ?? line.date });
      if (line.replacesTxnId && line.replacesTxnId !== line.bankTxnId) holds.set(line.replacesTxnId, line);
    }
  }
  // A hold can come with its posted version, or after it.
  holds.forEach((posted, holdId) => {
    const hold = fresh.get(holdId);
    fresh.delete(holdId);
    if (hold) fresh.set(posted.bankTxnId, { ...posted, date: hold.date });
    if (posted.date < historyKeptFrom(statement)) return;
    const row = newRow(statement, { ...posted, bankTxnId: holdId, pending: true }, bankRowId(holdId));
    context.insert('bankRows', { ...row, outcome: 'replaced' });
  });

  const rows = tradeDays(
    context,
    statement,
    [...fresh.values()].map((line) => newRow(statement, line, bankRowId(line.bankTxnId))),
  );
  const repeats = findRepeats(context, statement, rows, recognised);
  for (const row of rows) {
    const stored = repeats.get(row.id);
    toPlace.push(
      ...(stored ? followRepeat(context, statement, row, stored) : store(context, statement, row)),
    );
  }
  placeRows(context, [...new Set(toPlace)], billsOf(context, statement.billIds));

  const debits = lines.filter(({ direction }) => direction === 'debit');
  const merchants = new Map(debits.map(({ merchantKey, merchant }) => [merchantKey, merchant]));
  merchants.forEach((merchant, key) => detectSubscriptions(context, merchant, key));
  return toPlace.flatMap((id) => context.get('bankRows', id) ?? []).filter(isFoundPaycheck).length;
}
