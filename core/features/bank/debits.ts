import { followTransaction, paysABill, recordPayment } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { CommandContext } from '@/core/basics/commands/command';
import { nameId } from '@/core/basics/ids';
import { newTransaction } from '@/core/features/spending/newTransaction';
import type { Transaction } from '@/core/features/spending/records';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import type { Day } from '@/core/basics/time/day';
import { billClaimOf } from './billMatch';
import { namesAgree } from './names';
import { live } from './nearby';
import { payeeOf, updatePayee } from './payees';
import type { BankRow } from './records';
import { billNames, ownAmount, ownDate } from './sides';

/** Money to a broker is Invest every time. A shop that once sold a goal is not Goals every time. */
function bucketFor(context: CommandContext, row: BankRow, previous: Transaction | undefined): Bucket {
  if (previous?.bucket === 'invest') return 'invest';
  return context.get('bankAccounts', row.accountId)?.type === 'savings' ? 'save' : 'spend';
}

/** A typed expense is Other until the user picks something. */
const isChosen = (expense: Transaction | undefined): expense is Transaction =>
  !!expense && (expense.origin === 'bank' || expense.category !== 'other');

/** Gives a debit an expense of its own. */
export function addExpense(context: CommandContext, row: BankRow): void {
  const id = nameId('bank expense', row.bankTxnId);
  const previous = live(context, 'transactions', payeeOf(context, row).lastEntryId);
  // Put, since a charge that was joined and then separated has had this id before.
  context.put(
    'transactions',
    newTransaction(context, {
      id,
      amountCents: row.amountCents,
      merchant: row.merchant,
      date: row.date,
      bucket: bucketFor(context, row, previous),
      category: isChosen(previous) ? previous.category : row.category,
      origin: 'bank',
      bankTxnId: row.bankTxnId,
      bankAccountId: row.accountId,
    }),
  );
  updatePayee(context, row, { lastEntryId: id });
  context.update('bankRows', row.id, { outcome: 'imported', entryId: id });
}

/** The money was spent by the earlier of the two days. Typed late, it would fall in a later pay period. */
export function joinDebit(context: CommandContext, row: BankRow, typed: Transaction): void {
  const { amountCents, bankTxnId, accountId } = row;
  const typedOn = typed.date > row.date ? typed.date : null;
  const date = typedOn ? row.date : typed.date;
  context.update('transactions', typed.id, { amountCents, date, bankTxnId, bankAccountId: accountId });
  if (row.entryId) replaceExpense(context, row.entryId, typed.id);
  followTransaction(context, typed.id);
  updatePayee(context, row, { lastEntryId: typed.id });
  context.update('bankRows', row.id, {
    outcome: 'joined',
    entryId: typed.id,
    typedCents: typed.amountCents,
    typedOn,
    question: null,
  });
}

/** Takes a debit out of the budget. An expense that the user made stays, as they made it. */
export function withdrawDebit(context: CommandContext, row: BankRow): void {
  const entry = live(context, 'transactions', row.entryId);
  if (!entry) return;
  if (row.outcome !== 'joined') context.remove('transactions', entry.id);
  else {
    const own = { amountCents: ownAmount(entry, row), date: ownDate(entry, row) };
    context.update('transactions', entry.id, { ...own, bankTxnId: null, bankAccountId: null });
  }
  followTransaction(context, entry.id);
}

export function payBillWith(context: CommandContext, row: BankRow, bill: Bill, dueOn: Day): void {
  recordPayment(context, bill.id, dueOn, row.entryId!);
  if (row.outcome !== 'joined') context.update('transactions', row.entryId!, { category: 'bills' });
}

/** Checks off the unpaid bill that a debit names. */
export function checkOffBill(context: CommandContext, row: BankRow, bills: readonly Bill[]): void {
  const claim = billClaimOf(context, row, bills);
  if (!claim || claim.markedPaid || !live(context, 'transactions', row.entryId)) return;
  if (!paysABill(context, row.entryId!)) payBillWith(context, row, claim.bill, claim.dueOn);
}

/** So that next month's charge needs no question. */
export function learnStatementName(
  context: CommandContext,
  bill: Bill | undefined,
  row: BankRow | undefined,
): void {
  if (bill && row && !billNames(bill).some((name) => namesAgree(name, row.merchant)))
    context.update('bills', bill.id, { matchMerchant: row.merchant });
}
