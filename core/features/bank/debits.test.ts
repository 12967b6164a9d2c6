import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { bankRowOf } from './figures';
import { linkedBudget, SAVINGS } from './testing/linkedBudget';

describe('importing', () => {
  test('check 8: a transaction sent twice exists once, and stays deleted', () => {
    const bank = linkedBudget();
    const taco = bank.debit(1240);
    bank.receive([taco, taco]);
    bank.receive([taco]);
    expect(bank.all('transactions')).toMatchObject([
      { merchant: 'Taco Loco', amountCents: 1240, origin: 'bank' },
    ]);
    bank.run('expense.delete', { id: bank.all('transactions')[0].id });
    bank.receive([taco]);
    expect(bank.spent()).toEqual([]);
  });

  test('the day of the link counts, the day before does not, and tomorrow is today', () => {
    const bank = linkedBudget();
    bank.receive([bank.debit(100, { daysAgo: 1 }), bank.debit(200), bank.debit(300, { daysAgo: -2 })]);
    expect(bank.safe().cents).toBe(-500);
    expect(bank.all('transactions').map(({ date }) => date)).toEqual([bank.today, bank.today]);
  });

  test('transfers between own accounts are neither spending nor income, and one to someone else is', () => {
    const bank = linkedBudget();
    bank.receive([
      bank.debit(100, { descriptor: 'ONLINE TRANSFER TO SAV ...7730' }),
      bank.credit(9000, { isOwnTransfer: true }),
      bank.debit(300, { descriptor: 'ONLINE TRANSFER TO CHK ...1111' }),
    ]);
    expect([bank.spent(), bank.waiting()]).toEqual([[300], []]);
  });

  test('a debit from savings comes out of Save, and takes the category last given to its merchant', () => {
    const bank = linkedBudget();
    bank.receive([bank.debit(100)]);
    bank.run('expense.edit', { id: bank.all('transactions')[0].id, category: 'fun' });
    bank.receive([bank.debit(200, { category: 'food' })], { accountId: SAVINGS });
    expect(bank.all('transactions')[1]).toMatchObject({ bucket: 'save', category: 'fun' });
  });

  test('lines that cannot be read are skipped, and the rest are kept', () => {
    const bank = linkedBudget();
    const broken = [
      { amountCents: 0 },
      { amountCents: 1.5 },
      { amountCents: -1e12 },
      { date: 'soon' },
      { bankTxnId: 'a\u0000' },
    ];
    bank.receive([...broken.map((fields) => bank.debit(1, fields)), bank.debit(200, { category: 'odd' })]);
    expect(bank.spent()).toEqual([200]);
  });
});

describe('a pending charge', () => {
  function withPending() {
    const bank = linkedBudget();
    const pending = bank.debit(1240, { pending: true });
    bank.receive([pending]);
    bank.wait(1);
    return { bank, pending, posted: bank.debit(1440, { replacesTxnId: pending.bankTxnId }) };
  }

  test('is replaced when it posts, keeping its date and the user’s edits', () => {
    const { bank, pending, posted } = withPending();
    bank.run('expense.edit', { id: bank.all('transactions')[0].id, merchant: 'Lunch' });
    bank.receive([posted], { removedTxnIds: [pending.bankTxnId] });
    expect(bank.all('transactions')).toMatchObject([
      { amountCents: 1440, merchant: 'Lunch', date: '2027-01-08' },
    ]);
  });

  test('can post under the same id', () => {
    const { bank, pending } = withPending();
    bank.receive([{ ...pending, pending: false, amountCents: -1440 }, pending]);
    expect(bank.all('bankRows')).toMatchObject([{ pending: false, outcome: 'imported' }]);
    expect(bank.spent()).toEqual([1440]);
  });

  test('stays deleted when it posts', () => {
    const { bank, posted } = withPending();
    bank.run('expense.delete', { id: bank.all('transactions')[0].id });
    bank.receive([posted]);
    expect(bank.spent()).toEqual([]);
  });

  test('goes when the bank drops the hold', () => {
    const { bank, pending } = withPending();
    bank.receive([], { removedTxnIds: [pending.bankTxnId] });
    expect(bank.spent()).toEqual([]);
  });

  test('joins an entry that was typed with the tip', () => {
    const { bank, posted } = withPending();
    const typed = bank.spend(1440);
    bank.receive([posted]);
    expect(bank.all('transactions').map(({ id }) => id)).toEqual([typed]);
  });

  test('every purchase counts once at its posted amount, in any order, paging and repetition', () => {
    const purchase = fc.record({
      held: fc.integer({ min: 1, max: 5 }),
      tip: fc.nat(2),
      sameId: fc.boolean(),
    });
    const delivery = fc.array(fc.array(fc.nat(), { maxLength: 6 }), { maxLength: 6 });
    fc.assert(
      fc.property(fc.array(purchase, { minLength: 1, maxLength: 5 }), delivery, (purchases, pages) => {
        const bank = linkedBudget();
        // One was typed by hand too.
        bank.spend(purchases[0].held + purchases[0].tip);
        const sent = purchases.flatMap(({ held, tip, sameId }) => {
          const pending = bank.debit(held, { pending: true });
          return [
            pending,
            bank.debit(held + tip, { [sameId ? 'bankTxnId' : 'replacesTxnId']: pending.bankTxnId }),
          ];
        });
        for (const page of pages) bank.receive(page.map((pick) => sent[pick % sent.length]));
        bank.receive(sent);
        expect(bank.spent().sort()).toEqual(purchases.map(({ held, tip }) => held + tip).sort());
      }),
    );
  });
});

