import { namesAgree } from '@/core/features/bank/names';
import { datedNear } from '@/core/features/bank/nearby';
import { bestFirst, compareMoney, type Money, MOST_DAYS_EARLY, RANKS } from '@/core/features/bank/sameMoney';
import { billMoney, billNames, isGap, rowBehind } from '@/core/features/bank/sides';
import { paysABill } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import { goalsOverview } from '@/core/features/goals/overview';
import { goalProgress } from '@/core/features/goals/progress';
import { purchaseId, purchaseOf } from '@/core/features/goals/purchase';
import type { Goal } from '@/core/features/goals/records';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import { foldText } from '@/core/basics/text/cleanText';
import { type Day, daysBetween } from '@/core/basics/time/day';
import type { Transaction } from './records';

const GOAL_DAYS = 30;

/** Not a bill's, a goal's or a Roth contribution's already. */
function unclaimed(ledger: Ledger, expenses: Transaction[]): Transaction[] {
  const purchases = new Set(ledger.all('goals').map(({ id }) => purchaseId(id)));
  return expenses.filter(
    (expense) =>
      !purchases.has(expense.id) &&
      !paysABill(ledger, expense.id) &&
      !isGap(ledger, expense) &&
      !ledger.get('rothContributions', expense.id),
  );
}

/** People mark things done days later, so the day only breaks a tie. A near amount alone is too little to ask about. */
function likeliest(ledger: Ledger, wanted: Money, expenses: Transaction[]): Transaction | undefined {
  return unclaimed(ledger, expenses)
    .flatMap((expense) => {
      const { amountCents, date, merchant } = expense;
      const names = [merchant, rowBehind(ledger, expense)?.merchant ?? ''];
      const likeness = compareMoney({ ...wanted, date }, { kind: 'expense', amountCents, date, names });
      if (!likeness || likeness.rank === RANKS.roughly) return [];
      return [{ ...likeness, daysApart: Math.abs(daysBetween(date, wanted.date)), expense }];
    })
    .sort((a, b) => bestFirst(a, b) || newestFirst(a.expense, b.expense))[0]?.expense;
}

/** The expense that may have paid a bill, for Mark paid to offer before it writes another. */
export function expenseForBill(ledger: Ledger, bill: Bill, dueOn: Day, today: Day): Transaction | undefined {
  const near = [dueOn, today].flatMap((day) => datedNear(ledger, 'transactions', day, MOST_DAYS_EARLY));
  const wanted = { ...billMoney(bill, dueOn), names: [bill.name, ...billNames(bill)] };
  return likeliest(ledger, wanted, [...new Set(near)]);
}

/** The expense that may have bought a goal. One that names it, or came out of Goals, may be at any price. */
export function expenseForGoal(
  ledger: Ledger,
  goal: Goal,
  amountCents: Cents,
  today: Day,
): Transaction | undefined {
  const recent = datedNear(ledger, 'transactions', today, GOAL_DAYS, 0).filter(
    ({ date }) => date >= goal.createdOn,
  );
  const wanted: Money = { kind: 'expense', amountCents, date: today, names: [goal.name] };
  return (
    likeliest(ledger, wanted, recent) ??
    unclaimed(ledger, recent)
      .filter(({ bucket, merchant }) => bucket === 'goals' || namesAgree(merchant, goal.name))
      .filter((expense) => 2 * expense.amountCents >= goal.targetCents)
      .sort(newestFirst)[0]
  );
}

/** The goal that an expense being typed may have bought. It is likely when the names are the same. */
export function goalForExpense(
  ledger: Ledger,
  { merchant, amountCents }: Pick<Transaction, 'merchant' | 'amountCents'>,
): { goal: Goal; isLikely: boolean } | undefined {
  const { active, trophies } = goalsOverview(ledger);
  const goal = [...trophies, ...active].find(
    (each) =>
      namesAgree(merchant, each.name) &&
      2 * amountCents >= each.targetCents &&
      goalProgress(ledger, each).savedCents > 0 &&
      !purchaseOf(ledger, each.id),
  );
  return goal && { goal, isLikely: foldText(merchant.trim()) === foldText(goal.name) };
}
