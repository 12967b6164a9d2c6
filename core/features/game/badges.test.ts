import { expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { testBudget } from '@/core/testing/testBudget';
import { addDays, addMonths } from '@/core/basics/time/day';
import { runCommand } from '@/core/whole/commands/runCommand';
import { achievementId, badgeStandings } from './badges';
import { BADGE_CODES } from './catalogue';
import { levelAt, pointsOf } from './levels';
import { checkMoves, claimBadges, playPayday } from './testing/playing';

test('the first paycheck is earned by its last move, and goes with its paycheck', () => {
  const budget = testBudget();
  const id = budget.earn(50_000);
  budget.today = '2027-01-10';
  checkMoves(budget, id, ['spend', 'save', 'invest']);
  expect(claimBadges(budget)).toEqual({});
  checkMoves(budget, id, ['goals']);
  const earned = { first_paycheck: '2027-01-10', saved_100: '2027-01-10' };
  expect(claimBadges(budget)).toEqual(earned);
  budget.run('income.delete', { id });
  expect(claimBadges(budget)).toEqual({});
  budget.run('income.restore', { id });
  expect(claimBadges(budget)).toEqual(earned);
});

test('money that was never moved earns no badge, and nor does a date moved past its checks', () => {
  const budget = testBudget();
  const id = budget.earn(50_000, { date: '2027-01-07' });
  checkMoves(budget, id);
  const earned = Object.keys(claimBadges(budget));
  budget.today = '2027-01-10';
  for (const edit of [{ amountCents: 512_000 }, { amountCents: 51_200 }, { date: '2027-01-10' }]) {
    budget.run('income.edit', { id, ...edit });
    expect(Object.keys(claimBadges(budget))).toEqual(earned);
  }
});

test('a second job that pays a day after the first has not made anything last', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.spend(500);
  budget.today = '2027-01-09';
  budget.earn(20_000);
  expect(claimBadges(budget).within_spend).toBeUndefined();
  budget.today = '2027-01-22';
  budget.earn(50_000);
  expect(claimBadges(budget).within_spend).toBe('2027-01-22');
});

test('owning up to a forgotten purchase takes no badge back, but correcting one that it rested on does', () => {
  const budget = testBudget();
  budget.earn(50_000);
  const id = budget.spend(500);
  budget.today = '2027-01-22';
  budget.earn(50_000);
  claimBadges(budget);
  budget.spend(90_000, { date: '2027-01-20' });
  expect(claimBadges(budget).within_spend).toBe('2027-01-22');
  budget.run('expense.edit', { id, amountCents: 50_000 });
  expect(claimBadges(budget).within_spend).toBeUndefined();
});

test('a badge from an earlier release is kept, though today’s rules would not give it', () => {
  const budget = testBudget();
  const old = { id: achievementId('streak_4'), code: 'streak_4', earnedOn: '2026-11-02', provenAt: null };
  budget.change((context) => context.put('achievements', old));
  expect(claimBadges(budget)).toEqual({ streak_4: '2026-11-02' });
});

test('a claim reads one entry, however long the history', () => {
  const budget = testBudget();
  const ids = Array.from({ length: 30 }, () => playPayday(budget));
  let reads = 0;
  const counting =
    (read) =>
    (...args) => ((reads += 1), read(...args));
  const claims = BADGE_CODES.map((code) => ({ code, about: ids.slice(0, 12) }));
  const command = { ...budget.history.at(-1), name: 'badges.claim', args: { claims } };
  const rows = { peek: counting(budget.ledger.peek), where: () => expect.unreachable() };
  runCommand(command, budget.userId, rows).changes.forEach(({ row }) =>
    budget.change((context) => context.put('achievements', row)),
  );
  expect(reads).toBe(2 * BADGE_CODES.length);
  expect(claimBadges(budget)).not.toHaveProperty('streak_52');
});

test('a claim that the records do not bear out earns nothing', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.run('badges.claim', { claims: BADGE_CODES.map((code) => ({ code, about: [budget.newId()] })) });
  expect(budget.ledger.all('achievements')).toEqual([]);
});

test('every badge can be earned, and carries the day that it was', () => {
  const budget = testBudget();
  const add = (name, args) => budget.run(name, { id: budget.newId(), date: budget.today, ...args });
  playPayday(budget, { after: null });
  for (let payday = 0; payday < 52; payday += 1) {
    budget.spend(1_000);
    if (payday < 5) checkMoves(budget, budget.earn(500, { kind: 'gift' }));
    const [kind, target] = [
      ['no_spend', 1],
      ['keep', 100],
      ['category', 9_000],
    ][payday % 3];
    budget.run('challenge.pick', {
      kind,
      target,
      category: kind === 'category' ? 'food' : null,
      endsOn: addDays(budget.today, 13),
    });
    playPayday(budget);
    for (const daysAgo of [1, 0]) {
      budget.today = addDays(budget.today, -daysAgo);
      budget.run('checkIn.set', { answer: 'nothing' });
      budget.today = addDays(budget.today, daysAgo);
    }
  }
  budget.earn(50_000, { leftoverChoice: 'save' });
  for (const name of ['Bike', 'Phone', 'Trip']) {
    const goal = {
      name,
      targetCents: 100,
      startingCents: 0,
      startingSource: 'bucket',
      targetDate: null,
      icon: 'star',
    };
    add('goal.contribute', { goalId: add('goal.add', goal), amountCents: 100 });
  }
  const personId = add('person.add', { name: 'Sam' });
  add('tabItem.add', { personId, description: 'Pizza', amountCents: 900 });
  add('repayment.log', { personId, amountCents: 900, destination: 'nowhere', split: PRESET_SPLITS.balanced });
  for (const month of [0, 0, 1, 2, 3, 4, 5]) {
    add('roth.add', { amountCents: 100, date: addMonths('2028-02-01', month), taxYear: 2028 });
  }

  const earned = claimBadges(budget);
  expect(Object.keys(earned).sort()).toEqual([...BADGE_CODES].sort());
  expect(earned).toMatchObject({
    comeback: '2027-01-22',
    streak_4: '2027-03-05',
    within_spend: '2027-02-05',
    saved_500: '2027-03-19',
    leftover: budget.today,
    roth_6: '2028-07-01',
  });
});

test('a period that went over, or logged no spending, is not within Spend', () => {
  const budget = testBudget();
  playPayday(budget);
  budget.spend(25_001);
  playPayday(budget);
  budget.spend(25_000);
  playPayday(budget);
  expect(claimBadges(budget).within_spend).toBeUndefined();
  budget.earn(50_000);
  expect(claimBadges(budget).within_spend).toBe('2027-02-19');
});

test('a locked streak badge shows the current run, not the best', () => {
  const budget = testBudget();
  for (const after of [0, 0, 0, null, 0]) playPayday(budget, { after });
  const standing = badgeStandings(budget.ledger, budget.today).find(({ code }) => code === 'streak_4');
  expect(standing).toMatchObject({ earnedOn: null, value: 1, share: 0.25 });
});

test('$40 and $1,100 paychecks reach the same level', () => {
  const points = [4_000, 110_000].map((cents) => {
    const budget = testBudget();
    for (let payday = 0; payday < 6; payday += 1) playPayday(budget, { cents });
    claimBadges(budget);
    return pointsOf(budget.ledger, budget.today);
  });
  expect(points).toEqual([100, 100]);
  expect(levelAt(100)).toEqual({ number: 3, name: 'Planner', pointsToNext: 20, share: 0.6 });
});
