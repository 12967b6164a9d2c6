import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { compareText } from '@/core/basics/text/compareText';
import { placeDebit, settleDebit, withdrawDebit } from './debits';
import { placeCredit, withdrawDeposit } from './deposits';
import { adoptFormerKey } from './merchants/formerKey';
import { addSighting, dropSighting } from './payees';
import { type BankAccount, type BankRow, bankRowId } from './records';
import type { Line } from './statement';
import { detectSubscriptions } from './subscriptions';

export interface StatementPage {
  accountId: Id;
  lines: readonly Line[];
  removedTxnIds: readonly string[];
  /** The bills that a debit might pay. */
  billIds: readonly Id[];
}

const stands = ({ outcome }: BankRow): boolean => outcome !== 'replaced' && outcome !== 'withdrawn';

/** Answers whether the line is a newly found paycheck. */
function importLine(
  context: CommandContext,
  account: BankAccount,
  line: Line,
  billIds: readonly Id[],
): boolean {
  const { replacesTxnId, formerKey, ...facts } = line;
  adoptFormerKey(context, line, formerKey);
  const id = bankRowId(line.bankTxnId);
  const row: BankRow = {
    ...facts,
    id,
    accountId: account.id,
    outcome: 'waiting',
    entryId: null,
    typedCents: null,
  };
  const known = context.get('bankRows', id);
  const earlier = known ?? (replacesTxnId ? context.get('bankRows', bankRowId(replacesTxnId)) : undefined);
  if (known?.pending && line.pending && known.amountCents === line.amountCents) return false;

  if (earlier?.pending && stands(earlier) && line.direction === 'debit') {
    // The money was spent on the day of the purchase, not the day it posted.
    const { date, outcome, entryId, typedCents } = earlier;
    const settled = { ...row, date, outcome, entryId, typedCents };
    dropSighting(context, earlier);
    addSighting(context, settled);
    settleDebit(context, earlier, settled, billIds);
    return false;
  }
  if (known) return false;

  if (line.date < account.linkedOn) {
    if (!line.pending) addSighting(context, row);
    return false;
  }
  // The pending version can arrive after the posted one.
  if (replacesTxnId && replacesTxnId !== line.bankTxnId) {
    const pending = { id: bankRowId(replacesTxnId), bankTxnId: replacesTxnId, pending: true };
    context.insert('bankRows', { ...row, ...pending, outcome: 'replaced' });
  }
  addSighting(context, row);
  if (row.direction === 'credit') return placeCredit(context, row);
  placeDebit(context, row, billIds);
  return false;
}

function withdraw(context: CommandContext, bankTxnId: string): void {
  const row = context.get('bankRows', bankRowId(bankTxnId));
  if (!row || !stands(row)) return;
  (row.direction === 'debit' ? withdrawDebit : withdrawDeposit)(context, row);
  dropSighting(context, row);
  context.update('bankRows', row.id, { outcome: 'withdrawn', entryId: null });
}

/** Brings one page of a statement into the budget, and answers how many paychecks it found. Safe to repeat. */
export function importPage(
  context: CommandContext,
  { accountId, lines, removedTxnIds, billIds }: StatementPage,
): number {
  const account = context.get('bankAccounts', accountId);
  if (!account) return 0;

  const inOrder = [...lines].sort((a, b) => compareText(a.date, b.date));
  const paychecks = inOrder.filter((line) => importLine(context, account, line, billIds)).length;
  // Last, since a bank lists a pending charge as removed in the page that posts it.
  for (const bankTxnId of removedTxnIds) withdraw(context, bankTxnId);

  const debits = inOrder.filter(({ direction }) => direction === 'debit');
  const merchants = new Map(debits.map(({ merchantKey, merchant }) => [merchantKey, merchant]));
  merchants.forEach((merchant, key) => detectSubscriptions(context, merchant, key));
  return paychecks;
}
