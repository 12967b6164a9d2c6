import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { linkAccount } from './accounts';
import { likelyAccount } from './sameAccount';
import { readLine } from './statement';
import { CHECKING, SAVINGS } from './testing/linkedBudget';
import { paidBudget } from './testing/paidBudget';

const day = (count) => addDays('2027-01-08', count);
const fares = (bank, ...days) =>
  days.map((count) => bank.debit(275, { descriptor: 'METRO TRANSIT', date: day(count) }));

function afterAWeek() {
  const bank = paidBudget();
  bank.wait(7);
  return bank;
}

test.each([
  [[0, 1, 1], [0, 1, 1], 3],
  [[0, 1], [1, 1, 2], 4],
  [[0, 1], [2, 3], 4],
  [[2, 3], [0, 1, 2, 3], 4],
])('files with fares on days %j and then %j hold %i', (first, second, count) => {
  for (const batch of [1, 100]) {
    const bank = afterAWeek();
    bank.importFile(fares(bank, ...first), { batch });
    const { undo } = bank.importFile(fares(bank, ...second), { batch });
    expect(bank.spent()).toHaveLength(count);
    undo();
    expect(bank.spent()).toHaveLength(first.length);
  }
});

test('lines of two accounts are two purchases', () => {
  const bank = afterAWeek();
  bank.receive(fares(bank, 1));
  bank.receive(fares(bank, 1), { accountId: SAVINGS });
  bank.importFile(fares(bank, 1), { type: 'card' });
  bank.importFile(fares(bank, 1), { mask: '9999' });
  expect(bank.spent()).toHaveLength(4);
});

test('a file of the linked account adds nothing, though it dates each line by its posting', () => {
  const bank = afterAWeek();
  bank.receive(fares(bank, 0, 1, 2, 3, 4));
  const sent = [bank.credit(900, { date: day(0) }), ...fares(bank, 1, 2, 3, 4, 5)];
  expect(
    likelyAccount(
      bank.ledger,
      sent.map((line) => readLine(line, bank.today, [])),
    ).id,
  ).toBe(CHECKING);
  const { fates } = bank.importFile(sent, { id: CHECKING });
  expect([fates, bank.spent().length]).toEqual([['deposit', ...Array(5).fill('repeat')], 5]);
});

test('a line that the bank has shown too outlives the undoing of its file', () => {
  const bank = afterAWeek();
  const { undo } = bank.importFile(fares(bank, 1, 2), { mask: '4821' });
  bank.receive(fares(bank, 1));
  undo();
  expect(bank.spent()).toHaveLength(1);
});

test('a file makes the days before the link count, until it is undone', () => {
  const bank = afterAWeek();
  bank.change((rows) => rows.update('bankAccounts', CHECKING, { linkedOn: day(5) }));
  bank.receive(fares(bank, 4, 5));
  const { fates, undo } = bank.importFile(fares(bank, -1, 4, 5), { id: CHECKING });
  expect([fates, bank.spent().length]).toEqual([['history', 'new', 'repeat'], 2]);
  undo();
  expect(bank.spent()).toHaveLength(1);
});

test('linking again under new ids adds nothing twice, keeps edits and deletes, and fills the gap', () => {
  const bank = paidBudget();
  const statement = () => [
    ...fares(bank, 0, 0),
    bank.debit(1240, { date: day(0) }),
    bank.credit(900, { date: day(0) }),
  ];
  bank.receive(statement());
  bank.run('expense.delete', {
    id: bank.all('transactions').find(({ amountCents }) => amountCents === 1240).id,
  });
  bank.wait(7);
  const accountId = bank.newId();
  bank.change((rows) => {
    rows.update('bankAccounts', CHECKING, { status: 'unlinked' });
    linkAccount(rows, { ...rows.get('bankAccounts', CHECKING), id: accountId });
  });
  bank.receive([...statement(), ...fares(bank, 1, 6)], { accountId });
  expect([bank.spent(), bank.waiting().length]).toEqual([[275, 275, 275, 275], 1]);
});

test.each([['wallet'], ['bank']])(
  'a wallet’s payment and its funding count once, with the %s first',
  (first) => {
    const bank = afterAWeek();
    const steps = [
      () =>
        bank.importFile([bank.debit(2000, { descriptor: 'Rafi Tennold', daysAgo: 2 })], { type: 'wallet' }),
      () => bank.charge(2000, 'VENMO PAYMENT 1029384756'),
    ];
    (first === 'wallet' ? steps : steps.reverse()).forEach((step) => step());
    steps[first === 'wallet' ? 0 : 1]();
    expect(bank.spent()).toEqual([2000]);
  },
);

test('a preview says what each line becomes, and Undo leaves the budget as it was', () => {
  const bank = afterAWeek();
  bank.spend(1800, { merchant: 'Taco Loco' });
  bank.spend(2000, { merchant: 'Haircut' });
  bank.run('bill.add', {
    id: bank.newId(),
    name: 'Talkline',
    amountCents: 4000,
    dueDay: 16,
    recurring: true,
  });
  const state = () => [
    bank.all('transactions'),
    bank.safe().cents,
    bank.moved(),
    bank.questions(),
    bank.all('bankAccounts'),
  ];
  const before = state();
  const line = (cents, descriptor, daysAgo = 0) => bank.debit(cents, { descriptor, daysAgo });
  const { fates, undo } = bank.importFile([
    ...[70, 40, 10].map((daysAgo) => line(999, 'TUNEBOX', daysAgo)),
    line(2160, 'TACO LOCO'),
    line(2000, 'SHELL OIL'),
    line(4000, 'TALKLINE'),
    line(10000, 'TRANSFER TO SAVINGS'),
    line(645, 'BOBA BARN'),
    bank.credit(1500),
  ]);
  expect(fates).toEqual([
    'history',
    'history',
    'history',
    'joined',
    'asked',
    'bill',
    'transfer',
    'new',
    'deposit',
  ]);
  expect([bank.safe().cents, bank.all('detectedSubscriptions').length]).toEqual([
    25000 - 2160 - 4000 - 4000 - 645,
    1,
  ]);
  undo();
  expect([state(), bank.all('detectedSubscriptions'), bank.all('bankRows')]).toEqual([before, [], []]);
});
