import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { purchaseId } from './purchase';
import { goalBudget } from './testing/goalBudget';

function linked() {
  const budget = goalBudget();
  budget.change((rows) => putAccounts(rows));
  const charge = (cents, descriptor) => {
    const line = { bankTxnId: budget.newId(), amountCents: -cents, descriptor, date: budget.today };
    budget.change((rows) => importInto(rows, [line]));
  };
  return Object.assign(budget, { charge, moveGoals: () => charge(7500, 'TRANSFER TO SAVINGS') });
}

describe('undoing a purchase', () => {
  const typed = (budget) => budget.spend(5000, { merchant: 'Byte Depot', category: 'fun' });
  const charged = (budget) => budget.charge(5000, 'BYTE DEPOT #4');
  const expenses = ({ ledger }) =>
    ledger.all('transactions').map(({ id: _, createdAt: __, category: ___, ...fields }) => fields);

  test.each([
    ['typed', [typed]],
    ['from the bank', [charged]],
    ['typed, and joined by its charge', [typed, charged]],
  ])('gives back an expense that was %s, each time', (_, steps) => {
    const budget = linked();
    budget.earn(50000);
    const id = budget.addGoal(5000);
    budget.contribute(id, 5000);
    steps.forEach((step) => step(budget));
    const before = expenses(budget);
    for (let round = 0; round < 2; round += 1) {
      const expenseId = budget.ledger.all('transactions')[0].id;
      budget.run('goal.buy', { id, amountCents: 5000, date: budget.today, expenseId });
      expect(budget.balances()).toMatchObject({ spend: 25000, goals: 2500 });
      budget.run('goal.undoPurchase', { id });
      expect([expenses(budget), budget.stage(id)]).toEqual([before, 'completed']);
      expect(budget.balances()).toMatchObject({ spend: 20000, goals: 7500 });
    }
  });

  test('gives back the target of a goal that was bought early, and no expense of an earlier purchase', () => {
    const budget = linked();
    const id = budget.addGoal(8000);
    budget.contribute(id, 5000);
    budget.run('goal.buy', { id, amountCents: 5000, date: budget.today, expenseId: typed(budget) });
    budget.run('goal.undoPurchase', { id });
    expect([budget.goal(id).targetCents, budget.stage(id)]).toEqual([8000, 'active']);

    budget.buy(id, 4000);
    budget.run('expense.delete', {
      id: budget.ledger.all('transactions').find((row) => row.id !== purchaseId(id)).id,
    });
    budget.run('goal.undoPurchase', { id });
    expect(expenses(budget)).toEqual([]);
  });
});

describe('a Goals move that the bank checks', () => {
  test.each([
    ['nothing', () => {}, 7500],
    ['adding by hand', (budget, id) => budget.contribute(id, 5000), 7500],
    ['adding more than there was', (budget, id) => budget.contribute(id, 9000), 9000],
    ['spending from Goals', (budget) => budget.spend(2000, { bucket: 'goals' }), 5500],
  ])('fills only what is unassigned after %s', (_, act, saved) => {
    const budget = linked();
    const id = budget.addGoal(100000);
    budget.earn(50000);
    act(budget, id);
    budget.moveGoals();
    expect(budget.saved(id)).toBe(saved);
  });

  test('fills goals in full after money from months ago was shared out', () => {
    const budget = linked();
    budget.earn(200000);
    budget.today = addDays(budget.today, 90);
    const id = budget.addGoal(100000);
    budget.run('goals.shareOut', { id: budget.newId(), amountCents: 30000 });
    budget.earn(50000);
    budget.moveGoals();
    expect(budget.saved(id)).toBe(37500);
  });

  test('gives what a check by hand would, in a budget’s first weeks', () => {
    const step = fc.tuple(fc.constantFrom('earn', 'add', 'spend', 'move'), fc.integer({ min: 1, max: 9000 }));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 10 }), (steps) => {
        const budget = linked();
        const id = budget.addGoal(10_000_000);
        let open = 0;
        for (const [kind, cents] of steps) {
          budget.today = addDays(budget.today, 1);
          // Its Goals share is $75, and no other share is.
          if (kind === 'earn') budget.earn(50000, { split: { spend: 85, save: 0, invest: 0, goals: 15 } });
          if (kind === 'add') budget.contribute(id, cents);
          if (kind === 'spend') budget.spend(cents === 7500 ? 1 : cents, { bucket: 'goals' });
          open += Number(kind === 'earn');
          if (kind !== 'move' || open === 0) continue;
          const expected = budget.saved(id) + Math.max(0, Math.min(7500, budget.unassigned()));
          const movedBefore = budget.ledger.all('allocations').filter(({ moved }) => moved).length;
          budget.moveGoals();
          open -= 1;
          expect(budget.ledger.all('allocations').filter(({ moved }) => moved).length).toBeGreaterThan(
            movedBefore,
          );
          expect(budget.saved(id)).toBe(expected);
        }
      }),
      { numRuns: 60 },
    );
  });
});
