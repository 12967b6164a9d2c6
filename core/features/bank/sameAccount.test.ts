import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { importFile } from '@/core/features/statements/testing/importFile';
import { csvOf } from '@/core/features/statements/testing/layouts';
import { testBudget } from '@/core/testing/testBudget';
import { linkAccount } from './accounts';
import { CHECKING, importInto } from './testing/linkedBudget';

const on = (day, cents, descriptor) => ({
  date: addDays('2027-01-08', day),
  amountCents: -cents,
  descriptor,
});
const fares = (...days) => days.map((day) => on(day, 275, 'POS METRO TRANSIT'));
const MINE = [on(1, 1247, 'POS TACO LOCO'), on(3, 2000, 'POS SHELL OIL'), on(6, 645, 'POS BOBA BARN')];
const OTHER = [on(2, 999, 'POS TUNEBOX'), on(4, 3163, 'POS BYTE DEPOT'), on(6, 500, 'POS CITY POOL')];

/** Paid on day 0. Today is day 6. */
function paid() {
  const budget = testBudget();
  budget.earn(50000);
  budget.today = '2027-01-14';
  let sent = 0;
  return Object.assign(budget, {
    file: (lines) => importFile(budget, csvOf(lines)),
    link: (fields = {}, startedOn = null) =>
      budget.change((rows) => {
        const shared = { providerItemId: 'item', bankName: 'Bank', balanceCents: 0 };
        linkAccount(rows, { ...shared, id: CHECKING, type: 'checking', mask: '4821', ...fields }, startedOn);
      }),
    send(lines) {
      const named = lines.map((line) => ({ ...line, bankTxnId: `t${(sent += 1)}` }));
      budget.change((rows) => importInto(rows, named));
    },
    count: () => budget.ledger.all('transactions').length,
  });
}

test.each([[{}], [{ mask: '' }], [{ type: 'savings' }]])(
  'a file and a later link that agree are one account, linked as %j',
  (fields) => {
    const budget = paid();
    const lines = [...MINE, ...fares(4, 5, 6)];
    budget.file(lines);
    budget.link(fields);
    budget.send([...lines, on(6, 800, 'POS CITY POOL')]);
    expect(budget.count()).toBe(7);

    budget.today = '2027-01-16';
    budget.send(fares(7, 8));
    expect(budget.file([...lines, on(6, 800, 'POS CITY POOL'), ...fares(7, 8)])).toEqual({ repeat: 9 });
  },
);

test('a file and a later link that share only their fares are two accounts, and stay two', () => {
  const budget = paid();
  budget.file([...MINE, ...fares(1, 2, 3, 4, 5, 6)]);
  budget.link();
  budget.send([...OTHER, ...fares(1, 2, 3, 4, 5, 6)]);
  expect(budget.count()).toBe(9 + 2);
  budget.send(fares(6));
  expect(budget.count()).toBe(9 + 3);

  budget.today = '2027-01-16';
  budget.send(fares(7, 8));
  expect(budget.file([...MINE, ...fares(1, 2, 3, 4, 5, 6, 7, 8)])).toEqual({ new: 2, repeat: 9 });
  expect(budget.count()).toBe(9 + 3 + 4);
});

test('a fare on the day after the link is not the file’s last one', () => {
  const budget = paid();
  budget.file(fares(6));
  budget.link();
  budget.today = '2027-01-16';
  budget.send(fares(8));
  expect(budget.count()).toBe(2);
});

test('a file that shares only its fares with the linked account is another account', () => {
  const budget = paid();
  budget.link({}, '2027-01-08');
  budget.send([...OTHER, ...fares(1, 2, 3, 4, 5, 6)]);
  expect(budget.file([...MINE, ...fares(1, 2, 3, 4, 5, 6)])).toEqual({ new: 9 });
});

test('a file that caught up while the link was down is not counted again when it comes back', () => {
  const budget = paid();
  budget.link({}, '2027-01-08');
  budget.today = '2027-01-20';
  budget.file(MINE);
  budget.send(MINE);
  expect(budget.count()).toBe(3);
});

test('a later download is the same account, though more had posted by then', () => {
  const budget = paid();
  budget.file(MINE.slice(0, 2));
  const late = [on(2, 101, 'POS A1 DELI'), on(2, 202, 'POS B2 DELI'), on(3, 303, 'POS C3 DELI')];
  expect(budget.file([...MINE, ...late])).toEqual({ new: 4, repeat: 2 });
});
