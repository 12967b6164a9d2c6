import { paysABill } from '@/core/features/bills/payments';
import type { Id } from '@/core/basics/ids';
import type { Income } from '@/core/features/income/records';
import { derive } from '@/core/basics/ledger/ledger';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Transaction } from '@/core/features/spending/records';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { namesBill } from './billMatch';
import { isWithinPercent } from './patterns';
import type { BankRow } from './records';
import { bankRowsOf, datedWithin, isTyped, JOIN_DAYS, typedTwin } from './twins';

// Import joins only what is certain. These looser matches are put to the user as a question.

/** People round their pay, and log it days late. */
const PAY_PERCENT = 5;
const PAY_DAYS_LATE = 6;
/** A bill such as power changes from month to month. */
const BILL_PERCENT = 50;
const RECENT_DAYS = 35;

type EntryTable = 'transactions' | 'incomes';

/** An entry that the user made, which seems to be money that the bank has brought in too. */
export interface Double {
  typed: Transaction | Income;
  row: BankRow;
}

function live<Table extends EntryTable | 'bills'>(rows: RowSource, table: Table, id: Id) {
  const stored = rows.peek(table, id);
  return stored?.deleted ? undefined : stored?.row;
}

function couldBeLogged(income: Income, row: BankRow): boolean {
  const daysLate = daysBetween(row.date, income.date);
  if (daysLate < -JOIN_DAYS) return false;
  return income.kind === 'paycheck'
    ? daysLate <= PAY_DAYS_LATE && isWithinPercent(income.amountCents, row.amountCents, PAY_PERCENT)
    : daysLate <= JOIN_DAYS && income.amountCents === row.amountCents;
}

/** The income that the user seems to have logged for a deposit that is still waiting. */
export function loggedFor(rows: RowSource, row: BankRow): Income | undefined {
  return (
    typedTwin(rows, 'incomes', row) ??
    datedWithin(rows, 'incomes', row.date, PAY_DAYS_LATE)
      .filter((income) => isTyped(income) && couldBeLogged(income, row))
      .sort((a, b) => compareText(a.date + a.id, b.date + b.id))[0]
  );
}

/** The bank rows near a day that have an entry of their own, and that the user has not told apart. */
function importedNear(rows: RowSource, table: EntryTable, day: Day, days: number): BankRow[] {
  return bankRowsOf(rows, datedWithin(rows, table, day, days)).filter(
    ({ outcome }) => outcome === 'imported',
  );
}

function chargesLike(rows: RowSource, typed: Transaction): BankRow[] {
  const near = (day: Day): BankRow[] => importedNear(rows, 'transactions', day, JOIN_DAYS);
  const isSameAmount = (row: BankRow): boolean => row.amountCents === typed.amountCents;
  const [payment] = rows.where('billPayments', 'transactionId', typed.id);
  const bill = payment && live(rows, 'bills', payment.billId);
  if (!bill) return near(typed.date).filter(isSameAmount);
  return [...new Set([...near(typed.date), ...near(payment.dueOn)])].filter(
    (row) =>
      !paysABill(rows, row.entryId!) &&
      (isSameAmount(row) ||
        (namesBill(bill, row) && isWithinPercent(row.amountCents, typed.amountCents, BILL_PERCENT))),
  );
}

/** The imports that could be the same money as one of the user's own entries, nearest first. */
export function doublesOf(rows: RowSource, entryId: Id): Double[] {
  const typed = live(rows, 'transactions', entryId) ?? live(rows, 'incomes', entryId);
  if (!typed || !isTyped(typed)) return [];
  const daysOff = ({ date }: BankRow): number => Math.abs(daysBetween(date, typed.date));
  const found =
    'merchant' in typed
      ? chargesLike(rows, typed)
      : importedNear(rows, 'incomes', typed.date, PAY_DAYS_LATE).filter((row) => couldBeLogged(typed, row));
  return found
    .sort((a, b) => daysOff(a) - daysOff(b) || compareText(a.id, b.id))
    .map((row) => ({ typed, row }));
}

/** The latest of the past few weeks. An older one is asked about when its entry is opened. */
export const recentDouble = derive((ledger, today: Day): Double | undefined => {
  if (ledger.all('bankAccounts').length === 0) return undefined;
  for (let daysAgo = 0; daysAgo <= RECENT_DAYS; daysAgo += 1) {
    const day = addDays(today, -daysAgo);
    const [double] = [...ledger.where('incomes', 'date', day), ...ledger.where('transactions', 'date', day)]
      .filter(isTyped)
      .flatMap(({ id }) => doublesOf(ledger, id));
    if (double) return double;
  }
  return undefined;
});
