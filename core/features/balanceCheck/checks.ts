import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { oldestFirst } from '@/core/basics/ledger/order';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Day, Instant } from '@/core/basics/time/day';
import type { BalanceCheck } from './records';

export const checksInOrder = derive((ledger): BalanceCheck[] =>
  [...ledger.all('balanceChecks')].sort(oldestFirst),
);

export const latestCheck = (ledger: Ledger): BalanceCheck | undefined =>
  checksInOrder(ledger).findLast(({ standing }) => standing !== 'start');

/** The stated balances that an entry can still fall behind, oldest first. */
export const standingChecks = (rows: RowSource): BalanceCheck[] =>
  [
    ...rows.where('balanceChecks', 'standing', 'start'),
    ...rows.where('balanceChecks', 'standing', 'recent'),
  ].sort(oldestFirst);

/** The same without starting balances. */
export const recentChecks = (rows: RowSource): BalanceCheck[] =>
  [...rows.where('balanceChecks', 'standing', 'recent')].sort(oldestFirst);

export const justBefore = ({ createdAt }: BalanceCheck): Instant =>
  new Date(Date.parse(createdAt) - 1).toISOString();

export interface DatedEntry {
  date: Day;
  createdAt: Instant;
  /** The user said that a balance stated on its day included it. */
  isInBalance?: boolean;
}

/** Whether a stated balance already holds an entry. A starting balance is what there was before its day's entries. */
export function covers(check: BalanceCheck, { date, createdAt, isInBalance }: DatedEntry): boolean {
  if (date !== check.date) return date < check.date;
  return isInBalance === true || (check.standing !== 'start' && createdAt < check.createdAt);
}

/** The first balance of Spend that holds an entry. */
export const checkHolding = (rows: RowSource, entry: DatedEntry): BalanceCheck | undefined =>
  standingChecks(rows).find((check) => check.bucket === 'spend' && covers(check, entry));
