import { describe, expect, it } from 'vitest';
import { paidBudget } from '@/core/features/bank/testing/paidBudget';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { streakOf } from '@/core/features/game/streak';
import { expectedBalance } from './expected';
import { doubtAbout } from './madeBefore';

/** Paid 500 on Jan 8, with no move checked. It is now Jan 17. */
function unchecked() {
  const budget = paidBudget();
  budget.today = '2027-01-17';
  const sharesIn = (buckets, incomeId) =>
    budget.ledger.where('allocations', 'incomeId', incomeId).filter(({ bucket }) => buckets.includes(bucket));
  return Object.assign(budget, {
    check: (statedCents, more = {}) =>
      budget.run('balance.check', { id: budget.newId(), statedCents, ...more }),
    doubt: (buckets = BUCKETS, incomeId = budget.incomeId) =>
      doubtAbout(budget.ledger, sharesIn(buckets, incomeId)),
    tick: ({ incomeId = budget.incomeId, buckets = BUCKETS, moved = true, ...more } = {}) =>
      budget.run('moves.check', { moves: buckets.map((bucket) => ({ incomeId, bucket })), moved, ...more }),
  });
}

describe('moves that are checked off after a balance check', () => {
  it('shrink its gap if they were made before it, and grow it again when unchecked', () => {
    const budget = unchecked();
    const id = budget.check(17_000);
    expect([budget.safe().cents, budget.doubt().checkId]).toEqual([-8_000, id]);
    budget.tick({ beforeCheckId: id });
    expect([budget.safe().cents, budget.spent()]).toEqual([17_000, [8_000]]);
    expect(streakOf(budget.ledger, budget.today).current).toBe(0);
    budget.tick({ buckets: ['save'], moved: false });
    expect([budget.safe().cents, expectedBalance(budget.ledger, []).cents]).toEqual([7_000, 17_000]);
  });

  it('leave it alone if they were made since, checked or unchecked', () => {
    const budget = unchecked();
    budget.check(42_000);
    budget.tick({ buckets: ['invest'] });
    expect([budget.doubt(['save']), !!budget.doubt(['goals'])]).toEqual([undefined, true]);
    budget.tick();
    budget.tick({ moved: false });
    expect([budget.safe().cents, budget.spent()]).toEqual([17_000, [8_000]]);
  });

  it('raise no question when it matched, or when their money stays in the account', () => {
    const matched = unchecked();
    matched.check(50_000);
    const kept = unchecked();
    kept.check(42_000, { alsoHolds: ['save'] });
    expect([matched.doubt(), kept.doubt(['spend', 'save'])]).toEqual([undefined, undefined]);
  });

  it('go to the check that took them for spending', () => {
    const budget = unchecked();
    const first = budget.check(25_000);
    budget.wait(2);
    const second = budget.check(24_000);
    expect(budget.doubt()).toMatchObject({ checkId: first, latest: { id: second } });
    budget.tick({ beforeCheckId: first });
    expect([budget.safe().cents, budget.spent()]).toEqual([24_000, [1_000]]);
  });

  it('do not give back what their bucket had already spent', () => {
    const budget = unchecked();
    budget.spend(7_500, { bucket: 'invest' });
    budget.tick({ beforeCheckId: budget.check(17_000) });
    expect(budget.safe().cents).toBe(17_000);
  });

  it('are dated by a statement, whatever the user said', () => {
    const budget = unchecked();
    budget.check(40_000);
    budget.tick({ buckets: ['save'] });
    budget.importFile([budget.debit(10_000, { descriptor: 'ONLINE TRANSFER TO SAVINGS', daysAgo: 8 })]);
    expect([budget.safe().cents, budget.spent()]).toEqual([25_000, []]);
  });
});

describe('a leftover that went with a move before a check', () => {
  function swept() {
    const budget = unchecked();
    budget.tick();
    budget.spend(5_000);
    budget.today = '2027-01-22';
    const incomeId = budget.earn(50_000, { leftoverChoice: 'save' });
    budget.tick({ incomeId, buckets: ['invest', 'goals'] });
    budget.wait(3);
    return { budget, incomeId, beforeCheckId: budget.check(25_000) };
  }

  it('is not spending, nor back in Spend when its paycheck is deleted', () => {
    const { budget, incomeId, beforeCheckId } = swept();
    budget.tick({ incomeId, beforeCheckId });
    expect([budget.safe().cents, budget.spent()]).toEqual([25_000, [5_000]]);
    budget.run('income.delete', { id: incomeId });
    expect(budget.safe().cents).toBe(25_000);
    budget.run('income.restore', { id: incomeId });
    expect([budget.safe().cents, budget.balances().save]).toEqual([25_000, 40_000]);
  });

  it.each([[[30_000]], [[10_000, 20_000]]])('is not spending when a statement shows %j', (amounts) => {
    const { budget } = swept();
    budget.importFile(
      amounts.map((cents) => budget.debit(cents, { descriptor: 'ONLINE TRANSFER TO SAVINGS', daysAgo: 2 })),
    );
    const rowIds = budget.all('bankRows').flatMap(({ id, question }) => (question ? id : []));
    budget.run('bank.answerTransfer', { rowIds, treatAs: 'counted', leftoverCents: 20_000 });
    expect([budget.safe().cents, budget.spent()]).toEqual([25_000, [5_000]]);
  });

  it('is not expected again when the paycheck is raised', () => {
    const { budget, incomeId, beforeCheckId } = swept();
    budget.tick({ incomeId, beforeCheckId });
    budget.run('income.edit', { id: incomeId, amountCents: 52_000 });
    expect([budget.safe().cents, expectedBalance(budget.ledger, []).cents]).toEqual([24_000, 25_000]);
  });
});

describe('a gift of 100 from before a check, with a leftover sent to Goals since', () => {
  it.each([
    [true, 25_000],
    [false, 30_000],
  ])('takes only its own share from Goals when it is deleted, with its moves checked: %s', (moved, cents) => {
    const budget = unchecked();
    budget.tick();
    const id = budget.earn(10_000, { kind: 'gift', date: '2027-01-12' });
    budget.tick({ incomeId: id, moved });
    budget.check(20_000);
    budget.today = '2027-01-22';
    budget.earn(50_000, { leftoverChoice: 'goals' });
    const before = budget.balances();
    budget.run('income.delete', { id });
    expect([budget.safe().cents, budget.balances().goals]).toEqual([cents, before.goals - 1_500]);
    budget.run('income.restore', { id });
    expect(budget.balances()).toEqual(before);
  });
});

it('deleting or lowering pay from before a stated balance leaves the figure alone', () => {
  const checked = unchecked();
  checked.tick();
  checked.check(12_000);
  checked.run('income.edit', { id: checked.incomeId, amountCents: 40_000 });
  expect(checked.safe().cents).toBe(12_000);

  const started = unchecked();
  started.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 8_300 });
  started.run('income.delete', { id: started.incomeId });
  expect(started.safe().cents).toBe(8_300);
});
