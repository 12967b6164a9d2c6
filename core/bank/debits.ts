import { followTransaction, paysABill, recordPayment } from '@/core/bills/payments';
import type { Bucket } from '@/core/buckets/buckets';
import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { newTransaction } from '@/core/spending/newTransaction';
import type { Transaction } from '@/core/spending/records';
import { replaceExpense } from '@/core/spending/replaceExpense';
import { matchBill } from './billMatch';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { ownAmount, typedTwin, wasToldApart } from './twins';

/** Money to a broker is Invest every time. A shop that once sold a goal is not Goals every time. */
function bucketFor(budget: Budget, row: BankRow, previous: Transaction | undefined): Bucket {
  if (previous?.bucket === 'invest') return 'invest';
  return budget.get('bankAccounts', row.accountId)?.type === 'savings' ? 'save' : 'spend';
}

/** Gives a debit an expense of its own. */
export function addExpense(budget: Budget, row: BankRow, outcome: 'imported' | 'separated'): Id {
  const id = nameId('bank expense', row.bankTxnId);
  const payee = payeeOf(budget, row);
  const previous = payee.lastEntryId ? budget.get('transactions', payee.lastEntryId) : undefined;
  // Put, since a charge that was joined and then separated has had this id before.
  budget.put(
    'transactions',
    newTransaction(budget, {
      id,
      amountCents: row.amountCents,
      merchant: row.merchant,
      date: row.date,
      bucket: bucketFor(budget, row, previous),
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

export function joinDebit(budget: Budget, row: BankRow, typed: Transaction): Id {
  const { amountCents, bankTxnId, accountId } = row;
  if (row.entryId) replaceExpense(budget, row.entryId, typed.id);
  budget.update('transactions', typed.id, { amountCents, bankTxnId, bankAccountId: accountId });
  budget.put('bankRows', { ...row, outcome: 'joined', entryId: typed.id, typedCents: typed.amountCents });
  return typed.id;
}

/** Gives a joined expense back as the user made it. */
export function unjoinExpense(budget: Budget, row: BankRow): void {
  const entry = row.entryId && budget.get('transactions', row.entryId);
  if (!entry) return;
  budget.update('transactions', entry.id, {
    amountCents: ownAmount(entry, row),
    bankTxnId: null,
    bankAccountId: null,
  });
}

function typedExpenseFor(budget: Budget, row: BankRow): Transaction | undefined {
  const twin = typedTwin(budget, 'transactions', row);
  return twin && !wasToldApart(budget, twin, row) ? twin : undefined;
}

/** Joins a debit to what the user already entered, or adds it, and checks off the bill that it pays. */
export function placeDebit(budget: Budget, row: BankRow, billIds: readonly Id[]): void {
  const bill = matchBill(budget, row, billIds);
  const typed = bill?.markedPaid ?? typedExpenseFor(budget, row);
  const entryId = typed
    ? joinDebit(budget, row, typed)
    : (row.entryId ?? addExpense(budget, row, 'imported'));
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
