import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { testBudget } from '@/core/testing/testBudget';
import { addDays, addMonths, dayOfMonth } from '@/core/basics/time/day';
import { addBill } from './addBill';
import { standingLabel } from './labels';
import { paymentId, recordPayment } from './payments';
import { billLists } from './standings';
import { withBill } from './testing/withBill';

describe('paying', () => {
  test('250 with a 40 bill is 210, before and after Mark paid, and undo removes both records', () => {
    const { budget, due, bill, unpaid } = withBill();
    expect(budget.safe().cents).toBe(21_000);

    budget.run('bill.pay', due);
    budget.run('bill.pay', due);
    expect(budget.safe()).toMatchObject({ cents: 21_000, billsCents: 0 });
    expect(budget.ledger.all('transactions')).toMatchObject([{ amountCents: 4_000, bucket: 'spend' }]);
    expect(bill().lastPaidOn).toBe('2027-01-08');
    expect(unpaid('2027-02-28')).toEqual(['2027-02-15']);

    budget.run('bill.reopen', due);
    expect(budget.safe()).toMatchObject({ cents: 21_000, billsCents: 4_000 });
    expect(budget.ledger.all('transactions')).toEqual([]);
    expect(bill().lastPaidOn).toBeNull();
  });

  test('deleting the expense makes the bill due again, and bringing it back pays it', () => {
    const { budget, billId, due } = withBill();
    const id = paymentId(budget.ledger.get('bills', billId), due.dueOn);
    budget.run('bill.pay', due);
    budget.run('expense.delete', { id });
    expect(budget.safe().billsCents).toBe(4_000);
    budget.run('expense.restore', { id });
    expect(budget.safe()).toMatchObject({ cents: 21_000, billsCents: 0 });
  });

  test('undoing a payment keeps a bank charge, and editing that charge does not pay the bill again', () => {
    const { budget, billId, due } = withBill();
    const id = budget.newId();
    budget.change((server) => {
      const charge = { id, amountCents: 4_100, merchant: 'CELLCO', origin: 'bank', bankTxnId: 't1' };
      server.put('transactions', newTransaction(server, charge));
      recordPayment(server, billId, due.dueOn, id);
    });
    budget.run('bill.reopen', due);
    budget.run('expense.edit', { id, category: 'other' });
    expect(budget.ledger.get('transactions', id).amountCents).toBe(4_100);
    expect(budget.safe().billsCents).toBe(4_000);
  });

  test('an expense that a bank charge joined outlives an undo, and is used again', () => {
    const { budget, billId, due } = withBill();
    budget.run('bill.pay', due);
    budget.change((server) =>
      server.update('transactions', paymentId(budget.ledger.get('bills', billId), due.dueOn), {
        bankTxnId: 't1',
      }),
    );
    budget.run('bill.reopen', due);
    budget.run('bill.pay', due);
    expect(budget.ledger.all('transactions')).toMatchObject([{ bankTxnId: 't1' }]);
  });

  test('a skip from another device does not undo a payment', () => {
    const { budget, due, bill } = withBill();
    budget.run('bill.pay', due);
    budget.run('bill.skip', due);
    expect(bill().lastPaidOn).toBe('2027-01-08');
  });
});

describe('which due dates count', () => {
  test('a bill counts from its first due date on or after its creation', () => {
    expect(withBill({ dueDay: 7 }).unpaid('2027-02-28')).toEqual(['2027-02-07']);
    expect(withBill({ dueDay: 8 }).unpaid('2027-01-31')).toEqual(['2027-01-08']);
  });

  test('one due on payday is named, not subtracted', () => {
    const { cents, paydayBills } = withBill({ dueDay: 22 }).budget.safe();
    expect([cents, paydayBills.length]).toEqual([25_000, 1]);
  });

  test.each([
    ['weekly', '2027-01-28', 2, '2027-02-02'],
    ['biweekly', '2027-01-22', 3, '2027-02-03'],
    ['monthly', '2027-01-15', 20, '2027-01-20'],
    ['monthly', '2027-01-15', 10, '2027-02-10'],
  ])('a %s period from %s holds day %i', (payFrequency, today, dueDay, dueOn) => {
    const { budget } = withBill({ dueDay }, { today, payFrequency });
    expect(budget.safe()).toMatchObject({ cents: 21_000, bills: [{ dueOn }] });
  });

  test('an overdue one stays subtracted until it is skipped', () => {
    const { budget, due } = withBill();
    budget.today = '2027-01-22';
    budget.earn(50_000);
    expect(budget.safe().billsCents).toBe(4_000);
    budget.run('bill.skip', due);
    expect(budget.safe().billsCents).toBe(0);
    expect(budget.ledger.all('transactions')).toEqual([]);
  });

  test.each(['2027-01-31', '2026-12-30', '2028-02-29'])('a one-off is due once, on %s', (dueOn) => {
    const { budget, billId, unpaid } = withBill({ recurring: false, dueDay: undefined, dueOn });
    expect(unpaid('2030-01-01')).toEqual([dueOn]);
    budget.run('bill.pay', { billId, dueOn });
    expect(unpaid('2030-01-01')).toEqual([]);
  });

  test('the unpaid dates are those of a day-by-day calendar, less the ones settled', () => {
    const step = fc.tuple(fc.constantFrom('bill.pay', 'bill.skip', 'bill.reopen'), fc.nat(11), fc.nat(9));
    fc.assert(
      fc.property(fc.nat(730), fc.integer({ min: 1, max: 28 }), fc.array(step), (offset, dueDay, steps) => {
        const today = addDays('2027-01-01', offset);
        const { budget, billId, bill, unpaid } = withBill({ dueDay }, { today });
        const days = Array.from({ length: 400 }, (_, index) => addDays(today, index));
        const dates = days.filter((day) => dayOfMonth(day) === dueDay);
        const settled = new Set();
        for (const [name, index, daysLater] of steps) {
          budget.today = addDays(budget.today, daysLater);
          budget.run(name, { billId, dueOn: dates[index] });
          settled[name === 'bill.reopen' ? 'delete' : 'add'](dates[index]);
          unpaid(today);
        }
        expect(unpaid(days.at(-1))).toEqual(dates.filter((day) => !settled.has(day)));
        const paidDays = budget.ledger.all('transactions').map(({ date }) => date);
        expect(bill().lastPaidOn).toBe(paidDays.sort().at(-1) ?? null);
      }),
      { numRuns: 60 },
    );
  });

  test('after ten years of payments, the next one reads none of them', () => {
    const { budget, billId, unpaid } = withBill();
    for (let month = 0; month < 120; month += 1) {
      budget.today = addMonths('2027-01-15', month);
      budget.run('bill.pay', { billId, dueOn: budget.today });
    }
    const { where } = budget.ledger;
    const rowsRead = [];
    budget.ledger.where = (...args) => (rowsRead.push(...where(...args)), where(...args));
    budget.run('bill.pay', { billId, dueOn: '2037-01-15' });
    expect(unpaid('2037-02-28')).toEqual(['2037-02-15']);
    expect(rowsRead).toEqual([]);
  });
});

