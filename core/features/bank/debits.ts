import { followTransaction, paysABill, recordPayment } from '@/core/features/bills/payments';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { newTransaction } from '@/core/features/spending/newTransaction';
import type { Transaction } from '@/core/features/spending/records';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import { matchBill } from './billMatch';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { ownAmount, typedTwin, wasToldApart } from './twins';

/** Money to a broker is Invest every time. A shop that once sold a goal is not Goals every time. */
function bucketFor(context: CommandContext, row: BankRow, previous: Transaction | undefined): Bucket {
  if (previous?.bucket === 'invest') return 'invest';
  return context.get('bankAccounts', row.accountId)?.type === 'savings' ? 'save' : 'spend';
}

/** Gives a debit an expense of its own. */
export function addExpense(context: CommandContext, row: BankRow, outcome: 'imported' | 'separated'): Id {
  const id = nameId('bank expense', row.bankTxnId);
  const payee = payeeOf(context, row);
  const previous = payee.lastEntryId ? context.get('transactions', payee.lastEntryId) : undefined;
  // Put, since a charge that was joined and then separated has had this id before.
  context.put(
    'transactions',
    newTransaction(context, {
      id,
      amountCents: row.amountCents,
      merchant: row.merchant,
      date: row.date,
      bucket: bucketFor(context, row, previous),
      category: previous?.category ?? row.category,
      origin: 'bank',
      bankTxnId: row.bankTxnId,
      bankAccountId: row.accountId,
    }),
  );
  context.update('bankPayees', payee.id, { lastEntryId: id });
  context.put('bankRows', { ...row, outcome, entryId: id, typedCents: null });
  return id;
}

export function joinDebit(context: CommandContext, row: BankRow, typed: Transaction): Id {
  const { amountCents, bankTxnId, accountId } = row;
  if (row.entryId) replaceExpense(context, row.entryId, typed.id);
  context.update('transactions', typed.id, { amountCents, bankTxnId, bankAccountId: accountId });
  context.put('bankRows', { ...row, outcome: 'joined', entryId: typed.id, typedCents: typed.amountCents });
  return typed.id;
}

/** Gives a joined expense back as the user made it. */
export function unjoinExpense(context: CommandContext, row: BankRow): void {
  const entry = row.entryId && context.get('transactions', row.entryId);
  if (!entry) return;
  context.update('transactions', entry.id, {
    amountCents: ownAmount(entry, row),
    bankTxnId: null,
    bankAccountId: null,
  });
}

function typedExpenseFor(context: CommandContext, row: BankRow): Transaction | undefined {
  const twin = typedTwin(context, 'transactions', row);
  return twin && !wasToldApart(context, twin, row) ? twin : undefined;
}

/** Joins a debit to what the user already entered, or adds it, and checks off the bill that it pays. */
export function placeDebit(context: CommandContext, row: BankRow, billIds: readonly Id[]): void {
  const bill = matchBill(context, row, billIds);
  const typed = bill?.markedPaid ?? typedExpenseFor(context, row);
  const entryId = typed
    ? joinDebit(context, row, typed)
    : (row.entryId ?? addExpense(context, row, 'imported'));
  if (!bill || paysABill(context, entryId)) return;
  recordPayment(context, bill.billId, bill.dueOn, entryId);
  if (!typed) context.update('transactions', entryId, { category: 'bills' });
}

/** Hands a pending charge's expense on to its newer version. The user's edits, or their delete, stay. */
export function settleDebit(
  context: CommandContext,
  pending: BankRow,
  row: BankRow,
  billIds: readonly Id[],
): void {
  context.update('bankRows', pending.id, { outcome: 'replaced', entryId: null });
  context.put('bankRows', row);
  const stored = row.entryId && context.peek('transactions', row.entryId);
  if (!stored) return;
  const { id, amountCents } = stored.row;
  context.put('transactions', {
    ...stored.row,
    bankTxnId: row.bankTxnId,
    amountCents: amountCents === pending.amountCents ? row.amountCents : amountCents,
  });
  if (stored.deleted) context.remove('transactions', id);
  // With the tip on, or its full name, it may now match an entry or a bill.
  else if (row.outcome === 'imported' && !paysABill(context, id)) placeDebit(context, row, billIds);
}

export function withdrawDebit(context: CommandContext, row: BankRow): void {
  if (row.outcome === 'joined') return unjoinExpense(context, row);
  if (!row.entryId) return;
  context.remove('transactions', row.entryId);
  followTransaction(context, row.entryId);
}
