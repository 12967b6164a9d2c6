import { describe, expect, it } from 'vitest';
import { billShortfall } from '@/core/features/bills/spreading';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { testBudget } from '@/core/testing/testBudget';
import { todosOf } from '@/core/whole/todos/todos';
import { carryPreview } from './carryPreview';
import { live } from './testing/live';
import { whatsComing } from './whatsComing';

const RENT = { name: 'Rent', amountCents: 85_000, recurring: true, every: 'month', dueOn: '2027-02-01' };

/** 800 to spend on Jan 25, weekly pay from Jan 29, and rent of 850 due Feb 1. */
function dayOne(usualCents) {
  const budget = testBudget({ today: '2027-01-25', payFrequency: 'weekly' });
  budget.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 80_000 });
  budget.run('job.edit', { id: budget.userId, nextPayday: '2027-01-29', usualCents });
  return { budget, billId: budget.run('bill.add', { id: budget.newId(), ...RENT }) };
}

describe('what later pay cannot cover', () => {
  it('is held from the starting balance, and pays the rent', () => {
    const { budget, billId } = dayOne(70_000);
    expect(budget.safe()).toMatchObject({ cents: 30_000, perDayCents: 7_500, billsCents: 50_000 });
    expect(
      whatsComing(budget.ledger, budget.today)
        .map(({ leavesCents }) => leavesCents)
        .slice(0, 3),
    ).toEqual([30_000, 0, 13_750]);
    budget.spend(20_000);
    expect(budget.safe().cents).toBe(10_000);

    budget.today = '2027-01-29';
    budget.earn(70_000, { leftoverChoice: 'save' });
    expect(budget.safe()).toMatchObject({ cents: 0, billsCents: 85_000, period: { carriedCents: 10_000 } });
    budget.run('bill.pay', { billId, dueOn: RENT.dueOn });
    expect([budget.safe().cents, budget.balances().spend]).toEqual([0, 0]);
  });

  it('needs the usual pay, which Home asks for until it is known', () => {
    const { budget } = dayOne(null);
    const isAsked = () => todosOf(budget.ledger, budget.today).some(({ kind }) => kind === 'usualPay');
    expect(isAsked()).toBe(true);
    budget.run('job.edit', { id: budget.userId, usualCents: 70_000 });
    expect(isAsked()).toBe(false);
  });

  it('is no leftover at the first paycheck, though the usual pay was never given', () => {
    const { budget } = dayOne(null);
    budget.today = '2027-01-29';
    expect(carryPreview(budget.ledger, budget.today, { amountCents: 70_000 }).cents).toBe(30_000);
    budget.earn(70_000, { leftoverChoice: 'save' });
    expect(budget.safe()).toMatchObject({ cents: 0, period: { carriedCents: 30_000 } });
  });

  it('is never more than the period had', () => {
    const { budget } = dayOne(70_000);
    budget.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 8_300 });
    expect(budget.safe()).toMatchObject({ cents: 0, billsCents: 8_300 });
  });

  it('is not held once spreading is declined', () => {
    const { budget } = dayOne(70_000);
    budget.run('bills.choose', { spreadsBills: false });
    expect(budget.safe().cents).toBe(80_000);
  });

  it('does not grow because a payday is late', () => {
    const budget = testBudget({ payFrequency: 'weekly' });
    budget.earn(70_000);
    budget.run('bill.add', { id: budget.newId(), ...RENT });
    for (budget.today of ['2027-01-15', '2027-01-22']) budget.earn(70_000, { leftoverChoice: 'save' });
    budget.today = '2027-01-31';
    expect(budget.safe().cents).toBe(13_750);
  });

  it('is left alone when pay never covers the bills, which Home says', () => {
    const { budget } = dayOne(30_000);
    expect(budget.safe().cents).toBe(80_000);
    expect(billShortfall(budget.ledger, budget.today)).toEqual({ billsCents: 85_000, shareCents: 65_000 });
  });

  it('is held a month at a time when tips pay part of the rent', () => {
    const { budget } = dayOne(30_000);
    const jobId = budget.run('job.add', { id: budget.newId(), name: 'Tips', payFrequency: 'varies' });
    budget.earn(100_000, { jobId });
    // Spend holds 1,300. The paydays of Jan 29 to Feb 26 bring 750, for the rents of Feb 1 and Mar 1.
    expect(budget.safe()).toMatchObject({ cents: 35_000, billsCents: 95_000 });
  });

  it('carries a weekly bill through the months that have five of it', () => {
    const { diary } = live({
      jobs: [{ payFrequency: 'monthly', usualCents: 200_000 }],
      bills: [{ every: 'week', amountCents: 22_000, dueOn: '2027-01-16' }],
    });
    expect(diary.filter(({ cents, billsShort }) => cents < 0 || billsShort > 0)).toEqual([]);
  });
});

