import { followTransaction, recordPayment } from '@/core/bills/payments';
import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { newTransaction } from '@/core/spending/newTransaction';
import type { Transaction } from '@/core/spending/records';
import { matchBill } from './billMatch';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { typedTwin } from './twins';

const paysABill = (budget: Budget, entryId: Id): boolean =>
  budget.where('billPayments', 'transactionId', entryId).length > 0;

/** Gives a debit an expense of its own. */
export function addExpense(budget: Budget, row: BankRow, outcome: 'imported' | 'separated'): Id {
  const id = nameId('bank expense', row.bankTxnId);
  const payee = payeeOf(budget, row);
  const previous = payee.lastEntryId ? budget.get('transactions', payee.lastEntryId) : undefined;
  budget.insert(
    'transactions',
    newTransaction(budget, {
      id,
      amountCents: row.amountCents,
      merchant: row.merchant,
      date: row.date,
      bucket: budget.get('bankAccounts', row.accountId)?.type === 'savings' ? 'save' : 'spend',
      category: previous?.category ?? row.category,
      origin: 'bank',
      bankTxnId: row.bankTxnId,
      bankAccountId: row.accountId,
    }),
  );
  budget.update('bankPayees', payee.id, { lastEntryId: id });
  budget.put('bankRows', { ...row, outcome, entryId: id, typedCents: null });
  return id;
}

function join(budget: Budget, row: BankRow, typed: Transaction): Id {
  const { amountCents, bankTxnId, accountId } = row;
  if (row.entryId) budget.remove('transactions', row.entryId);
  budget.update('transactions', typed.id, { amountCents, bankTxnId, bankAccountId: accountId });
  budget.put('bankRows', { ...row, outcome: 'joined', entryId: typed.id, typedCents: typed.amountCents });
  return typed.id;
}

/** Gives a joined expense back as the user made it, keeping an amount that they have changed since. */
export function unjoinExpense(budget: Budget, { entryId, amountCents, typedCents }: BankRow): void {
  const entry = entryId && budget.get('transactions', entryId);
  if (!entry) return;
  budget.update('transactions', entry.id, {
    amountCents: (entry.amountCents === amountCents && typedCents) || undefined,
    bankTxnId: null,
    bankAccountId: null,
  });
}

/** Joins a debit to what the user already entered, or adds it, and checks off the bill that it pays. */
export function placeDebit(budget: Budget, row: BankRow, billIds: readonly Id[]): void {
  const bill = matchBill(budget, row, billIds);
  const typed = bill?.markedPaid ?? typedTwin(budget, 'transactions', row);
  const entryId = typed ? join(budget, row, typed) : (row.entryId ?? addExpense(budget, row, 'imported'));
  if (!bill || paysABill(budget, entryId)) return;
  recordPayment(budget, bill.billId, bill.dueOn, entryId);
  if (!typed) budget.update('transactions', entryId, { category: 'bills' });
}

/** Hands a pending charge's expense on to its newer version. The user's edits, or their delete, stay. */
export function settleDebit(budget: Budget, pending: BankRow, row: BankRow, billIds: readonly Id[]): void {
  budget.update('bankRows', pending.id, { outcome: 'replaced', entryId: null });
  budget.put('bankRows', row);
  const stored = row.entryId && budget.peek('transactions', row.entryId);
  if (!stored) return;
  const { id, amountCents } = stored.row;
  budget.put('transactions', {
    ...stored.row,
    bankTxnId: row.bankTxnId,
    amountCents: amountCents === pending.amountCents ? row.amountCents : amountCents,
  });
  if (stored.deleted) budget.remove('transactions', id);
  // With the tip on, or its full name, it may now match an entry or a bill.
  else if (row.outcome === 'imported' && !paysABill(budget, id)) placeDebit(budget, row, billIds);
}

export function withdrawDebit(budget: Budget, row: BankRow): void {
  if (row.outcome === 'joined') return unjoinExpense(budget, row);
  if (!row.entryId) return;
  budget.remove('transactions', row.entryId);
  followTransaction(budget, row.entryId);
}