test.each([
  ['invest', 'invest'],
  ['goals', 'spend'],
])('after a charge is moved to %s, that merchant’s next comes from %s', (bucket, next) => {
  const bank = linkedBudget();
  bank.receive([bank.debit(5000)]);
  bank.run('expense.edit', { id: bank.all('transactions')[0].id, bucket });
  bank.receive([bank.debit(6000)]);
  expect(bank.all('transactions').find(({ amountCents }) => amountCents === 6000).bucket).toBe(next);
});

describe('an expense that was typed too', () => {
  test.each([
    [1240, 3, 1],
    [1240, 4, 2],
    [1240, -3, 1],
    [1240, -4, 2],
    [1241, 0, 2],
  ])('%i cents typed %i days after the charge leaves %i', (cents, days, count) => {
    const bank = linkedBudget();
    bank.wait(10);
    bank.spend(cents, { date: `2027-01-${String(13 + days).padStart(2, '0')}` });
    bank.receive([bank.debit(1240, { date: '2027-01-13' })]);
    expect(bank.spent()).toHaveLength(count);
  });

  test('joins one charge only, and can be separated for good', () => {
    const bank = linkedBudget();
    const typed = bank.spend(500, { merchant: 'Taco Loco' });
    const pending = bank.debit(500, { pending: true });
    bank.receive([pending]);
    bank.receive([bank.debit(500)]);
    expect(bank.spent()).toEqual([500, 500]);

    const { id } = bankRowOf(bank.ledger, typed);
    bank.run('bank.separate', { id });
    bank.run('bank.separate', { id });
    bank.receive([bank.debit(500, { replacesTxnId: pending.bankTxnId })]);
    expect(bank.spent()).toEqual([500, 500, 500]);
    expect(bankRowOf(bank.ledger, typed)).toBeUndefined();
  });
});

describe('bill check-off', () => {
  function withBill(fields = {}) {
    const bank = linkedBudget();
    bank.earn(50000);
    const bill = { id: bank.newId(), name: 'Phone', amountCents: 4000, dueDay: 15, recurring: true };
    const billId = bank.run('bill.add', { ...bill, matchMerchant: 'Talkline', ...fields });
    const pay = (cents, descriptor = 'TALKLINE WIRELESS 800-555-0100') =>
      bank.receive([bank.debit(cents, { descriptor })]);
    return { bank, billId, pay, lastPaidOn: () => bank.ledger.get('bills', billId).lastPaidOn };
  }

  test.each([
    [3799, false],
    [3800, true],
    [4200, true],
    [4201, false],
  ])('%i cents against a 40.00 bill pays it: %s', (cents, paid) => {
    const { bank, pay, lastPaidOn } = withBill();
    pay(cents);
    expect(lastPaidOn()).toBe(paid ? bank.today : null);
    expect(bank.safe().cents).toBe(25000 - (paid ? cents : Math.max(cents, 4000)));
  });

  test('another merchant does not pay it, and the bill’s name serves when it names no merchant', () => {
    const other = withBill();
    other.pay(4000, 'SHOE BARN');
    expect(other.lastPaidOn()).toBeNull();
    const named = withBill({ name: 'Talkline', matchMerchant: '' });
    named.pay(4000);
    expect(named.lastPaidOn()).toBe(named.bank.today);
  });

  test.each([
    [24, '2027-01-08'],
    [25, null],
  ])('a charge on the 8th, for a bill first due on day %i, leaves it last paid %s', (dueDay, paidOn) => {
    const { pay, lastPaidOn } = withBill({ dueDay });
    pay(4000);
    expect(lastPaidOn()).toBe(paidOn);
  });

  test('a bill marked paid a week before is joined at the bank’s amount, and can be separated', () => {
    const { bank, billId, pay } = withBill();
    bank.run('bill.pay', { billId, dueOn: '2027-01-15' });
    bank.wait(7);
    pay(4100);
    expect(bank.spent()).toEqual([4100]);
    bank.run('bank.separate', { id: bank.all('bankRows')[0].id });
    expect(bank.spent()).toEqual([4000, 4100]);
  });

  test('a bill marked paid is asked about for its amount on its due date, and learns the name', () => {
    const { bank, billId, pay } = withBill();
    bank.run('bill.pay', { billId, dueOn: '2027-01-15' });
    bank.wait(7);
    pay(4000, 'TLW MOBILE');
    const [{ typed, rows }] = bank.questions();
    bank.run('bank.answerDouble', { id: typed.id, sameAs: rows[0].id });
    expect(bank.spent()).toEqual([4000]);
    expect(bank.all('bills')).toMatchObject([{ matchMerchant: 'TLW Mobile' }]);
  });

  test('each month’s charge pays its own due date', () => {
    const { bank, pay } = withBill();
    for (const days of [9, 28]) {
      bank.wait(days);
      pay(4000);
    }
    expect(bank.all('billPayments').map(({ dueOn }) => dueOn)).toEqual(['2027-01-15', '2027-02-15']);
  });
});

test('a sync reads no more rows after three years of imports than after three months', () => {
  function rowsReadAfter(days) {
    const bank = linkedBudget();
    for (let day = 0; day < days; day += 10) {
      bank.wait(10);
      bank.receive([0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map((daysAgo) => bank.debit(450, { daysAgo })));
    }
    const [peek, where] = [vi.spyOn(bank.ledger, 'peek'), vi.spyOn(bank.ledger, 'where')];
    bank.receive([bank.debit(450), bank.credit(50000)]);
    return peek.mock.calls.length + where.mock.results.flatMap(({ value }) => value).length;
  }
  expect(rowsReadAfter(1100)).toBe(rowsReadAfter(90));
});
