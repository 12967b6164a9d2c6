import { PRESET_SPLITS, splitColumns, splitOf } from '@/core/buckets/split';
import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { addIncome, allocate, setIncomeDeleted } from '@/core/income/allocate';
import type { Income } from '@/core/income/records';
import { isPaycheck } from './patterns';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { typedTwin } from './twins';

export const depositIncomeId = (row: BankRow): Id => nameId('bank income', row.bankTxnId);

/** Writes a deposit's own income, over one that was pending or taken away. */
export function putIncome(
  budget: Budget,
  row: BankRow,
  fields: Pick<Income, 'kind' | 'status'> & Partial<Income>,
): Id {
  const id = depositIncomeId(row);
  const setting = budget.get('splitSettings', budget.userId);
  const income = {
    id,
    amountCents: row.amountCents,
    date: row.date,
    source: row.merchant,
    bankTxnId: row.bankTxnId,
    loggedOn: budget.today,
    ...splitColumns(setting ? splitOf(setting) : PRESET_SPLITS.balanced),
    ...fields,
  };
  if (addIncome(budget, income)) return id;
  setIncomeDeleted(budget, id, false);
  budget.update('incomes', id, income);
  allocate(budget, id);
  return id;
}

export function joinDeposit(budget: Budget, row: BankRow, typed: Income): void {
  withdrawDeposit(budget, row);
  budget.update('incomes', typed.id, { bankTxnId: row.bankTxnId });
  budget.put('bankRows', { ...row, outcome: 'joined', entryId: typed.id });
}

/** Takes a deposit out of the budget. An income that the user made stays. */
export function withdrawDeposit(budget: Budget, { outcome, entryId }: BankRow): void {
  if (!entryId) return;
  if (outcome === 'joined') budget.update('incomes', entryId, { bankTxnId: null });
  else setIncomeDeleted(budget, entryId, true);
}

/** Joins a credit to an income that the user logged, or leaves it waiting. Answers whether it is a new paycheck. */
export function placeCredit(budget: Budget, row: BankRow): boolean {
  const typed = typedTwin(budget, 'incomes', row);
  if (typed) {
    joinDeposit(budget, row, typed);
    return false;
  }
  const payer = payeeOf(budget, row);
  const isPay = !payer.notPaycheck && isPaycheck(row, payer.sightings);
  const entryId = isPay ? putIncome(budget, row, { kind: 'paycheck', status: 'pending_split' }) : null;
  budget.put('bankRows', { ...row, outcome: 'waiting', entryId });
  return isPay;
}
