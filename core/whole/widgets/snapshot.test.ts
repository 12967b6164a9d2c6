import { describe, expect, test } from 'vitest';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { openChecklists } from '@/core/features/game/moves';
import { streakOf } from '@/core/features/game/streak';
import { testBudget } from '@/core/testing/testBudget';
import { DEFAULT_PRIVACY, entryOn, NEVER_OPENED_SNAPSHOT, readSnapshot } from './snapshot';
import { addBill, HIDE_ALL, paidBudget, SHOW_ALL, SITUATIONS, snapshotOf } from './testing/situations';

const today = (budget, privacy = DEFAULT_PRIVACY) => snapshotOf(budget, privacy).timeline[0];

test.each(Object.keys(SITUATIONS))('reaches the state %s', (state) => {
  const { snapshot, day } = SITUATIONS[state](DEFAULT_PRIVACY);
  expect(entryOn(snapshot, day).home.state).toBe(state);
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
  const story = (budget) =>
    snapshotOf(budget).timeline.map(({ from, home }) => [
      from,
      home.figure,
      home.footer.text,
      home.perDay,
      home.age,
    ]);

  test('counts down, turns to payday and late, and then says how old it is', () => {
    expect(story(paidBudget())).toEqual([
      ['2027-01-08', '$210', 'Payday in 14 days', '$15 a day', null],
      ['2027-01-09', '$210', 'Payday in 13 days', '$16.15 a day', null],
      ['2027-01-10', '$210', 'Payday Jan 22', null, 'As of Jan 8'],
      ['2027-01-22', '$210', 'Payday today!', null, 'As of Jan 8'],
      ['2027-01-23', '$210', 'Payday is late', null, 'As of Jan 8'],
      ['2027-01-24', '$210', 'As of Jan 8', null, 'Open to update'],
    ]);
  });

  test('subtracts a bill that comes due while payday is late', () => {
    const budget = paidBudget();
    addBill(budget, 'Gym', 1_000, 24);
    budget.today = '2027-01-21';
    expect(story(budget).map(([, figure, footer]) => `${figure} ${footer}`)).toEqual([
      '$210 Payday tomorrow',
      '$210 Payday today!',
      '$210 Payday is late',
      '$200 Payday is late',
      '$200 Payday is late',
      '$210 As of Jan 21',
    ]);
  });

  test('drops a streak that unchecked moves will end, and is silent while it cannot tell', () => {
    const budget = paidBudget();
    budget.today = '2027-01-22';
    budget.earn(50_000);
    expect(snapshotOf(budget).timeline.map(({ home }) => [home.streak, home.next.title])).toEqual([
      ['1-payday streak', '4 moves to do'],
      ['1-payday streak', '4 moves to do'],
      [null, 'Phone'],
      ['Start a streak', 'Phone'],
      ['Start a streak', 'Phone'],
      [null, 'Been a while'],
    ]);
  });

  test('shows the first entry if the clock is set back', () => {
    const snapshot = snapshotOf(paidBudget());
    expect(entryOn(snapshot, '2026-12-31')).toBe(snapshot.timeline[0]);
  });
});

test('shows a gift before the first paycheck, as Home does', () => {
  const budget = testBudget();
  budget.earn(5_000, { kind: 'gift' });
  expect(today(budget).home).toMatchObject({ figure: '$25', footer: { text: 'No payday yet' } });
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
    const { timeline } = snapshotOf(paidBudget());
    expect(JSON.stringify(timeline.map(({ lock }) => lock))).not.toContain('$');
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

test('leaves the figures that Home has cached in place', () => {
  const budget = testBudget();
  budget.earn(50_000);
  const figures = () => [
    budget.safe(),
    streakOf(budget.ledger, budget.today),
    openChecklists(budget.ledger, budget.today),
  ];
  const before = figures();
  snapshotOf(budget);
  figures().forEach((figure, index) => expect(figure).toBe(before[index]));
});

test.each([undefined, null, 'text', {}, { version: 1, timeline: [] }, { version: 0, timeline: [{}] }])(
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
