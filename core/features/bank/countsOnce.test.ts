import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { allTabs } from '@/core/features/tabs/tabs';
import { addDays } from '@/core/basics/time/day';
import { bankRowOf, debtorIn, waitingPaycheck } from './figures';
import { paidBudget } from './testing/paidBudget';

const split = PRESET_SPLITS.balanced;
const inBothOrders = test.each([['typed first'], ['bank first']]);
const inOrder = (order, typing, receiving) =>
  (order === 'typed first' ? [typing, receiving] : [receiving, typing]).forEach((step) => step());

describe('purchases', () => {
  inBothOrders('a $20 haircut and $20 of gas both count, and are asked about once: %s', (order) => {
    const bank = paidBudget();
    inOrder(
      order,
      () => bank.spend(2000, { merchant: 'Haircut' }),
      () => bank.charge(2000, 'SHELL OIL 574'),
    );
    expect([bank.safe().cents, bank.questions().length]).toEqual([21000, 1]);
    bank.run('bank.answerDouble', { id: bank.questions()[0].typed.id, sameAs: null });
    expect([bank.safe().cents, bank.questions()]).toEqual([21000, []]);
  });

  inBothOrders('$18 at Taco Loco that posts with a tip counts once, until it is separated: %s', (order) => {
    const bank = paidBudget();
    let id;
    inOrder(
      order,
      () => (id = bank.spend(1800, { merchant: 'Taco Loco' })),
      () => bank.charge(2160, 'TST* TACO LOCO'),
    );
    expect([bank.safe().cents, bank.questions()]).toEqual([22840, []]);
    bank.run('bank.separate', { id: bankRowOf(bank.ledger, id).id });
    expect([bank.safe().cents, bank.questions()]).toEqual([21040, []]);
  });

  inBothOrders('the named charge wins over a nearer one at that price: %s', (order) => {
    const bank = paidBudget();
    bank.wait(2);
    let id;
    inOrder(
      order,
      () => (id = bank.spend(1247, { merchant: 'Boba Barn' })),
      () => [bank.charge(1247, 'SHELL OIL'), bank.charge(1247, 'SQ *BOBA BARN', { daysAgo: 2 })],
    );
    expect([bank.spent(), bankRowOf(bank.ledger, id).merchant]).toEqual([[1247, 1247], 'Boba Barn']);
  });

  test('a question offers every charge that the entry could be', () => {
    const bank = paidBudget();
    const id = bank.spend(2000, { merchant: 'Haircut' });
    bank.charge(2000, 'SHELL OIL');
    bank.charge(2000, 'SUPERCUTS');
    const [{ rows }] = bank.questions();
    bank.run('bank.answerDouble', { id, sameAs: rows.find(({ merchant }) => merchant === 'Supercuts').id });
    expect([bank.safe().cents, bank.questions()]).toEqual([21000, []]);
  });

  test('a question stays until it is answered', () => {
    const bank = paidBudget();
    bank.spend(2000, { merchant: 'Haircut' });
    bank.charge(2000, 'SHELL OIL');
    bank.wait(200);
    expect(bank.questions()).toHaveLength(1);
  });

  test.each([
    [1247, 'Taco Loco', 1],
    [1247, 'lunch', 1],
    [1247, 'Taco Loco', 0],
    [2000, 'lunch', 1],
  ])('%i typed as "%s" %i days before the link joins no later charge', (cents, merchant, daysAgo) => {
    const bank = paidBudget();
    bank.spend(cents, { merchant, date: addDays(bank.today, -daysAgo) });
    bank.charge(cents, 'TACO LOCO', { daysAgo: 1 });
    bank.wait(1);
    bank.charge(cents, 'SHELL OIL');
    expect([bank.spent(), bank.questions()]).toEqual([[cents, cents], []]);
  });

  test.each([
    [
      [0, 1, 2],
      [0, 1, 2],
    ],
    [
      [2, 1, 0],
      [0, 1, 2],
    ],
    [
      [1, 2, 0],
      [2, 0, 1],
    ],
  ])(
    'fares typed for days %j each join their own day, as charges come for days %j',
    (typedDays, bankDays) => {
      for (const typedAfter of [0, 1, 2, 3]) {
        const bank = paidBudget();
        const day = (count) => addDays('2027-01-08', count);
        bank.wait(3);
        const ids = new Map();
        const charges = bankDays.map(
          (count) => () => bank.charge(275, 'METRO TRANSIT', { date: day(count) }),
        );
        charges.slice(0, typedAfter).forEach((charge) => charge());
        for (const count of typedDays)
          ids.set(bank.spend(275, { merchant: 'Bus', date: day(count) }), day(count));
        charges.slice(typedAfter).forEach((charge) => charge());
        expect(bank.spent()).toHaveLength(3);
        ids.forEach((date, id) => {
          expect([bank.ledger.get('transactions', id).date, bankRowOf(bank.ledger, id).date]).toEqual([
            date,
            date,
          ]);
        });
      }
    },
  );

  test('a week of fares that each post a day late counts five', () => {
    const bank = paidBudget();
    for (let day = 0; day <= 5; day += 1) {
      if (day < 5) bank.spend(275, { merchant: 'Metro' });
      if (day > 0) bank.charge(275, 'METRO TRANSIT');
      bank.wait(1);
    }
    expect(bank.spent()).toHaveLength(5);
  });

  test('two typed entries never join', () => {
    const bank = paidBudget();
    bank.spend(1247);
    bank.spend(1247);
    expect([bank.spent().length, bank.questions()]).toEqual([2, []]);
  });
});

