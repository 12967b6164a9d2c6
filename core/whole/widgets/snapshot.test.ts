import { describe, expect, test } from 'vitest';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { checkMoves } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { entryOn, NEVER_OPENED_SNAPSHOT, readSnapshot } from './snapshot';
import {
  addBill,
  addGoal,
  HIDE_ALL,
  paidBudget,
  SAFE_SITUATIONS,
  SHOW_ALL,
  SITUATIONS,
  snapshotOf,
} from './testing/situations';

const today = (budget, choices?, kind = 'safe') => snapshotOf(budget, choices).timelines[kind][0];

test.each(Object.keys(SAFE_SITUATIONS))('reaches the state %s', (state) => {
  const { snapshot, day } = SITUATIONS[state]();
  expect(entryOn(snapshot.timelines.safe, day).home.state).toBe(state);
});

test('a paycheck that the bank found is not called late, and leads to its split and not to a second entry', () => {
  const bank = linkedBudget();
  bank.earn(50_000);
  bank.receive([bank.credit(50_000)]);
  bank.wait(15);
  expect(today(bank).home).toMatchObject({ footer: { text: 'Payday is late' }, route: '/log-income' });
  bank.receive([bank.credit(48_000, { daysAgo: 1 })]);
  expect(today(bank).home).toMatchObject({ footer: { text: 'Paycheck to split' }, route: '/' });
});

test('a first paycheck that the bank found is not asked for by hand', () => {
  const bank = linkedBudget();
  bank.receive([bank.credit(50_000, { daysAgo: 14 }), bank.credit(50_000)]);
  expect(today(bank).home).toMatchObject({ title: 'Paycheck to split', route: '/' });
});

describe('with the app closed', () => {
  const story = (budget, choices?) =>
    snapshotOf(budget, choices).timelines.safe.map(({ from, home }) => [
      from,
      home.figure,
      home.footer.text,
      home.note,
      home.age,
    ]);

  test('counts down day by day, turns to payday and late, and then says how old it is', () => {
    const days = story(paidBudget());
    expect(days).toHaveLength(17);
    expect([...days.slice(0, 3), ...days.slice(-4)]).toEqual([
      ['2027-01-08', '$210', 'Payday in 14 days', '$15 a day', null],
      ['2027-01-09', '$210', 'Payday in 13 days', '$16.15 a day', null],
      ['2027-01-10', '$210', 'Payday in 12 days', '$17.50 a day', 'As of Jan 8'],
      ['2027-01-21', '$210', 'Payday tomorrow', '$210 a day', 'As of Jan 8'],
      ['2027-01-22', '$210', 'Payday today!', null, 'As of Jan 8'],
      ['2027-01-23', '$210', 'Payday is late', null, 'As of Jan 8'],
      ['2027-01-24', '$210', 'As of Jan 8', 'Open to update', null],
    ]);
  });

  test('Left today starts afresh each day, and gives way to the whole figure when it has none', () => {
    const days = story(paidBudget(2_000), { mainFigure: 'leftToday' }).map(
      ([, figure, , note]) => `${figure}, ${note}`,
    );
    expect([days[0], days[1], days[14]]).toEqual([
      '$5, $190 safe in all',
      '$14.61, $190 safe in all',
      '$190, null',
    ]);
    expect(today(paidBudget(2_000), { mainFigure: 'leftToday' }).home.heading).toBe('Over today by');
  });

  test('moves are named on their last day and after it, when the streak has ended', () => {
    const budget = testBudget();
    checkMoves(budget, budget.earn(50_000));
    budget.today = '2027-01-22';
    budget.earn(50_000, { leftoverChoice: 'save' });
    const { safe, streak } = snapshotOf(budget).timelines;
    expect(
      [0, 7, 8].map((day) => [
        safe[day].home.next.title,
        streak[day].home.figure,
        streak[day].home.footer.text,
      ]),
    ).toEqual([
      ['4 moves to make', '1', '4 moves by Jan 29'],
      ['4 moves to make', '1', '4 moves due today'],
      ['4 moves still to make', '0', 'Payday in 6 days'],
    ]);
  });

  test('shows the first entry if the clock is set back', () => {
    const { safe } = snapshotOf(paidBudget()).timelines;
    expect(entryOn(safe, '2026-12-31')).toBe(safe[0]);
  });
});

