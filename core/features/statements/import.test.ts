import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { foundSubscriptions, waitingDeposits } from '@/core/features/bank/figures';
import { testBudget } from '@/core/testing/testBudget';
import { lastImport } from './lastImport';
import { importFile, undoImport } from './testing/importFile';
import { csvOf } from './testing/layouts';

const file = (...rows) => ['Date,Description,Amount,Category', ...rows].join('\n');

/** Paid $500 on Jan 8, so Spend holds $250. Today is Jan 15. */
function paid() {
  const budget = testBudget();
  budget.earn(50000, { source: 'Corner Market' });
  budget.today = '2027-01-15';
  return budget;
}

const STATEMENT = file(
  '11/04/2026,TUNEBOX.COM 555-0100 CA,-9.99,',
  '12/04/2026,TUNEBOX.COM 555-0100 CA,-9.99,',
  '01/04/2027,TUNEBOX.COM 555-0100 CA,-9.99,',
  '01/08/2027,CORNER MARKET PAYROLL,500.00,',
  '01/09/2027,SQ *TACO LOCO AUSTIN TX,-21.60,',
  '01/11/2027,METRO FARE CARD 4417,-2.25,',
  '01/11/2027,METRO FARE CARD 4417,-2.25,',
  '01/13/2027,Zelle from JORDAN LEE,15.00,',
  '01/30/2027,SCHEDULED PHONE BILL,-40.00,',
);

test('a statement adds what is new, joins what was typed, and keeps earlier lines out of the figure', () => {
  const budget = paid();
  budget.spend(1800, { merchant: 'Taco Loco', date: '2027-01-09' });
  expect(importFile(budget, STATEMENT)).toEqual({ new: 2, joined: 2, deposit: 1, history: 3 });
  expect(budget.safe().cents).toBe(25000 - 2160 - 450);
  expect(waitingDeposits(budget.ledger)).toMatchObject([{ merchant: 'Jordan Lee' }]);
  expect(foundSubscriptions(budget.ledger)).toMatchObject([{ merchant: 'Tunebox', amountCents: 999 }]);
  expect(JSON.stringify(budget.history)).not.toMatch(/4417|555-0100/);
});

test('Undo gives back the typed amount, and leaves nothing of the file', () => {
  const budget = paid();
  budget.spend(1800, { merchant: 'Taco Loco', date: '2027-01-09' });
  importFile(budget, STATEMENT);
  undoImport(budget);
  const { ledger } = budget;
  expect(budget.safe().cents).toBe(23200);
  expect([waitingDeposits(ledger), foundSubscriptions(ledger), ledger.all('bankAccounts')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(lastImport(ledger)).toBeNull();
  expect(importFile(budget, STATEMENT)).toMatchObject({ new: 2, joined: 2 });
  expect(foundSubscriptions(ledger)).toHaveLength(1);
});

test('lines from before a balance check explain its gap, and leave the figure alone', () => {
  const budget = paid();
  const id = budget.run('balance.check', { id: budget.newId(), statedCents: 42000 });
  const gap = () => budget.ledger.get('transactions', id).amountCents;
  importFile(budget, file('01/12/2027,POS BYTE DEPOT,-30.00,'));
  expect([budget.safe().cents, gap()]).toEqual([17000, 5000]);
  undoImport(budget);
  expect([budget.safe().cents, gap()]).toEqual([17000, 8000]);
});

test('with no entry yet, the budget begins today', () => {
  const budget = testBudget({ today: '2027-01-13' });
  expect(importFile(budget, STATEMENT)).toEqual({ history: 7, deposit: 1 });
  expect(budget.safe().cents).toBe(0);
});

test('a category comes from the user’s last choice, then the file, then the name', () => {
  const budget = paid();
  budget.spend(100, { merchant: 'Byte Depot', category: 'school', date: '2027-01-08' });
  importFile(
    budget,
    file(
      '01/14/2027,BYTE DEPOT #4,-31.00,Shopping',
      '01/14/2027,PIZZA POCKET GAMES,-32.00,Entertainment',
      '01/14/2027,MOON PIZZA,-33.00,Uncategorized',
      '01/14/2027,ZORBLAT,-34.00,',
    ),
  );
  const categories = budget.ledger
    .where('transactions', 'date', '2027-01-14')
    .map((row) => [row.amountCents, row.category]);
  expect(Object.fromEntries(categories)).toEqual({
    3100: 'school',
    3200: 'fun',
    3300: 'food',
    3400: 'other',
  });
});

test('an expense typed with no category does not hide the guess for its shop', () => {
  const budget = paid();
  budget.spend(275, { merchant: 'Metro', category: 'other', date: '2027-01-09' });
  importFile(budget, file('01/09/2027,POS METRO,-2.75,', '01/14/2027,POS METRO,-2.75,'));
  expect(budget.ledger.where('transactions', 'date', '2027-01-14')).toMatchObject([
    { category: 'transport' },
  ]);
});

test('a card and the checking account that pays it count each purchase once', () => {
  const budget = paid();
  importFile(budget, file('01/09/2027,BYTE DEPOT #4,60.00,', '01/13/2027,PAYMENT - THANK YOU,-60.00,'));
  importFile(budget, file('01/13/2027,CREDIT CARD PAYMENT,-60.00,', '01/14/2027,POS MOON PIZZA,-5.00,'));
  expect(
    budget.ledger
      .all('bankAccounts')
      .map(({ type }) => type)
      .sort(),
  ).toEqual(['card', 'checking']);
  expect(budget.safe().cents).toBe(18500);
});

test('overlapping files of any length end at the true total, and undoing each returns to the start', () => {
  const purchase = fc.tuple(
    fc.nat(27),
    fc.constantFrom('METRO FARE', 'MOON PIZZA #2'),
    fc.constantFrom(225, 731),
  );
  const range = fc.tuple(fc.nat(27), fc.nat(27)).map((ends) => ends.sort((a, b) => a - b));
  fc.assert(
    fc.property(
      fc.array(purchase, { minLength: 1, maxLength: 170, size: 'max' }),
      range,
      (purchases, [from, to]) => {
        const budget = paid();
        budget.today = '2027-02-04';
        const lines = purchases.map(([day, descriptor, cents]) => ({
          date: addDays('2027-01-08', day),
          descriptor,
          amountCents: -cents,
        }));
        const part = lines.filter((_, index) => purchases[index][0] >= from && purchases[index][0] <= to);
        const safeAfter = (some) => some.reduce((cents, line) => cents + line.amountCents, 25000);

        importFile(budget, csvOf(part));
        const { new: added = 0, repeat = 0 } = importFile(budget, csvOf(lines));
        expect([added, repeat]).toEqual([lines.length - part.length, part.length]);
        expect(budget.safe().cents).toBe(safeAfter(lines));
        undoImport(budget);
        expect(budget.safe().cents).toBe(safeAfter(part));
        if (part.length > 0) undoImport(budget);
        expect(budget.safe().cents).toBe(25000);
      },
    ),
    { numRuns: 15 },
  );
});
