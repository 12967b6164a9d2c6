import { BUCKETS } from '@/core/buckets/buckets';
import { PRESET_SPLITS, splitColumns, splitOf } from '@/core/buckets/split';
import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { addIncome, allocate, allocationId, setIncomeDeleted } from '@/core/income/allocate';
import type { Income } from '@/core/income/records';
import { followIncome } from '@/core/tabs/repayments';
import { isPaycheck } from './patterns';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { ownAmount, typedTwin } from './twins';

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

function editIncome(budget: Budget, id: Id, fields: Partial<Income>): void {
  budget.update('incomes', id, fields);
  allocate(budget, id);
  followIncome(budget, id);
}

/** Gives the user's own income the day, the answers and the checked moves of the one that it replaces. */
function inherit(budget: Budget, typed: Income, placed: Income): void {
  editIncome(budget, typed.id, {
    date: placed.date,
    leftoverChoice: placed.leftoverChoice ?? undefined,
    overspendChoice: placed.overspendChoice ?? undefined,
  });
  for (const bucket of BUCKETS) {
    const done = budget.get('allocations', allocationId(placed.id, bucket));
    if (!done?.moved) continue;
    const { moved, movedAt, movedOn } = done;
    budget.update('allocations', allocationId(typed.id, bucket), { moved, movedAt, movedOn });
  }
}

export function joinDeposit(budget: Budget, row: BankRow, typed: Income): void {
  const placed = row.entryId ? budget.get('incomes', row.entryId) : undefined;
  if (placed?.status === 'split') inherit(budget, typed, placed);
  withdrawDeposit(budget, row);
  editIncome(budget, typed.id, { bankTxnId: row.bankTxnId, amountCents: row.amountCents });
  budget.put('bankRows', { ...row, outcome: 'joined', entryId: typed.id, typedCents: typed.amountCents });
}

/** Takes a deposit out of the budget. An income that the user made stays, at their own amount. */
export function withdrawDeposit(budget: Budget, row: BankRow): void {
  const { outcome, entryId } = row;
  if (!entryId) return;
  if (outcome !== 'joined') return setIncomeDeleted(budget, entryId, true);
  const income = budget.get('incomes', entryId);
  if (income) editIncome(budget, entryId, { bankTxnId: null, amountCents: ownAmount(income, row) });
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