test('with only savings entered, nothing is running low, and a tap leads to the first paycheck', () => {
  const budget = testBudget();
  budget.run('bucket.setStartingBalance', { bucket: 'save', amountCents: 7_500 });
  expect(today(budget).home).toMatchObject({
    ...{ heading: 'Safe to spend', figure: '$0', footer: { text: 'No paycheck yet' } },
    ...{ next: { title: 'Log your first paycheck' }, route: '/log-income' },
  });
});

test('a share of rent that is set aside is named', () => {
  const budget = testBudget({ payFrequency: 'weekly' });
  addBill(budget, 'Rent', 85_000, 1);
  budget.earn(70_000);
  expect(today(budget).home).toMatchObject({ figure: '$137.50', setAside: '$212.50 kept for bills' });
});

test('the Goal widget shows the chosen goal, or else the one due soonest', () => {
  const budget = testBudget();
  const goalId = addGoal(budget, 'First car');
  addGoal(budget, 'Concert', { targetDate: '2027-03-01' });
  expect(today(budget, {}, 'goal').home).toMatchObject({
    title: 'Concert',
    tiles: [{}, { title: 'First car' }],
  });
  expect(today(budget, { goalId }, 'goal').home.title).toBe('First car');
  budget.run('goal.delete', { id: goalId });
  expect(today(budget, { goalId }, 'goal').home.title).toBe('Concert');
});

test('shows a gift before the first paycheck, as Home does', () => {
  const budget = testBudget();
  budget.earn(5_000, { kind: 'gift' });
  expect(today(budget).home).toMatchObject({ figure: '$25', footer: { text: 'No paycheck yet' } });
});

test.each([
  [1, '84% left'],
  [20_999, '1% left'],
  [21_000, '0% left'],
])('after spending %i cents the share reads %s', (spent, shareText) => {
  expect(today(paidBudget(spent)).home.shareText).toBe(shareText);
});

describe('privacy', () => {
  test('the Lock Screen has no amount until it is turned on', () => {
    const { timelines } = snapshotOf(paidBudget());
    const timeline = timelines.safe;
    expect(
      JSON.stringify(
        Object.values(timelines)
          .flat()
          .map(({ lock }) => lock),
      ),
    ).not.toContain('$');
    expect(timeline[0].lock).toMatchObject({ figure: '84% left', dial: { value: '14', caption: 'days' } });
    expect(today(paidBudget(), SHOW_ALL).lock.figure).toBe('$210');
  });

  test.each(Object.keys(SITUATIONS))('one switch keeps every amount out of the %s snapshot', (state) => {
    expect(JSON.stringify(SITUATIONS[state](HIDE_ALL).snapshot)).not.toContain('$');
  });

  test('hiding amounts on Home hides them on widgets', () => {
    const budget = paidBudget();
    budget.run('profile.edit', { hideAmounts: true });
    expect(JSON.stringify(snapshotOf(budget, SHOW_ALL))).not.toContain('$');
  });
});

test.each([undefined, null, 'text', {}, { version: 2, timelines: {} }, { version: 1, timeline: [{}] }])(
  'reads %j as never opened',
  (stored) => expect(readSnapshot(stored)).toBe(NEVER_OPENED_SNAPSHOT),
);

test('names the bill that is due soonest, and the next one once that is paid', () => {
  const budget = paidBudget();
  const billId = addBill(budget, 'Gym', 1_000, 9);
  expect(today(budget).home.next).toMatchObject({ title: 'Gym', caption: '$10 due Jan 9' });
  budget.run('bill.pay', { billId, dueOn: '2027-01-09' });
  expect(today(budget).home.next).toMatchObject({ title: 'Phone', caption: '$40 due Jan 12' });
});
