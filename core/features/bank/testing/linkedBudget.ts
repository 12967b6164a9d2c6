import { nameId } from '@/core/basics/ids';
import { testBudget } from '@/core/testing/testBudget';
import { addDays } from '@/core/basics/time/day';
import { waitingDeposits } from '../figures';
import { importPage } from '../importPage';
import { readLine } from '../statement';

const CHECKING = nameId('checking');
export const SAVINGS = nameId('savings');

export function putAccounts(budget, fields = {}) {
  for (const [id, type, mask] of [
    [CHECKING, 'checking', '4821'],
    [SAVINGS, 'savings', '7730'],
  ]) {
    budget.put('bankAccounts', {
      id,
      type,
      mask,
      providerItemId: 'item',
      bankName: 'Test Bank',
      balanceCents: 20000,
      linkedOn: budget.today,
      lastSyncedAt: budget.at,
      status: 'active',
      problem: null,
      ...fields,
    });
  }
}

export function importInto(
  budget,
  transactions,
  { accountId = CHECKING, removedTxnIds = [], billIds = [] } = {},
) {
  const lines = transactions.flatMap((sent) => readLine(sent, budget.today, ['4821', '7730']) ?? []);
  return importPage(budget, { accountId, lines, removedTxnIds, billIds });
}

/** A test budget with two accounts that were linked today. */
export function linkedBudget(options = {}) {
  const budget = testBudget(options);
  budget.change((rows) => putAccounts(rows));
  let count = 0;
  const sent = (amountCents, descriptor, { daysAgo = 0, ...fields }) => ({
    bankTxnId: `txn-${(count += 1)}`,
    amountCents,
    descriptor,
    date: addDays(budget.today, -daysAgo),
    ...fields,
  });
  const all = (table) => budget.ledger.all(table);

  return Object.assign(budget, {
    all,
    debit: (cents, fields = {}) => sent(-cents, 'SQ *TACO LOCO', fields),
    credit: (cents, fields = {}) => sent(cents, 'CORNER MARKET DES:PAYROLL ID:1', fields),
    /** Answers how many paychecks it found. */
    receive: (transactions, page = {}) =>
      budget.change((rows) =>
        importInto(rows, transactions, { billIds: all('bills').map(({ id }) => id), ...page }),
      ),
    wait: (days) => (budget.today = addDays(budget.today, days)),
    waiting: () => waitingDeposits(budget.ledger),
    spent: () => all('transactions').map(({ amountCents }) => amountCents),
  });
}
