import { describe, expect, test } from 'vitest';
import { foundSubscriptions } from './figures';
import { SIGHTINGS_KEPT } from './payees';
import { linkedBudget } from './testing/linkedBudget';

const charge = (bank, cents, daysAgo = 0) =>
  bank.debit(cents, { daysAgo, descriptor: `CHECKCARD 0104 TUNEBOX.COM ${1000 + daysAgo} CA` });

/** Charges are `[cents, daysAgo]`. */
function charged(charges, options = {}) {
  const bank = linkedBudget(options);
  bank.receive(charges.map(([cents, daysAgo]) => charge(bank, cents, daysAgo)));
  return bank;
}
const every = (days, cents = 999, last = 0) => [2, 1, 0].map((count) => [cents, last + count * days]);
const found = (bank) => bank.all('detectedSubscriptions');
const answer = (bank, state) => bank.run('bank.answerSubscription', { id: found(bank)[0].id, state });

describe('detection', () => {
  test('check 9: three monthly 9.99 debits make one new subscription, and two make none', () => {
    expect(found(charged(every(30)))).toMatchObject([
      { merchant: 'Tunebox', amountCents: 999, intervalDays: 30, lastSeen: '2027-01-08', state: 'new' },
    ]);
    expect(found(charged(every(30).slice(1)))).toEqual([]);
  });

  test.each([
    [3, null],
    [4, 7],
    [7, 7],
    [10, 7],
    [11, 14],
    [14, 14],
    [17, 14],
    [18, null],
    [24, null],
    [25, 30],
    [28, 30],
    [31, 30],
    [34, 30],
    [35, null],
    [361, null],
    [362, 365],
    [368, 365],
    [369, null],
  ])('charges %i days apart have the interval %s', (gap, interval) => {
    expect(found(charged(every(gap))).map(({ intervalDays }) => intervalDays)).toEqual(
      interval ? [interval] : [],
    );
  });

  test.each([
    [[900, 1000, 1100], 1],
    [[899, 1000, 1100], 0],
    [[900, 1000, 1101], 0],
    [[1000, 1000, 1100], 1],
    [[1000, 1000, 1200], 0],
  ])('amounts of %j make %i', (amounts, count) => {
    expect(found(charged(amounts.map((cents, index) => [cents, 60 - 30 * index])))).toHaveLength(count);
  });

  test('gaps of different intervals, a daily habit and a cancelled subscription make none', () => {
    expect(found(charged([37, 7, 0].map((daysAgo) => [999, daysAgo])))).toEqual([]);
    expect(found(charged(Array.from({ length: 40 }, (_, daysAgo) => [450, daysAgo])))).toEqual([]);
    expect(found(charged(every(30, 999, 64)))).toEqual([]);
    expect(found(charged(every(30, 999, 63)))).toHaveLength(1);
  });

  test.each([299, 1049])('9.99 and %i cents from one merchant stay apart', (other) => {
    const bank = charged([...every(30), ...every(30, other, 15)]);
    expect(
      new Set(found(bank).map(({ amountCents, intervalDays }) => `${amountCents}/${intervalDays}`)),
    ).toEqual(new Set(['999/30', `${other}/30`]));
  });

  test('a one-off at a near price does not hide it', () => {
    expect(found(charged([...every(30), [1020, 12]]))).toMatchObject([{ amountCents: 999 }]);
  });

  test.each([['at once'], ['day by day']])(
    'three steady visits among eight to a cafe make none: %s',
    (how) => {
      const visits = [
        [545, 24],
        [545, 17],
        [310, 15],
        [545, 10],
        [875, 8],
        [1260, 5],
        [395, 3],
        [720, 1],
      ];
      const bank = charged(how === 'at once' ? visits : []);
      if (how !== 'at once') for (const visit of visits) bank.receive([charge(bank, ...visit)]);
      expect(found(bank)).toEqual([]);
    },
  );

  test('a different run of letters each month is one merchant', () => {
    const bank = linkedBudget();
    const codes = ['KQVXMTBRWZPL', 'Hjdwnqzrtyvc', '7Kq2Vx9Mtb4R'];
    bank.receive(
      codes.map((code, at) => bank.debit(1199, { daysAgo: 30 * at, descriptor: `Dropbox*${code}` })),
    );
    expect(found(bank)).toMatchObject([{ merchant: 'Dropbox', intervalDays: 30 }]);
  });

  test('merchants behind one processor stay apart', () => {
    const bank = linkedBudget();
    bank.receive(
      ['A', 'B', 'C'].map((name, index) =>
        bank.debit(999, { daysAgo: 30 * index, descriptor: `PAYPAL *SHOP${name}` }),
      ),
    );
    expect(found(bank)).toEqual([]);
  });

  test('only the latest charges of a merchant are remembered', () => {
    const bank = charged(Array.from({ length: 200 }, (_, index) => [450, index + 1]));
    expect(bank.all('bankPayees')[0].sightings).toHaveLength(SIGHTINGS_KEPT);
  });
});

