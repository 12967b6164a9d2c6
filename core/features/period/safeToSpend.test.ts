import { describe, expect, it } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { carryPreview } from './carryPreview';

const addBill = (budget, dueDay, amountCents = 4000) =>
  budget.run('bill.add', { id: budget.newId(), name: 'Phone', amountCents, dueDay, recurring: true });

describe('the pay period', () => {
  it('gives 250 of a Balanced 500, spread over the days to payday', () => {
    const budget = testBudget();
    budget.earn(50000);
    expect(budget.balances()).toEqual({ spend: 25000, save: 10000, invest: 7500, goals: 7500 });
    expect(budget.safe()).toMatchObject({
      cents: 25000,
      nextPayday: '2027-01-22',
      daysToPayday: 14,
      perDayCents: 1785,
    });
  });

  it('goes negative when over, with no per-day amount', () => {
    const budget = testBudget();
    budget.earn(50000);
    budget.spend(26200);
    expect(budget.safe()).toMatchObject({ cents: -1200, perDayCents: null, shareLeft: 0 });
  });

  it('is shared by paychecks on one day, and joined by Extra Money', () => {
    const budget = testBudget();
    budget.earn(50000);
    budget.earn(10000);
    budget.today = '2027-01-12';
    budget.earn(4000, { kind: 'gift' });
    expect(budget.safe()).toMatchObject({
      cents: 32000,
      nextPayday: '2027-01-22',
      period: { start: '2027-01-08' },
    });
  });

  it('starts at the first entry before any paycheck', () => {
    const budget = testBudget();
    expect(budget.safe()).toMatchObject({ cents: 0, hasEntries: false });
    budget.earn(4000, { kind: 'gift', date: '2026-11-01' });
    budget.spend(500);
    expect(budget.safe()).toMatchObject({ cents: 1500, hasEntries: true, nextPayday: null });
  });

  it('takes a corrected payday until the next paycheck', () => {
    const budget = testBudget();
    budget.earn(50000);
    budget.run('period.correctPayday', { lastPaidOn: '2027-01-08', date: '2027-01-18' });
    expect(budget.safe()).toMatchObject({ nextPayday: '2027-01-18', perDayCents: 2500 });
    budget.today = '2027-01-17';
    budget.earn(50000);
    expect(budget.safe().nextPayday).toBe('2027-02-05');
  });
});

describe('bills', () => {
  it('subtracts one due before payday, and paying it changes nothing', () => {
    const budget = testBudget();
    budget.earn(50000);
    const billId = addBill(budget, 21);
    expect(budget.safe().cents).toBe(21000);
    budget.run('bill.pay', { billId, dueOn: '2027-01-21' });
    expect(budget.safe()).toMatchObject({ cents: 21000, bills: [] });
  });

  it('names one due on payday without subtracting it, until payday is late', () => {
    const budget = testBudget();
    budget.earn(50000);
    addBill(budget, 22);
    addBill(budget, 24, 1000);
    budget.today = '2027-01-22';
    expect(budget.safe()).toMatchObject({
      cents: 25000,
      daysToPayday: 0,
      paydayBills: [{ dueOn: '2027-01-22' }],
    });
    budget.today = '2027-01-23';
    expect(budget.safe()).toMatchObject({ cents: 21000, daysToPayday: -1, paydayBills: [] });
    budget.today = '2027-01-24';
    expect(budget.safe().cents).toBe(20000);
  });

  it('does not carry an unpaid bill, which would count it twice', () => {
    const budget = testBudget();
    budget.earn(50000);
    addBill(budget, 10);
    budget.today = '2027-01-22';
    budget.earn(50000, { leftoverChoice: 'spend' });
    expect(budget.safe()).toMatchObject({ cents: 46000, period: { carriedCents: 21000, heldCents: 4000 } });
  });
});

describe('what was left at payday', () => {
  function secondPayday(spentCents) {
    const budget = testBudget();
    budget.earn(50000);
    budget.spend(spentCents);
    budget.today = '2027-01-22';
    expect(carryPreview(budget.ledger, budget.today).cents).toBe(25000 - spentCents);
    budget.earn(50000);
    return {
      budget,
      answer: (choice) => budget.run('period.answerCarry', { periodStart: '2027-01-22', ...choice }),
    };
  }

  it.each([
    [5000, {}, 25000, { spend: 45000, save: 20000, goals: 15000 }],
    [5000, { leftoverChoice: 'spend' }, 45000, { spend: 45000, save: 20000, goals: 15000 }],
    [5000, { leftoverChoice: 'save' }, 25000, { spend: 25000, save: 40000, goals: 15000 }],
    [5000, { leftoverChoice: 'goals' }, 25000, { spend: 25000, save: 20000, goals: 35000 }],
    [28000, {}, 25000, { spend: 22000, save: 20000 }],
    [28000, { overspendChoice: 'spend' }, 22000, { spend: 22000, save: 20000 }],
    [28000, { overspendChoice: 'save' }, 25000, { spend: 25000, save: 17000 }],
  ])('after spending %i, %j gives %i', (spent, choice, safe, held) => {
    const { budget, answer } = secondPayday(spent);
    answer(choice);
    expect(budget.safe()).toMatchObject({ cents: safe, period: { carriedCents: 25000 - spent } });
    expect(budget.balances()).toMatchObject(held);
  });

  it('follows a back-dated edit, and asks again when a leftover turns into an overspend', () => {
    const { budget, answer } = secondPayday(5000);
    answer({ leftoverChoice: 'save' });
    budget.spend(3000, { date: '2027-01-20' });
    expect(budget.balances().save).toBe(37000);
    budget.spend(18000, { date: '2027-01-20' });
    expect(budget.safe().period).toMatchObject({ carriedCents: -1000, carriedTo: null });
    expect(budget.balances().save).toBe(20000);
  });

  it('offers the answer again next payday, and a new answer rewrites no earlier one', () => {
    const { budget, answer } = secondPayday(5000);
    answer({ leftoverChoice: 'save' });
    budget.today = '2027-02-05';
    expect(carryPreview(budget.ledger, budget.today).answer.leftoverChoice).toBe('save');
    budget.earn(50000, { leftoverChoice: 'goals' });
    expect(budget.balances()).toMatchObject({ save: 50000, goals: 47500 });
  });

  it('keeps an unanswered leftover in view through later paydays', () => {
    const { budget } = secondPayday(5000);
    budget.today = '2027-02-05';
    budget.earn(50000);
    expect(budget.safe()).toMatchObject({ cents: 25000, period: { carriedCents: 45000, carriedTo: null } });
  });

  it('keeps both jobs in the figure', () => {
    const budget = testBudget();
    budget.earn(50000);
    budget.today = '2027-01-11';
    budget.earn(20000, { leftoverChoice: 'spend' });
    expect(budget.safe().cents).toBe(35000);
  });
});
