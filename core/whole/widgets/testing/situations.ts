import { BUCKETS } from '@/core/features/buckets/buckets';
import { testBudget } from '@/core/testing/testBudget';
import { DEFAULT_PRIVACY, NEVER_OPENED_SNAPSHOT, SIGNED_OUT_SNAPSHOT, widgetSnapshot } from '../snapshot';

export const SHOW_ALL = { amountsOnLockScreen: true, hideEverywhere: false };
export const HIDE_ALL = { amountsOnLockScreen: true, hideEverywhere: true };

export const checkMoves = (budget, incomeId) =>
  BUCKETS.forEach((bucket) => budget.run('move.check', { incomeId, bucket, moved: true }));

export const addBill = (budget, name, amountCents, dueDay) =>
  budget.run('bill.add', { id: budget.newId(), name, amountCents, dueDay, recurring: true });

/** Paid $500 on Jan 8 with every move checked and a $40 bill, so $210 is safe until Jan 22. */
export function paidBudget(spentCents = 0) {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  addBill(budget, 'Phone', 4_000, 12);
  if (spentCents) budget.spend(spentCents);
  return budget;
}

export const snapshotOf = (budget, privacy = DEFAULT_PRIVACY) =>
  widgetSnapshot(budget.ledger, budget.today, privacy);

const onDay = (day, makeBudget) => (privacy) => ({ day, snapshot: snapshotOf(makeBudget(), privacy) });

/** Each state that a widget can be in: a snapshot made on Jan 8, and the day on which it shows that state. */
export const SITUATIONS = {
  neverOpened: () => ({ day: '2027-01-08', snapshot: NEVER_OPENED_SNAPSHOT }),
  signedOut: () => ({ day: '2027-01-08', snapshot: SIGNED_OUT_SNAPSHOT }),
  noPaycheck: onDay('2027-01-08', () => testBudget()),
  normal: onDay('2027-01-08', () => paidBudget(2_750)),
  low: onDay('2027-01-08', () => paidBudget(19_000)),
  over: onDay('2027-01-08', () => paidBudget(1_255_567)),
  payday: onDay('2027-01-22', () => paidBudget(2_750)),
  late: onDay('2027-01-23', () => paidBudget(2_750)),
  stale: onDay('2027-03-01', () => paidBudget(2_750)),
};
