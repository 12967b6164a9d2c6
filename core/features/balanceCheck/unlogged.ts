import { firstDayIn } from '@/core/basics/ledger/firstDayIn';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import { confirmedDays } from '@/core/features/game/checkIns';
import { incomesInOrder } from '@/core/features/income/incomes';
import { spentBetween } from '@/core/features/insights/spentBetween';
import { paydays } from '@/core/features/period/paydays';
import { periods } from '@/core/features/period/periods';
import { behindStatedBalances } from '@/core/features/period/staysInSpend';
import type { Transaction } from '@/core/features/spending/records';
import { checksInOrder } from './checks';

// "Unlogged spending" is one expense on its check's day, and every balance counts it there. A look back at what was
// spent when shares it evenly among the days since the user last vouched for their entries.

export interface Unlogged {
  expense: Transaction;
  /** The first day on which it can have been spent. The last is its own. */
  from: Day;
}

function firstUnvouchedDay(ledger: Ledger, checkedOn: Day): Day {
  const vouched = confirmedDays(ledger);
  const last = vouched[countBefore(vouched, (day) => day < checkedOn) - 1];
  if (last) return addDays(last, 1);
  return [incomesInOrder(ledger)[0]?.date ?? checkedOn, firstDayIn(ledger, 'balanceChecks')!].sort()[0]!;
}

/** What may have been spent on any of these days. One that the user gave another date or bucket stays there. */
export function unloggedIn(ledger: Ledger, from: Day, to: Day): Unlogged[] {
  const checks = checksInOrder(ledger);
  const found: Unlogged[] = [];
  for (let at = countBefore(checks, ({ date }) => date < from); at < checks.length; at += 1) {
    const { id, date, standing } = checks[at]!;
    if (standing === 'start') continue;
    const first = firstUnvouchedDay(ledger, date);
    if (first > to) break;
    const expense = ledger.get('transactions', id);
    if (expense?.date === date && expense.bucket === 'spend') found.push({ expense, from: first });
  }
  return found;
}

function centsBefore({ expense, from }: Unlogged, day: Day): Cents {
  const days = daysBetween(from, expense.date) + 1;
  return Math.floor((expense.amountCents * Math.max(0, Math.min(days, daysBetween(from, day)))) / days);
}

/** Both days included. */
export const centsBetween = (unlogged: Unlogged, from: Day, to: Day): Cents =>
  centsBefore(unlogged, addDays(to, 1)) - centsBefore(unlogged, from);

/** What left Spend on these days, with their part of any unlogged spending in place of the whole. */
export function spentWithin(ledger: Ledger, from: Day, to: Day): Transaction[] {
  const unlogged = unloggedIn(ledger, from, to);
  const parts = unlogged.flatMap((each): Transaction | [] => {
    const { expense } = each;
    const amountCents = centsBetween(each, from, to);
    if (amountCents === expense.amountCents) return expense;
    const merchant = `${expense.merchant}, in part`;
    return amountCents > 0
      ? { ...expense, merchant, amountCents, date: to < expense.date ? to : expense.date }
      : [];
  });
  return spentBetween(ledger, from, to)
    .filter(({ id }) => !unlogged.some(({ expense }) => expense.id === id))
    .concat(parts);
}

/** What was really left at a payday. Its own leftover stays as the user saw it, whatever a later check found. */
export function keptUntil(ledger: Ledger, payday: Day): Cents {
  const index = periodIndex(paydays(ledger).starts, payday);
  return unloggedIn(ledger, payday, payday).reduce(
    (cents, unlogged) => cents - centsBefore(unlogged, payday),
    periods(ledger)[index]!.carriedCents + (behindStatedBalances(ledger)[index - 1] ?? 0),
  );
}