describe('answers', () => {
  test('Dismiss sticks through later charges and a price rise', () => {
    const bank = charged(every(30));
    answer(bank, 'dismissed');
    for (const cents of [999, 1089, 1089, 1089, 1089]) {
      bank.wait(30);
      bank.receive([charge(bank, cents)]);
    }
    expect(found(bank)).toMatchObject([{ state: 'dismissed', amountCents: 1089, lastSeen: bank.today }]);
  });

  test('Keep makes a bill for the next charge, which the bank then checks off', () => {
    const bank = charged(every(30));
    answer(bank, 'kept');
    expect(bank.all('bills')).toMatchObject([
      { name: 'Tunebox', dueDay: 8, firstDueOn: '2027-02-08', recurring: true },
    ]);
    expect(bank.safe().cents).toBe(-999);
    bank.wait(31);
    bank.receive([charge(bank, 999)]);
    expect(bank.all('bills')).toMatchObject([{ lastPaidOn: '2027-02-08' }]);
    expect(bank.safe().cents).toBe(-1998);
  });

  test('Keep can be undone and done again, and a charge on the 31st is due at each month’s end', () => {
    const bank = charged(every(30), { today: '2027-03-31' });
    answer(bank, 'kept');
    answer(bank, 'new');
    expect([bank.all('bills').length, foundSubscriptions(bank.ledger).length]).toEqual([0, 1]);
    answer(bank, 'kept');
    expect(bank.all('bills')).toMatchObject([{ dueDay: 28, lateDueDay: 31, firstDueOn: '2027-04-30' }]);
  });

  test.each([
    [7, 'week', '2027-01-14'],
    [14, 'two_weeks', '2027-01-21'],
    [365, 'year', '2028-01-07'],
  ])('kept at %i days, it is a bill every %s, which each charge pays', (days, interval, firstDueOn) => {
    const bank = charged(every(days, 500, 1));
    answer(bank, 'kept');
    expect(bank.all('bills')).toMatchObject([{ recurring: true, every: interval, firstDueOn }]);
    for (const wait of [days - 1, days]) {
      bank.wait(wait);
      bank.receive([charge(bank, 500)]);
    }
    expect([bank.all('bills').length, bank.all('billPayments').length]).toEqual([1, 2]);
  });

  test.each([
    ['Music', 999, 8, 1],
    ['Tunebox', 799, 20, 1],
    ['Music', 999, 20, 2],
    ['Gym', 1500, 8, 2],
  ])('Keep beside a typed "%s" of %i due on day %i leaves %i bills', (name, amountCents, dueDay, count) => {
    const bank = charged(every(30));
    bank.run('bill.add', { id: bank.newId(), name, amountCents, dueDay, recurring: true });
    answer(bank, 'kept');
    expect(bank.all('bills')).toHaveLength(count);
    expect(bank.all('bills')).toContainEqual(
      expect.objectContaining({ matchMerchant: 'Tunebox', amountCents: 999 }),
    );
  });

  test('one that is a bill already is not offered', () => {
    const bank = charged(every(30));
    bank.run('bill.add', { id: bank.newId(), name: 'tunebox', amountCents: 999, dueDay: 8, recurring: true });
    expect(foundSubscriptions(bank.ledger)).toEqual([]);
  });
});
