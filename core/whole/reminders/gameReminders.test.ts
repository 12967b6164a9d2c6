import { expect, test } from 'vitest';
import { checkMoves } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { dayOf } from '@/core/basics/time/day';
import { gameReminders } from './gameReminders';

const times = (budget) =>
  gameReminders(budget.ledger, budget.today).map(
    ({ when, route }) => `${dayOf(when)} ${when.getHours()}h ${route}`,
  );

test('reminders come in the afternoon across a clock change, and name no amount or employer', () => {
  const budget = testBudget({ today: '2027-03-08' });
  budget.earn(50_000, { source: 'Sunny Scoops' });
  expect(times(budget)).toEqual(['2027-03-22 16h /log-income', '2027-03-14 17h /moves']);
  for (const { title, body } of gameReminders(budget.ledger, budget.today)) {
    expect(title + body).not.toMatch(/[\d$]|Sunny/);
  }
});

test('a reminder goes when it is no longer true, or is switched off', () => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  expect(times(budget)).toEqual(['2027-01-22 16h /log-income']);
  budget.today = '2027-01-21';
  budget.earn(50_000);
  expect(times(budget)).toEqual(['2027-02-04 16h /log-income', '2027-01-27 17h /moves']);
  budget.run('game.setChoices', { paydayReminder: false });
  expect(times(budget)).toEqual(['2027-01-27 17h /moves']);
  budget.run('game.setChoices', { deadlineReminder: false });
  expect(times(budget)).toEqual([]);
});

test('nothing nags: not Extra Money, a second job on the same day, or a late payday', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.earn(9_000);
  budget.earn(2_000, { kind: 'gift', date: '2027-01-07' });
  expect(times(budget)).toEqual(['2027-01-22 16h /log-income', '2027-01-14 17h /moves']);
  budget.today = '2027-01-23';
  expect(times(budget)).toEqual([]);
});

test('a paycheck logged on day 6 is reminded of on day 7', () => {
  const budget = testBudget({ today: '2027-01-14' });
  budget.earn(50_000, { date: '2027-01-08' });
  expect(times(budget)).toContain('2027-01-15 17h /moves');
});