describe('editing', () => {
  test('a new due day keeps the months that were paid', () => {
    const { budget, billId, due, unpaid } = withBill();
    budget.run('bill.pay', due);
    budget.run('bill.edit', { id: billId, dueDay: 20 });
    expect(unpaid('2027-02-28')).toEqual(['2027-02-20']);
  });

  test('correcting a new bill to a day that has passed does not make it overdue', () => {
    const { budget, billId, unpaid } = withBill();
    budget.run('bill.edit', { id: billId, dueDay: 3 });
    expect(unpaid('2027-02-28')).toEqual(['2027-02-03']);
  });

  test('a bill can become a one-off only while nothing is settled', () => {
    const { budget, billId, due, unpaid } = withBill();
    const once = { id: billId, recurring: false, dueOn: '2027-03-30' };
    budget.run('bill.pay', due);
    expect(budget.attempt('bill.edit', once).field).toBe('recurring');
    budget.run('bill.reopen', due);
    budget.run('bill.edit', once);
    expect(unpaid('2028-01-01')).toEqual(['2027-03-30']);
  });

  test('deleting a bill frees its money, keeps its expenses, and can be undone', () => {
    const { budget, billId: id } = withBill();
    budget.run('bill.pay', { billId: id, dueOn: '2027-02-15' });
    budget.run('bill.delete', { id });
    expect(budget.safe().cents).toBe(21_000);
    budget.run('bill.restore', { id });
    expect(budget.safe().cents).toBe(17_000);
  });

  test('the bank name can be set and cleared', () => {
    const budget = testBudget();
    const bill = { id: budget.newId(), name: 'Music', amountCents: 999, dueDay: 9, recurring: true };
    budget.change((server) => addBill(server, { ...bill, matchMerchant: 'TUNES' }));
    budget.run('bill.edit', { id: bill.id, name: 'Tunes' });
    expect(budget.ledger.get('bills', bill.id).matchMerchant).toBe('TUNES');
    budget.run('bill.edit', { id: bill.id, matchMerchant: ' ' });
    expect(budget.ledger.get('bills', bill.id).matchMerchant).toBeNull();
  });

  test.each([0, 29, 1.5, undefined])('a monthly bill cannot be due on day %s', (dueDay) => {
    const budget = testBudget();
    const bill = { id: budget.newId(), name: 'Phone', amountCents: 100, recurring: true, dueDay };
    expect(budget.attempt('bill.add', bill)).toEqual({
      field: 'dueDay',
      message: 'Pick a day from 1 to 28, or give the date that it is next due.',
    });
  });
});

test('a bill reads as due, overdue, paid, and due again as the days pass', () => {
  const { budget, due } = withBill();
  const labelOn = (today) => {
    const { due, coming, done } = billLists(budget.ledger, today);
    return standingLabel([...due, ...coming, ...done][0], today);
  };
  expect(['2027-01-08', '2027-01-15', '2027-01-16'].map(labelOn)).toEqual([
    'Due Fri, Jan 15',
    'Due today',
    'Overdue since Jan 15',
  ]);
  budget.run('bill.pay', due);
  expect(['2027-01-16', '2027-02-01'].map(labelOn)).toEqual(['Paid Jan 8 · Next Feb 15', 'Due Mon, Feb 15']);
});

test('a bill that is months behind says how many are set aside', () => {
  const { budget, due } = withBill();
  const label = () => standingLabel(billLists(budget.ledger, '2027-03-16').due[0], '2027-03-16');
  expect(label()).toBe('Overdue since Jan 15\n3 months to pay');
  budget.run('bill.pay', due);
  expect(label()).toBe('Overdue since Feb 15\n2 months to pay');
});
