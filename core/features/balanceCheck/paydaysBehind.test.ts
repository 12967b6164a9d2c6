import { describe, expect, it } from 'vitest';
import { paidBudget } from '@/core/features/bank/testing/paidBudget';
import { checkMoves } from '@/core/features/game/testing/playing';

/** Two paydays with every move made. The second put its leftover in Save. It is now Jan 25. */
function swept(between = (_budget) => {}) {
  const budget = paidBudget();
  checkMoves(budget, budget.incomeId);
  between(budget);
  budget.today = '2027-01-22';
  const id = budget.earn(50_000, { leftoverChoice: 'save' });
  checkMoves(budget, id);
  budget.today = '2027-01-25';
  const check = (statedCents) => budget.run('balance.check', { id: budget.newId(), statedCents });
  return { budget, id, check, figures: () => [budget.safe().cents, budget.balances().save] };
}

describe('a payday from before a balance check', () => {
  it('makes no leftover of bill money when the bill turns out to have been paid', () => {
    const phone = { name: 'Phone', amountCents: 4_000, dueDay: 20, recurring: true };
    const { budget, check, figures } = swept((each) => each.run('bill.add', { id: each.newId(), ...phone }));
    check(25_000);
    expect(figures()).toEqual([21_000, 41_000]);
    const { undo } = budget.importFile([budget.debit(4_000, { descriptor: 'PHONE', daysAgo: 5 })]);
    expect([figures(), budget.spent()]).toEqual([[25_000, 41_000], [4_000]]);
    undo();
    expect(figures()).toEqual([21_000, 41_000]);
  });

  it.each([
    { date: '2027-01-20' },
    { kind: 'gift' },
    { leftoverChoice: 'spend' },
    { leftoverChoice: 'goals' },
  ])('leaves the figure alone when it is corrected to %j', (fields) => {
    const { budget, id, check } = swept((each) => {
      each.today = '2027-01-21';
      each.spend(3_000);
    });
    const checkId = check(25_000);
    budget.run('income.edit', { id, ...fields });
    expect([budget.safe().cents, !!budget.ledger.get('balanceChecks', checkId)]).toEqual([25_000, true]);
  });

  it('keeps its leftover when the first of two checks is taken back', () => {
    const { budget, check, figures } = swept();
    const id = check(20_000);
    budget.spend(3_000, { date: '2027-01-12' });
    budget.wait(2);
    check(19_000);
    const before = figures();
    budget.run('expense.delete', { id });
    expect(figures()).toEqual(before);
    budget.run('expense.restore', { id });
    expect(figures()).toEqual(before);
  });
});

it('takes a statement’s lines of a check’s own day as before it only when they are what was missing', () => {
  const { budget, check } = swept();
  check(21_630);
  const lines = [1_247, 899, 2_123].map((cents) => budget.debit(cents));
  budget.importFile([lines[1]]);
  expect(budget.safe().cents).toBe(20_731);
  const { undo } = budget.importFile(lines);
  expect([budget.safe().cents, budget.spent().length]).toEqual([20_731, 3]);
  undo();
  expect([budget.safe().cents, budget.spent().sort()]).toEqual([20_731, [3_370, 899]]);
});

it('does the same with that day’s transfer to savings, and its payment to a card', () => {
  const budget = paidBudget();
  budget.wait(5);
  budget.run('balance.check', { id: budget.newId(), statedCents: 33_820 });
  const card = [
    budget.debit(6_180, { daysAgo: 3 }),
    budget.credit(6_180, { descriptor: 'Payment Thank You-Mobile' }),
  ];
  const bank = [
    budget.debit(10_000, { descriptor: 'ONLINE TRANSFER TO SAVINGS' }),
    budget.debit(6_180, { descriptor: 'CHASE CREDIT CRD AUTOPAY' }),
  ];
  budget.importFile(card, { type: 'card' });
  const { undo } = budget.importFile(bank);
  expect([budget.safe().cents, budget.spent()]).toEqual([18_820, [6_180]]);
  undo();
  budget.importFile(bank);
  expect([budget.safe().cents, budget.spent()]).toEqual([18_820, [6_180]]);
});

it('does not count a bill’s charge at a new price as today’s spending', () => {
  const budget = paidBudget();
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Geico',
    amountCents: 10_000,
    dueDay: 9,
    recurring: true,
  });
  budget.charge(11_000, 'GEICO');
  expect(budget.safe()).toMatchObject({ cents: 14_000, leftTodayCents: 1_000 });
});
