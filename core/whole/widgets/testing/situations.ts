import { checkMoves, playPayday } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import {
  USUAL_WIDGET_CHOICES,
  NEVER_OPENED_SNAPSHOT,
  SIGNED_OUT_SNAPSHOT,
  widgetSnapshot,
} from '../snapshot';

export const SHOW_ALL = { amountsOnLockScreen: true };
export const HIDE_ALL = { amountsOnLockScreen: true, hideEverywhere: true };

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

export const addGoal = (budget, name, fields = {}) =>
  budget.run('goal.add', {
    ...{ id: budget.newId(), name, icon: 'car', targetCents: 50_000, targetDate: '2027-06-01' },
    ...{ startingCents: 20_000, startingSource: 'outside', ...fields },
  });

export const CAR_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

function withGoal(fields) {
  const budget = testBudget();
  addGoal(budget, 'First car', { id: CAR_ID, ...fields });
  return budget;
}

/** Two paydays done, and on Jan 8 a third whose moves are waiting. */
function onStreak() {
  const budget = testBudget({ today: '2026-12-11' });
  playPayday(budget);
  playPayday(budget);
  budget.earn(50_000, { leftoverChoice: 'save' });
  return budget;
}

export const snapshotOf = (budget, choices = {}) =>
  widgetSnapshot(budget.ledger, budget.today, { ...USUAL_WIDGET_CHOICES, ...choices });

const onDay =
  (day, makeBudget, { kind = 'safe', ...own } = {}) =>
  (choices = {}) => ({ kind, day, snapshot: snapshotOf(makeBudget(), { ...choices, ...own }) });

/** Each state that Safe to Spend can be in: a snapshot made on Jan 8, and the day on which it shows that state. */
export const SAFE_SITUATIONS = {
  neverOpened: () => ({ kind: 'safe', day: '2027-01-08', snapshot: NEVER_OPENED_SNAPSHOT }),
  signedOut: () => ({ kind: 'safe', day: '2027-01-08', snapshot: SIGNED_OUT_SNAPSHOT }),
  noPaycheck: onDay('2027-01-08', () => testBudget()),
  normal: onDay('2027-01-08', () => paidBudget(2_750)),
  low: onDay('2027-01-08', () => paidBudget(19_000)),
  over: onDay('2027-01-08', () => paidBudget(1_255_567)),
  payday: onDay('2027-01-22', () => paidBudget(2_750)),
  late: onDay('2027-01-23', () => paidBudget(2_750)),
  stale: onDay('2027-03-01', () => paidBudget(2_750)),
};

export const SITUATIONS = {
  ...SAFE_SITUATIONS,
  leftToday: onDay('2027-01-08', () => paidBudget(600), { mainFigure: 'leftToday' }),
  noGoal: onDay('2027-01-08', () => testBudget(), { kind: 'goal' }),
  goal: onDay('2027-01-08', () => withGoal({ targetDate: null }), { kind: 'goal' }),
  goalReached: onDay('2027-01-08', () => withGoal({ startingCents: 50_000 }), { kind: 'goal' }),
  streak: onDay('2027-01-08', onStreak, { kind: 'streak' }),
  streakEnded: onDay('2027-01-16', onStreak, { kind: 'streak' }),
};
