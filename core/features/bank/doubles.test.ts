import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { streakOf } from '@/core/features/game/streak';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { loggedFor } from './doubles';
import { bankRowOf } from './figures';
import { linkedBudget } from './testing/linkedBudget';

const split = PRESET_SPLITS.balanced;

const asked = (bank) => bank.questions().find(({ kind }) => kind === 'double');

function countOnce(bank) {
  const {
    rows: [row],
    typed,
  } = asked(bank);
  bank.run('bank.answerDouble', { id: typed.id, sameAs: row.id });
  bank.run('bank.answerDouble', { id: typed.id, sameAs: row.id });
  expect(asked(bank)).toBeUndefined();
}

function splitWithSam(bank, sourceTxnId) {
  const personId = bank.run('person.add', { id: bank.newId(), name: 'Sam' });
  const division = { totalCents: 1240, ownCents: 620, shares: [{ personId, cents: 620 }] };
  const charge = { description: 'Tacos', date: bank.today, sourceTxnId };
  bank.run('expense.split', { id: bank.newId(), ...charge, ...division });
}

describe('an expense typed after its charge came in', () => {
  test.each([
    [1250, 3, true],
    [1250, 4, false],
    [1251, 0, false],
    [1200, 0, true],
  ])('%i cents, %i days later, is asked about: %s', (cents, days, isAsked) => {
    const bank = linkedBudget();
    bank.receive([bank.debit(1250)]);
    bank.wait(days);
    bank.spend(cents);
    expect(asked(bank) !== undefined).toBe(isAsked);
  });

  test('counts once on the bank’s day, keeps the split, and can be separated', () => {
    const bank = linkedBudget();
    bank.receive([bank.debit(1240)]);
    splitWithSam(bank, bank.all('transactions')[0].id);
    bank.wait(2);
    const id = bank.spend(1240, { bucket: 'goals' });
    expect(bank.all('transactions')).toMatchObject([{ id, bucket: 'goals', date: '2027-01-08' }]);
    expect(sharesOfCharge(bank.ledger, id)).toHaveLength(1);

    bank.run('bank.separate', { id: bankRowOf(bank.ledger, id).id });
    expect([bank.spent(), asked(bank)]).toEqual([[1240, 1240], undefined]);
  });

  test('"Keep both" is asked once, however many charges look like it', () => {
    const bank = linkedBudget();
    bank.receive([bank.debit(300), bank.debit(300)]);
    bank.run('bank.answerDouble', { sameAs: null, id: bank.spend(300) });
    expect([bank.spent().length, asked(bank)]).toEqual([3, undefined]);
  });

  test.each([
    ['SQ *TACO LOCO', 3, true],
    ['VENDING MACHINE', 2, false],
  ])('after "Keep both", an equal charge from %s leaves %i expenses', (descriptor, count, asks) => {
    const bank = linkedBudget();
    bank.receive([bank.debit(250)]);
    bank.run('bank.answerDouble', { sameAs: null, id: bank.spend(250, { merchant: 'Vending machine' }) });
    bank.wait(1);
    bank.receive([bank.debit(250, { descriptor })]);
    expect([bank.spent().length, !!asked(bank)]).toEqual([count, asks]);
  });

  test('a pending charge that was split keeps its split when posting joins it to a typed entry', () => {
    const bank = linkedBudget();
    const pending = bank.debit(1240, { pending: true });
    bank.receive([pending]);
    splitWithSam(bank, bank.all('transactions')[0].id);
    const id = bank.spend(1440);
    bank.receive([bank.debit(1440, { replacesTxnId: pending.bankTxnId })]);
    expect([bank.spent(), sharesOfCharge(bank.ledger, id).length]).toEqual([[1440], 1]);
  });
});

describe('a bill and its charge', () => {
  function withBill() {
    const bank = linkedBudget();
    bank.earn(50000);
    const bill = { id: bank.newId(), name: 'City Power', amountCents: 6000, dueDay: 9, recurring: true };
    return { bank, due: { billId: bank.run('bill.add', bill), dueOn: '2027-01-09' } };
  }

  test.each([
    ['CPW AUTOPAY', 6000],
    ['CITY POWER', 7100],
  ])('%s for %i, marked paid a week later, counts once', (descriptor, cents) => {
    const { bank, due } = withBill();
    bank.receive([bank.debit(cents, { descriptor })]);
    bank.wait(7);
    bank.run('bill.pay', due);
    countOnce(bank);
    expect(bank.safe().cents).toBe(25000 - cents);
  });

  test('a bill that the charge checked off stays paid', () => {
    const { bank } = withBill();
    bank.receive([bank.debit(6000, { descriptor: 'CITY POWER' })]);
    const id = bank.spend(6000);
    countOnce(bank);
    expect(bank.all('billPayments')).toMatchObject([{ status: 'paid', transactionId: id }]);
    expect(bank.safe().cents).toBe(19000);
  });
});

describe('income logged after its deposit came in', () => {
  function withDeposit(cents) {
    const bank = linkedBudget();
    bank.receive([bank.credit(cents, { daysAgo: 14 }), bank.credit(cents)]);
    return { bank, row: bank.waiting()[0] };
  }

  test('a paycheck that was already split counts once and keeps its checked moves', () => {
    const { bank, row } = withDeposit(50000);
    bank.run('bank.placeDeposit', { id: row.id, kind: 'paycheck', split });
    for (const { incomeId, bucket } of bank.all('allocations')) {
      bank.run('move.check', { incomeId, bucket, moved: true });
    }
    bank.spend(1000);
    bank.wait(2);
    bank.earn(50000);
    countOnce(bank);
    expect(bank.balances()).toEqual({ spend: 24000, save: 10000, invest: 7500, goals: 7500 });
    expect([bank.safe().cents, streakOf(bank.ledger, bank.today).current]).toEqual([24000, 1]);
  });

  test('a rounded paycheck logged days late takes the bank’s amount, until it is separated', () => {
    const { bank, row } = withDeposit(41260);
    bank.wait(5);
    const id = bank.earn(41200);
    expect(loggedFor(bank.ledger, row)[0].id).toBe(id);
    bank.run('bank.joinDeposit', { id: row.id });
    expect([bank.safe().cents, bank.waiting()]).toEqual([20630, []]);
    bank.run('bank.separate', { id: row.id });
    expect(bank.safe().cents).toBe(20600);
  });

  test('splitting a deposit after being asked about it does not ask again', () => {
    const { bank, row } = withDeposit(50000);
    bank.earn(50000);
    bank.run('bank.placeDeposit', { id: row.id, kind: 'paycheck', split });
    expect([bank.safe().cents, asked(bank)]).toEqual([50000, undefined]);
  });

  test('a friend’s payment that is also logged as a repayment counts once', () => {
    const { bank, row } = withDeposit(1500);
    bank.run('bank.placeDeposit', { id: row.id, kind: 'refund', split });
    const personId = bank.run('person.add', { id: bank.newId(), name: 'Sam' });
    const repayment = { personId, amountCents: 1500, date: bank.today, destination: 'spend', split };
    bank.run('repayment.log', { id: bank.newId(), ...repayment });
    countOnce(bank);
    expect([bank.balances().spend, bank.all('repayments').length]).toEqual([1500, 1]);
  });
});
