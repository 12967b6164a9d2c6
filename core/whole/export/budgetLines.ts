import type { BillTables } from '@/core/features/bills/records';
import { type Bucket, BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { BucketTables, Transfer } from '@/core/features/buckets/records';
import { formatSplit, splitOf } from '@/core/features/buckets/split';
import { goalProgress } from '@/core/features/goals/progress';
import type { GoalTables } from '@/core/features/goals/records';
import { movedCents } from '@/core/features/income/moved';
import { INCOME_KIND_NAMES, type IncomeTables, incomeTitle } from '@/core/features/income/records';
import { formatMoney } from '@/core/basics/money/formatMoney';
import type { Sweep } from '@/core/features/period/periods';
import type { RothTables } from '@/core/features/roth/records';
import { CATEGORY_NAMES, type SpendingTables, expenseTitle } from '@/core/features/spending/records';
import { repeatLabel } from '@/core/features/bills/labels';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { type Exports, inWords, type Line, moneyOrNothing, yesOrNo } from './line';

export const bucketName = (bucket: Bucket | null): string | null => bucket && BUCKET_NAMES[bucket];

/** A row for the bucket that it reached, and one for the bucket that it left. */
function transferLines(
  { date, amountCents, fromBucket, toBucket }: Transfer | Sweep,
  more: Partial<Line>,
): Line[] {
  const reached = { record: 'Transfer', date, cents: amountCents, bucket: toBucket };
  if (!fromBucket) return [{ ...reached, record: 'Starting balance', ...more }];
  return [
    { ...reached, name: `From ${BUCKET_NAMES[fromBucket]}`, ...more },
    { ...reached, name: `To ${BUCKET_NAMES[toBucket]}`, cents: -amountCents, bucket: fromBucket, ...more },
  ];
}

/** No row stores one, and the buckets do not add up without them. */
export const sweepLines = (sweep: Sweep): Line[] =>
  transferLines(sweep, {
    category: sweep.toBucket === 'spend' ? 'Overspent before payday' : 'Left at payday',
  });

export const budgetLines: Exports<
  keyof (IncomeTables & SpendingTables & BucketTables & BillTables & GoalTables & RothTables)
> = {
  incomes: (income, ledger) => ({
    record: 'Income',
    date: income.date,
    name: incomeTitle(income),
    cents: income.amountCents,
    category: INCOME_KIND_NAMES[income.kind],
    status: inWords(income.status),
    details: {
      Job: income.jobId && jobStandingOf(ledger, income.jobId)?.name,
      'All to': bucketName(income.returnedTo),
      Split: formatSplit(splitOf(income)),
      'Leftover goes to': bucketName(income.leftoverChoice),
      'Overspending comes from': bucketName(income.overspendChoice),
      'Logged on': income.loggedOn,
      'Bank reference': income.bankTxnId,
    },
  }),

  transactions: (expense) => ({
    record: 'Expense',
    date: expense.date,
    name: expenseTitle(expense),
    cents: -expense.amountCents,
    bucket: expense.bucket,
    category: CATEGORY_NAMES[expense.category],
    status: expense.origin === 'bank' ? 'From your bank' : 'Entered by hand',
    details: { 'Bank reference': expense.bankTxnId },
  }),

  allocations(allocation, ledger) {
    const income = ledger.get('incomes', allocation.incomeId);
    if (!income) return null;
    return {
      record: 'Share of income',
      date: income.date,
      name: incomeTitle(income),
      cents: allocation.amountCents,
      bucket: allocation.bucket,
      category: INCOME_KIND_NAMES[income.kind],
      status: allocation.moved ? 'Moved' : movedCents(allocation) > 0 ? 'Partly moved' : 'Not moved',
      details: { 'Moved on': movedCents(allocation) > 0 ? allocation.movedOn : null },
    };
  },

  transfers: (transfer, ledger) =>
    transferLines(
      transfer,
      ledger.peek('balanceChecks', transfer.id) ? { record: 'Balance correction' } : {},
    ),

  bills: (bill) => ({
    record: 'Bill',
    date: bill.firstDueOn,
    name: bill.name,
    cents: bill.amountCents,
    details: {
      Repeats: repeatLabel(bill),
      'Set aside a share at a time': inWords(bill.spread),
      'Last paid': bill.lastPaidOn,
      'Name at the bank': bill.matchMerchant,
    },
  }),

  billPayments(payment, ledger) {
    const bill = ledger.get('bills', payment.billId);
    if (!bill || payment.status === 'undone') return null;
    return {
      record: 'Bill payment',
      date: payment.dueOn,
      name: bill.name,
      cents: ledger.get('transactions', payment.transactionId ?? '')?.amountCents,
      status: inWords(payment.status),
      details: { 'Paid on': payment.paidOn },
    };
  },

  goals: (goal, ledger) => ({
    record: 'Goal',
    date: goal.createdOn,
    name: goal.name,
    cents: goal.targetCents,
    category: inWords(goal.icon),
    status: inWords(goal.status),
    details: {
      Saved: formatMoney(goalProgress(ledger, goal).savedCents),
      'Started with': moneyOrNothing(goal.startingCents),
      'Target date': goal.targetDate,
      'Reached on': goal.completedOn,
    },
  }),

  goalContributions({ goalId, date, amountCents }, ledger) {
    const goal = ledger.get('goals', goalId);
    return goal ? { record: 'Goal contribution', date, name: goal.name, cents: amountCents } : null;
  },

  goalFundings: ({ isOn, shares }, ledger) => ({
    record: 'Settings',
    name: 'How goals fill',
    details: {
      'With the Goals move': yesOrNo(isOn),
      Shares: shares
        ?.map(({ goalId, percent }) => `${ledger.peek('goals', goalId)?.row.name ?? 'A goal'} ${percent}%`)
        .join(', '),
    },
  }),

  rothContributions: ({ date, amountCents, taxYear, fromInvest }) => ({
    record: 'Roth IRA contribution',
    details: { 'From Invest': yesOrNo(fromInvest) },
    date,
    name: `Tax year ${taxYear}`,
    cents: amountCents,
  }),

  grossIncomes: ({ amountCents, taxYear }) => ({
    record: 'Pay before tax',
    name: `Tax year ${taxYear}`,
    cents: amountCents,
  }),
};
