import { nameId } from '@/core/basics/ids';
import { testBudget } from '@/core/testing/testBudget';
import { addDays } from '@/core/basics/time/day';
import { fileAccount } from '../accounts';
import { waitingDeposits } from '../figures';
import { importPage } from '../importPage';
import { previewLines } from '../preview';
import { openQuestions } from '../questions';
import { readLine } from '../statement';
import { surroundingsIn } from '../surroundings';
import { takeBackLines } from '../takeBack';
import { takeInLines } from '../takeIn';

export const CHECKING = nameId('checking');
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
      addedAt: null,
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
  const firstDay = budget.today;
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
    questions: () => openQuestions(budget.ledger, budget.today),
    /** Takes in a statement file, `batch` lines at a time. Answers its preview, and a function that undoes it. */
    importFile(
      transactions,
      { type = 'checking', mask = '', id = nameId('file', type, mask), batch = 100, ...fields } = {},
    ) {
      const feed = budget.newId();
      const lines = transactions
        .map((each, index) => readLine({ ...each, bankTxnId: `${feed}:${index}` }, budget.today, []))
        .sort((a, b) => a.date.localeCompare(b.date));
      const statement = {
        account:
          budget.ledger.get('bankAccounts', id) ??
          fileAccount(
            { id, bankName: 'File', type, mask },
            { at: `${budget.today}T12:00:00.000Z`, today: budget.today },
          ),
        feed,
        covers: { from: lines[0].date, to: lines.at(-1).date },
        countsFrom: firstDay,
        billIds: all('bills').map((bill) => bill.id),
        ...fields,
      };
      const fates = previewLines(budget.ledger, { ...statement, lines }, surroundingsIn(budget.ledger));
      const inBatches = (take) => {
        for (let at = 0; at < lines.length; at += batch)
          budget.change((rows) => take(rows, { ...statement, lines: lines.slice(at, at + batch) }));
      };
      inBatches(takeInLines);
      return { fates, undo: () => inBatches(takeBackLines) };
    },
    spent: () => all('transactions').map(({ amountCents }) => amountCents),
  });
}
