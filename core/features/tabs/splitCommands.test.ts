import { expect, test } from 'vitest';
import { divideEqually } from './shares';
import { tabBudget } from './testing/tabBudget';

function splitPizza(fields) {
  const budget = tabBudget();
  budget.earn(50_000);
  const division = divideEqually(3_000, [budget.sam, budget.ana]);
  const split = { id: budget.newId(), description: 'Pizza', date: budget.today, ...division };
  const id = budget.run('expense.split', { ...split, ...fields(budget) });
  const figures = () => [budget.safe().cents, budget.tab().netCents, budget.tab(budget.ana).netCents];
  return { budget, id, figures };
}
const logAs = { bucket: 'spend', category: 'food' };

test('a split can log its expense too, and then cannot be split again', () => {
  const { budget, id, figures } = splitPizza(() => ({ logAs }));
  expect(figures()).toEqual([22_000, 1_000, 1_000]);
  const again = { ...budget.history.at(-1).args, id: budget.newId(), sourceTxnId: id };
  expect(budget.attempt('expense.split', again).message).toBe('That expense is already split.');
  expect(splitPizza(() => ({})).figures()).toEqual([25_000, 1_000, 1_000]);
});

test('a split saves what was changed on the expense’s form', () => {
  const { figures } = splitPizza((budget) => ({
    sourceTxnId: budget.spend(1_800),
    edits: { amountCents: 3_000 },
  }));
  expect(figures()).toEqual([22_000, 1_000, 1_000]);
});

test.each([
  ['equal', [1_000, 1_000], [1_333, 1_333]],
  ['custom', [1_500, 300], [2_000, 400]],
])('%s shares follow a new amount and name', (_, [sam, ana], after) => {
  const { budget, id, figures } = splitPizza((budget) => ({
    logAs,
    ownCents: 3_000 - sam - ana,
    shares: [
      { personId: budget.sam, cents: sam },
      { personId: budget.ana, cents: ana },
    ],
  }));
  budget.run('expense.editWithShares', { id, amountCents: 4_000, merchant: 'Sushi' });
  expect(figures()).toEqual([21_000, ...after]);
  expect(budget.ledger.all('tabItems').map(({ description }) => description)).toEqual(['Sushi', 'Sushi']);
});

test('an expense and its shares go and come back together', () => {
  const { budget, id, figures } = splitPizza(() => ({ logAs }));
  const removal = { expenseId: id, itemIds: budget.ledger.all('tabItems').map((item) => item.id) };
  budget.run('shares.remove', removal);
  expect(figures()).toEqual([25_000, 0, 0]);
  budget.run('shares.putBack', removal);
  expect(figures()).toEqual([22_000, 1_000, 1_000]);
});
