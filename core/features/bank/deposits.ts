import { PRESET_SPLITS, splitColumns, splitOf } from '@/core/features/buckets/split';
import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { addIncome, allocate, setIncomeDeleted } from '@/core/features/income/allocate';
import { checksOf } from '@/core/features/income/moved';
import type { Income } from '@/core/features/income/records';
import { followIncome } from '@/core/features/tabs/repayments';
import { updatePayee } from './payees';
import type { BankRow } from './records';
import { isPay, ownAmount } from './sides';

/** A waiting paycheck keeps the income that it was found with, though its line may have a new id. */
export const depositIncomeId = (row: BankRow): Id => row.entryId ?? nameId('bank income', row.bankTxnId);

/** Writes a deposit's own income, over one that was pending or taken away. */
export function putIncome(
  context: CommandContext,
  row: BankRow,
  fields: Pick<Income, 'kind' | 'status'> & Partial<Income>,
): Id {
  const id = depositIncomeId(row);
  const setting = context.get('splitSettings', context.userId);
  const income = {
    id,
    amountCents: row.amountCents,
    date: row.date,
    source: row.merchant,
    bankTxnId: row.bankTxnId,
    loggedOn: context.today,
    ...splitColumns(setting ? splitOf(setting) : PRESET_SPLITS.balanced),
    ...fields,
  };
  if (addIncome(context, income)) return id;
  setIncomeDeleted(context, id, false);
  context.update('incomes', id, income);
  allocate(context, id);
  return id;
}

function editIncome(context: CommandContext, id: Id, fields: Partial<Income>): void {
  context.update('incomes', id, fields);
  allocate(context, id);
  followIncome(context, id);
}

/** Gives the user's own income the day and the answers of the one that it replaces. */
function inherit(context: CommandContext, typed: Income, placed: Income): void {
  editIncome(context, typed.id, {
    date: placed.date,
    amountCents: placed.amountCents,
    leftoverChoice: placed.leftoverChoice ?? undefined,
    overspendChoice: placed.overspendChoice ?? undefined,
    ...(placed.kind === typed.kind && {
      held: placed.held,
      jobId: typed.jobId ?? placed.jobId,
      splitAt: placed.splitAt,
    }),
  });
}

export function joinDeposit(context: CommandContext, row: BankRow, typed: Income): void {
  const placed = row.entryId ? context.get('incomes', row.entryId) : undefined;
  const giveChecks = placed?.status === 'split' && checksOf(context, placed.id);
  if (placed && giveChecks) inherit(context, typed, placed);
  withdrawDeposit(context, row);
  if (giveChecks) giveChecks(typed.id);
  // A friend who repays every month is no employer.
  if (context.get('repayments', typed.id)) updatePayee(context, row, { notPaycheck: true });
  editIncome(context, typed.id, { bankTxnId: row.bankTxnId, amountCents: row.amountCents });
  context.update('bankRows', row.id, {
    outcome: 'joined',
    entryId: typed.id,
    typedCents: typed.amountCents,
    question: null,
  });
}

/** Takes a deposit out of the budget. An income that the user made stays, at their own amount. */
export function withdrawDeposit(context: CommandContext, row: BankRow): void {
  const { outcome, entryId } = row;
  if (!entryId) return;
  if (outcome !== 'joined') {
    context.remove('repayments', entryId);
    return setIncomeDeleted(context, entryId, true);
  }
  const income = context.get('incomes', entryId);
  if (income) editIncome(context, entryId, { bankTxnId: null, amountCents: ownAmount(income, row) });
}

/** Leaves a credit for the user to place. One that looks like pay gets an income that counts in no figure yet. */
export function leaveWaiting(context: CommandContext, row: BankRow): void {
  if (!isPay(context, row)) return;
  const entryId = putIncome(context, row, { kind: 'paycheck', status: 'pending_split' });
  context.update('bankRows', row.id, { entryId });
}
