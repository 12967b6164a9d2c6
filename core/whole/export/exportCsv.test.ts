import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { runCommand } from '@/core/whole/commands/runCommand';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { nameId } from '@/core/basics/ids';
import { balances } from '@/core/features/buckets/balances';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { csvParts } from './exportCsv';
import { HEADER, writeLines } from './writeCsv';

const exportCsv = (ledger, email) => [...csvParts(ledger, email)].join('');
const writeCsv = (lines) => HEADER + writeLines(lines);

const read = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const only = (rows, record) => rows.filter(({ Record }) => Record === record);

function sumsByBucket(ledger) {
  const sums = { spend: 0, save: 0, invest: 0, goals: 0 };
  for (const { Bucket, Amount } of read(exportCsv(ledger, null)))
    if (Bucket) sums[Bucket.toLowerCase()] += Math.round(Amount * 100);
  return sums;
}

test('the file has a byte order mark, CRLF, bare amounts and ISO days', () => {
  const budget = testBudget({ displayName: 'Zoë' });
  budget.earn(33333, { source: 'Café "Olé", downtown', date: '2027-01-05' });
  budget.spend(123450);

  const lines = exportCsv(budget.ledger, 'zoe@example.com').split('\r\n');
  expect(lines.slice(0, 3)).toEqual([
    '\uFEFF"Record",Date,"Name",Amount,"Bucket","Category","Person","Status","Details"',
    '"Income",2027-01-05,"Café ""Olé"", downtown",333.33,,"Paycheck",,"Split","Split: 50/20/15/15 | Logged on: 2027-01-08"',
    '"Expense",2027-01-08,"Taco truck",-1234.50,"Spend","Food",,"Entered by hand",',
  ]);
  expect(lines.slice(-2)).toEqual(['"Email",,"zoe@example.com",,,,,,', '']);
  expect(lines.join('')).not.toMatch(/[\r\n]/);
});

test('a full account comes out with names in place of ids, and its amounts add up', () => {
  const { ledger, put } = createRowStore();
  for (const command of sampleCommands('2027-01-08'))
    runCommand(command, nameId('user'), ledger).changes.forEach(put);
  const csv = exportCsv(ledger, null);
  const rows = read(csv);
  const exported = (record) => only(rows, record).reduce((sum, row) => sum + Math.round(row.Amount * 100), 0);
  const held = (table) => ledger.all(table).reduce((sum, row) => sum + row.amountCents, 0);

  expect(exported('Income')).toBe(held('incomes'));
  expect(exported('Share of income')).toBe(held('incomes'));
  expect(exported('Expense')).toBe(-held('transactions'));
  expect(exported('Goal contribution')).toBe(held('goalContributions'));
  expect(sumsByBucket(ledger)).toEqual(balances(ledger));
  expect(exported('Tab item')).toBe(held('tabItems'));
  expect(only(rows, 'Tab item').map(({ Person }) => Person)).not.toContain('');
  expect(csv).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}|undefined|null|NaN|\[object/);

  const days = only(rows, 'Expense').map((row) => row.Date);
  expect(days).toEqual([...days].sort().reverse());
});

test('the rows of each bucket add up to its balance, leftovers moved at payday included', () => {
  fc.assert(
    fc.property(fc.array(anyAction, { minLength: 5, maxLength: 30, size: 'max' }), (actions) => {
      const budget = testBudget();
      for (const action of actions) play(budget, action);
      expect(sumsByBucket(budget.ledger)).toEqual(budget.balances());
    }),
    { numRuns: 40 },
  );
});

test('what was deleted is left out', () => {
  const budget = testBudget();
  budget.run('income.delete', { id: budget.earn(50000) });
  budget.run('expense.delete', { id: budget.spend(500) });
  expect(read(exportCsv(budget.ledger, null)).map(({ Record }) => Record)).toEqual(['Profile', 'Settings']);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1 555 0100', "'+1 555 0100"],
  ['-5.00', "'-5.00"],
  ['@sam', "'@sam"],
  [' =1+1', "' =1+1"],
  ['＝1+1', "'＝1+1"],
  ['Pizza;=1+1', "Pizza;'=1+1"],
  ['7-Eleven; A+B', '7-Eleven; A+B'],
])('the name %j is written as %j', (name, written) => {
  expect(read(writeCsv([{ record: 'Expense', name }]))[0].Name).toBe(written);
});

test('no text starts a formula or leaves its column, whichever separator the spreadsheet splits on', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n a1') });
  fc.assert(
    fc.property(text, text, text, (name, person, note) => {
      const csv = writeCsv([{ record: 'Tab item', name, person, cents: -1250, details: { Note: note } }]);
      const [row, ...others] = read(csv);
      expect(others).toEqual([]);
      expect(row.Amount).toBe('-12.50');
      expect(row.Name.replaceAll("'", '')).toBe(name.replace(/\s/g, ' '));
      const cells = [row.Name, row.Person, row.Details, ...csv.split(/[;\t\r\n]/)];
      for (const cell of cells) expect(cell).not.toMatch(/^[\s"]*[=+\-@]/);
    }),
  );
});