describe('rent of 1,400 that a roommate pays half of, on a Spend share of 200 a week', () => {
  function sharing() {
    const budget = testBudget({ today: '2027-02-05', payFrequency: 'weekly' });
    budget.earn(40_000);
    const personId = budget.run('person.add', { id: budget.newId(), name: 'Alex' });
    const rent = { name: 'Rent', dayOfMonth: 1, totalCents: 140_000, ownCents: 70_000 };
    budget.run('roommateBill.add', { id: budget.newId(), ...rent, shares: [{ personId, cents: 70_000 }] });
    return budget;
  }

  it('is not called unaffordable', () => {
    const { ledger, today } = sharing();
    expect(billShortfall(ledger, today)).toBeNull();
  });

  it('shows the repayment in the period after it is due', () => {
    const { ledger, today } = sharing();
    const repaid = whatsComing(ledger, today).filter(({ repaidCents }) => repaidCents > 0);
    expect(repaid).toMatchObject([{ start: '2027-03-05', repaidCents: 70_000 }]);
  });

  it('shows what is still owed for this period’s rent in the next, and leaves it out of the figure', () => {
    const budget = sharing();
    for (const today of ['2027-02-12', '2027-02-19', '2027-02-26'])
      Object.assign(budget, { today }).earn(40_000, { leftoverChoice: 'spend' });
    budget.earn(100_000, { kind: 'refund', returnedTo: 'spend' });
    const [{ id }] = budget.ledger.all('recurringSplits');
    const [person] = budget.ledger.all('people');
    const outlook = () => [budget.safe().cents, whatsComing(budget.ledger, budget.today)[1].repaidCents];
    // April's rent takes the next four paydays and 600 more, so the 400 that is over stays held.
    expect(outlook()).toEqual([0, 70_000]);
    budget.today = '2027-03-01';
    budget.run('roommateBill.catchUp', { id });
    budget.run('bill.pay', { billId: id, dueOn: budget.today });
    expect(outlook()).toEqual([0, 70_000]);
    const left = () =>
      whatsComing(budget.ledger, budget.today).reduce((sum, each) => sum + each.leavesCents, 0);
    const expected = left();
    const repayment = {
      personId: person.id,
      date: budget.today,
      destination: 'spend',
      split: PRESET_SPLITS.balanced,
    };
    budget.run('repayment.log', { id: budget.newId(), amountCents: 30_000, ...repayment });
    expect([outlook(), left()]).toEqual([[10_000, 40_000], expected]);
  });

  it('does not expect again what was paid ahead', () => {
    const budget = sharing();
    const [{ id: personId }] = budget.ledger.all('people');
    const repayment = { personId, date: budget.today, destination: 'spend', split: PRESET_SPLITS.balanced };
    budget.run('repayment.log', { id: budget.newId(), amountCents: 50_000, ...repayment });
    const repaid = whatsComing(budget.ledger, budget.today).filter(({ repaidCents }) => repaidCents > 0);
    expect(repaid).toMatchObject([{ start: '2027-03-05', repaidCents: 20_000 }]);
  });

  it('keeps from a repayment what the next rent will lack', () => {
    const budget = sharing();
    budget.earn(70_000, { kind: 'refund', returnedTo: 'spend' });
    // Four paydays bring 800 and the repayment 700.
    expect(budget.safe()).toMatchObject({ cents: 10_000, billsCents: 80_000 });
  });
});
