import { describe, expect, it } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { billSharesWith } from './billShares';
import { carryPreview } from './carryPreview';

/** 700 a week from Jan 8, with rent of 850 due Feb 1. */
function renter() {
  const budget = testBudget({ payFrequency: 'weekly' });
  budget.earn(70_000);
  const rent = { name: 'Rent', amountCents: 85_000, recurring: true, every: 'month', dueOn: '2027-02-01' };
  const billId = budget.run('bill.add', { id: budget.newId(), ...rent });
  const paidOn = (today, fields = {}) => {
    budget.today = today;
    return budget.earn(70_000, { leftoverChoice: 'save', ...fields });
  };
  return { budget, billId, paidOn };
}

describe('bill money outlasts a slip', () => {
  it('when the first of two copies of a paycheck is deleted', () => {
    const { budget, paidOn } = renter();
    const first = paidOn('2027-01-15');
    paidOn('2027-01-15');
    budget.run('income.delete', { id: first });
    expect(budget.safe()).toMatchObject({ cents: 13_750, billsCents: 42_500 });
  });

  it.each(['2027-01-14', '2027-01-16'])(
    'when the first of two copies is deleted, and the other is dated %s',
    (date) => {
      const { budget, paidOn } = renter();
      const first = paidOn('2027-01-15');
      const saved = budget.balances().save;
      paidOn('2027-01-16', { date, leftoverChoice: undefined });
      const withBoth = budget.safe();
      budget.run('income.delete', { id: first });
      expect(budget.safe()).toMatchObject({ cents: 13_750, billsCents: 42_500 });
      expect(budget.balances().save).toBe(saved);
      budget.run('income.restore', { id: first });
      expect(budget.safe()).toMatchObject({ cents: withBoth.cents, billsCents: withBoth.billsCents });
    },
  );

  it('when a paycheck is logged again on the right day, and the wrong one is deleted', () => {
    const { budget, paidOn } = renter();
    const wrong = paidOn('2027-01-17');
    paidOn('2027-01-17', { date: '2027-01-15' });
    budget.run('income.delete', { id: wrong });
    expect(budget.safe()).toMatchObject({ cents: 13_750, billsCents: 42_500 });
  });

  it('when a paycheck that was dated too early is put right', () => {
    const { budget, paidOn } = renter();
    const id = paidOn('2027-01-15', { date: '2026-12-15' });
    budget.run('income.edit', { id, date: '2027-01-15' });
    expect(budget.safe()).toMatchObject({ cents: 13_750, billsCents: 42_500 });
  });

  it('when a bill that was marked paid before payday is reopened after it', () => {
    const { budget, billId, paidOn } = renter();
    ['2027-01-15', '2027-01-22', '2027-01-29'].forEach((day) => paidOn(day));
    budget.today = '2027-02-01';
    budget.run('bill.pay', { billId, dueOn: '2027-02-01' });
    budget.today = '2027-02-05';
    expect(carryPreview(budget.ledger, budget.today)).toMatchObject({ cents: 13_750, heldCents: 0 });
    paidOn('2027-02-05');
    const { save } = budget.balances();
    budget.run('bill.reopen', { billId, dueOn: '2027-02-01' });
    expect(budget.balances().save).toBe(save);
    expect(budget.safe().cents).toBe(13_750);
    budget.run('bill.pay', { billId, dueOn: '2027-02-01' });
    expect(budget.safe().cents).toBe(13_750);
  });
});

it('pay owes its share of a bill when it is logged after later pay', () => {
  const { budget, paidOn } = renter();
  paidOn('2027-01-22');
  const late = { date: '2027-01-15', amountCents: 70_000, returnedTo: null };
  expect(billSharesWith(budget.ledger, budget.today, late)).toMatchObject([
    { addedCents: 10_625, heldCents: 63_750 },
  ]);
  budget.earn(70_000, { date: late.date });
  expect(budget.safe().billsCents).toBe(63_750);
  paidOn('2027-01-29');
  expect(budget.safe()).toMatchObject({ cents: 13_750, billsCents: 85_000 });
});

it('a big job’s pay is not free to spend because a small job’s was logged first', () => {
  const { budget } = renter();
  const job = { name: 'Office', payFrequency: 'monthly', usualCents: 400_000, nextPayday: '2027-01-14' };
  const jobId = budget.run('job.add', { id: budget.newId(), ...job });
  budget.today = '2027-01-15';
  budget.earn(70_000);
  budget.earn(400_000, { jobId, date: '2027-01-14' });
  expect(budget.safe().billsCents).toBeGreaterThan(65_000);
});

it('with two jobs, Extra Money that is changed to a paycheck keeps what is left', () => {
  const budget = testBudget();
  budget.earn(60_000);
  const jobId = budget.run('job.add', { id: budget.newId(), name: 'Cafe', payFrequency: 'weekly' });
  budget.today = '2027-01-13';
  const id = budget.earn(12_000, { kind: 'side_gig' });
  budget.run('income.edit', { id, kind: 'paycheck', jobId });
  expect(budget.safe().cents).toBe(36_000);
});

it('does not count a bill paid on payday as spending out of that paycheck', () => {
  const { budget, billId } = renter();
  budget.today = '2027-02-05';
  budget.run('bill.pay', { billId, dueOn: '2027-02-01' });
  budget.spend(300);
  expect(carryPreview(budget.ledger, budget.today).spentThatDayCents).toBe(300);
});
