import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { type BillQuestion, billQuestions } from './billQuestions';
import { type Double, unsettledPairs } from './doubles';
import { waitingDeposits } from './figures';
import { leftoverIn } from './leftoverMove';
import { datedNear } from './nearby';
import { type BankRow, isFoundPaycheck } from './records';
import { isUnexplained, moveLike } from './unclearMoves';

/** Entries this recent are looked at afresh, as editing a bill or a person can raise a question too. */
const RECENT_DAYS = 35;
/** No command knows a leftover's amount, so the lines of a quarter are searched for one here. */
const LEFTOVER_DAYS = 100;

export type Question = { key: string } & (
  | { kind: 'deposit'; row: BankRow }
  | ({ kind: 'double' } & Double)
  | ({ kind: 'bill' } & BillQuestion)
  /** One payee's, newest first. */
  | { kind: 'transfer'; rows: BankRow[] }
);

const doubles = derive((ledger, today: Day): Double[] => {
  const rows = ledger
    .where('bankRows', 'question', 'double')
    .filter(({ outcome }) => outcome === 'imported' || outcome === 'joined');
  const entries = (['transactions', 'incomes'] as const)
    .flatMap((table) => datedNear(ledger, table, today, RECENT_DAYS, 0))
    .filter(({ bankTxnId }) => bankTxnId === null);
  const byEntry = new Map<Id, Double>();
  for (const { entry, row } of unsettledPairs(ledger, { rows, entries })) {
    // A waiting deposit asks for itself.
    if (row.outcome === 'waiting') continue;
    byEntry.set(entry.id, { typed: entry, rows: [...(byEntry.get(entry.id)?.rows ?? []), row] });
  }
  return [...byEntry.values()].sort((a, b) => newestFirst(a.typed, b.typed));
});

const unclearLines = derive((ledger, today: Day): BankRow[] =>
  datedNear(ledger, 'bankRows', today, LEFTOVER_DAYS, 0).filter(
    ({ purpose, question }) => purpose === 'unclear' && !question,
  ),
);

/** An unclear line is asked about only while its amount is telling: a real transfer may have made the move since. */
const isWorthAsking = (ledger: Ledger, row: BankRow): boolean =>
  row.purpose !== 'unclear' ||
  (isUnexplained(ledger, row) && !!(leftoverIn(ledger, row) || (row.question && moveLike(ledger, row))));

const transfers = derive((ledger, today: Day): BankRow[][] => {
  const byPayee = new Map<string, BankRow[]>();
  const unsorted = [...ledger.where('bankRows', 'question', 'transfer'), ...unclearLines(ledger, today)]
    .filter((row) => isWorthAsking(ledger, row))
    .filter(({ entryId }) => !entryId || ledger.get('transactions', entryId))
    .sort((a, b) => compareText(b.date + b.id, a.date + a.id));
  for (const row of unsorted) byPayee.set(row.merchantKey, [...(byPayee.get(row.merchantKey) ?? []), row]);
  return [...byPayee.values()];
});

/** All that only the user can settle about their statements. Deposits come first, as they may explain a transfer. */
export const openQuestions = derive((ledger, today: Day): Question[] => {
  if (ledger.all('bankAccounts').length === 0) return [];
  return [
    ...waitingDeposits(ledger).map((row): Question => ({ kind: 'deposit', key: row.id, row })),
    ...doubles(ledger, today).map((double): Question => ({
      kind: 'double',
      key: double.typed.id,
      ...double,
    })),
    ...billQuestions(ledger, today).map((asked): Question => ({ kind: 'bill', key: asked.row.id, ...asked })),
    ...transfers(ledger, today).map((rows): Question => ({
      kind: 'transfer',
      key: rows[0]!.merchantKey,
      rows,
    })),
  ];
});

/** Less the paycheck that Home offers to split by itself. */
export function otherQuestions(ledger: Ledger, today: Day): Question[] {
  const [first, ...rest] = openQuestions(ledger, today);
  return !first || (first.kind === 'deposit' && isFoundPaycheck(first.row)) ? rest : [first, ...rest];
}
