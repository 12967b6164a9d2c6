import { expect, test } from 'vitest';
import { paybackBucket } from './payback';
import { tabBudget } from './testing/tabBudget';

test.each([
  ['spend', 'nowhere', 'spend'],
  ['save', 'nowhere', 'save'],
  ['split', 'save', 'spend'],
  ['nowhere', 'nowhere', null],
])('$10 owed, $20 repaid to %s and then $5 to %s, is paid back from %s', (first, second, bucket) => {
  const budget = tabBudget();
  budget.lend(1_000);
  budget.repay(2_000, first);
  budget.repay(500, second);
  expect(paybackBucket(budget.ledger, budget.tab())).toBe(bucket);
});

test('what the user owes nets against what they are owed, and leaves Spend only as it is paid', () => {
  const budget = tabBudget();
  const payBack = (amountCents, id = budget.newId()) =>
    budget.run('tab.payBack', { id, personId: budget.sam, amountCents, date: budget.today, bucket: 'spend' });
  budget.earn(50_000);
  budget.lend(500);
  budget.lend(2_000, { iOwe: true });
  expect(budget.tab()).toMatchObject({ state: 'youOwe', openCents: 1_500 });
  expect([paybackBucket(budget.ledger, budget.tab()), budget.safe().cents]).toEqual(['spend', 25_000]);

  payBack(1_000, payBack(1_000));
  expect([budget.tab().openCents, budget.safe().cents]).toEqual([500, 24_000]);
  payBack(500);
  expect([budget.tab().state, budget.safe().cents]).toEqual(['settled', 23_500]);
});

test('an edit keeps who owes whom, unless it says otherwise', () => {
  const budget = tabBudget();
  const id = budget.lend(2_000, { iOwe: true });
  budget.run('tabItem.edit', { id, amountCents: 1_200 });
  expect(budget.tab().netCents).toBe(-1_200);
  budget.run('tabItem.edit', { id, iOwe: false });
  expect(budget.tab().netCents).toBe(1_200);
});