describe('a goal bought through Add expense', () => {
  test.each([['typed'], ['imported'], ['joined']])('is bought by that expense when it was %s', (how) => {
    const bank = paidBudget();
    const goal = { name: 'Headphones', targetCents: 6000, startingCents: 6000, startingSource: 'bucket' };
    const id = bank.run('goal.add', { id: bank.newId(), ...goal, targetDate: null, icon: 'music' });
    if (how !== 'imported') bank.spend(6000, { merchant: 'Best Buy' });
    if (how !== 'typed') bank.charge(6000, 'BEST BUY 00091827');
    const expenseId = bank.all('transactions')[0].id;
    bank.run('goal.buy', { id, amountCents: 6000, date: bank.today, expenseId });
    expect(bank.all('transactions')).toMatchObject([
      { merchant: 'Headphones', bucket: 'goals', amountCents: 6000 },
    ]);
    expect([bank.safe().cents, bank.questions()]).toEqual([25000, []]);
  });
});

describe('a friend’s repayment', () => {
  function owed() {
    const bank = paidBudget();
    const personId = bank.run('person.add', { id: bank.newId(), name: 'Jordan' });
    bank.run('tabItem.add', {
      id: bank.newId(),
      personId,
      description: 'Pizza',
      amountCents: 4000,
      date: bank.today,
    });
    const log = (destination) =>
      bank.run('repayment.log', {
        id: bank.newId(),
        personId,
        amountCents: 1500,
        date: bank.today,
        destination,
        split,
      });
    function deposit() {
      bank.receive([bank.credit(1500, { descriptor: 'ZELLE FROM JORDAN LEE' })]);
      for (const row of bank.waiting()) {
        expect(debtorIn(bank.ledger, row).id).toBe(personId);
        bank.run('bank.placeRepayment', { id: row.id, personId, bucket: 'spend', split });
      }
    }
    return { bank, log, deposit };
  }

  test.each([
    ['typed first', 'spend'],
    ['typed first', 'nowhere'],
    ['bank first', 'spend'],
    ['bank first', 'nowhere'],
  ])('comes off the tab once: %s, sent to %s', (order, destination) => {
    const { bank, log, deposit } = owed();
    inOrder(order, () => log(destination), deposit);
    expect([allTabs(bank.ledger)[0].netCents, bank.safe().cents, bank.questions()]).toEqual([
      2500,
      26500,
      [],
    ]);
  });
});

describe('pay that the bank has found', () => {
  function found() {
    const bank = paidBudget();
    bank.wait(14);
    bank.receive([bank.credit(50000, { date: '2027-01-01' }), bank.credit(41260)]);
    return { bank, row: waitingPaycheck(bank.ledger, bank.today) };
  }

  test('takes in last time’s amount, logged for the same payer', () => {
    const { bank, row } = found();
    bank.earn(38344, { source: 'Corner Market', leftoverChoice: 'save' });
    bank.run('bank.placeDeposit', { id: row.id, kind: 'paycheck', split });
    expect([bank.safe().cents, bank.questions()]).toEqual([20630, []]);
  });

  test('is asked about when the logged paycheck names no payer', () => {
    const { bank, row } = found();
    const incomeId = bank.earn(38344, { leftoverChoice: 'save' });
    expect(bank.safe().cents).toBe(19172);
    bank.run('bank.joinDeposit', { id: row.id, incomeId });
    expect([bank.safe().cents, bank.questions()]).toEqual([20630, []]);
  });

  test('a $20 gift does not swallow a $20 deposit from someone else', () => {
    const bank = paidBudget();
    bank.earn(2000, { kind: 'gift', source: 'Grandma' });
    bank.receive([bank.credit(2000, { descriptor: 'ZELLE FROM JORDAN LEE' })]);
    expect(bank.waiting()).toHaveLength(1);
  });
});
