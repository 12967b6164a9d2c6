import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { isInRange } from '@/core/basics/time/day';
import { MAX_FILE_BYTES, MAX_FILE_ROWS } from './read/fileText';
import { readStatement } from './readStatement';
import { bytesOf, csvOf, LAYOUTS, MONTH, ofxOf } from './testing/layouts';

const read = (rows, known?) => readStatement(bytesOf(rows.join('\n')), known);
const amounts = ({ lines }) => lines.map(({ amountCents }) => amountCents);
const reasons = ({ skipped }) => skipped.map(({ reason }) => reason);

test('only settled money is read, and every other transaction says why it was skipped', () => {
  const reading = read([
    'Date,Name,Type,Status,Currency,Amount',
    '12/01/2026,Opening balance,,,USD,80.00',
    '12/13/2026,Total Wine,Payment,Completed,USD,-8.00',
    '12/13/2026,,General Card Deposit,Completed,USD,8.00',
    '12/14/2026,Boba Barn,Payment,Pending,USD,-6.45',
    '12/14/2026,Boba Barn,Payment,Declined,USD,-6.45',
    '12/15/2026,PIN changed,Notice,Completed,USD,0.00',
    '12/16/2026,Le Café,Payment,Completed,EUR,-3.00',
    '12/32/2026,Boba Barn,Payment,Completed,USD,-3.00',
    '12/17/2026,Yacht,Payment,Completed,USD,-1000000.01',
    ',Total,,,,-25.90',
    'Downloaded 12/31/2026',
  ]);
  expect(amounts(reading)).toEqual([-800]);
  expect(reasons(reading)).toEqual(['funding', 'pending', 'failed', 'zero', 'currency', 'date', 'amount']);
});

test.each([
  ['a comma in a name', '12/14/2026,PAGES, INC,12.00,,', -1200],
  ['a comma in a deposit’s name', '12/14/2026,PAGES, INC,,12.00,', 1200],
  ['a comma in an amount', '12/14/2026,BYTE DEPOT,1,034.50,,', -103450],
  ['a spare comma', '12/14/2026,GRANDMA,,20,,', 2000],
  ['quotes in a note', '12/14/2026,"Zelle for "wings, my half"; Conf 1",12.00,,', -1200],
  ['a quote left open', '12/14/2026,"PAGES,12.00,,', -1200],
  ['a reversed debit', '12/14/2026,PAGES,-12.00,,', 1200],
])('%s loses no row and turns none around', (_, row, cents) => {
  const good = '12/13/2026,"BOBA BARN",6.45,,';
  expect(amounts(read(['Date,Description,Debit,Credit,Check', good, row, good]))).toEqual([
    -645,
    cents,
    -645,
  ]);
});

test('a summary above rows with no headings is not taken for one of them', () => {
  const reading = read([
    '0001234567890,2026/12/01,2026/12/31,100.00,193.55',
    '2026/12/13,100.00,SUNNY SCOOPS,,00012345,CREDIT',
    '2026/12/14,6.45,BOBA BARN,TOLEDO OH,POS0012,DEBIT',
  ]);
  expect(amounts(reading)).toEqual([10000, -645]);
});

test('quotes left open on every row lose none', () => {
  expect(read(['Date,Payee,Amount', ...Array(9).fill('12/13/2026,"A,-1.00')]).lines).toHaveLength(9);
});

test('a row that cannot be put right is skipped alone', () => {
  const reading = read([
    'Date,Payee,Amount',
    '12/13/2026,A,-1.00',
    '12/14/2026,B,-12,50',
    '12/15/2026,C,-2.00',
  ]);
  expect([amounts(reading), reasons(reading)]).toEqual([[-100, -200], ['amount']]);
});

test.each([
  [
    'a card with nothing paid off',
    ['12/13/2026,BOBA BARN,6.45', '12/14/2026,FLAT DEPOSIT,50'],
    [-645, -5000],
  ],
  ['savings with nothing taken out', ['12/13/2026,INTEREST PAID,0.07', '12/14/2026,GRANDMA,50'], [7, 5000]],
])('%s has no signs to go by', (_, rows, cents) => {
  expect(amounts(read(['Date,Description,Amount', ...rows]))).toEqual(cents);
});

test('a payment to a card is a transfer, and its refund is not', () => {
  const { lines, account } = read([
    'Date,Description,Amount',
    '12/13/2026,BOBA BARN #2,6.45',
    '12/14/2026,BOBA BARN REFUND,-6.45',
    '12/15/2026,PAYMENT - THANK YOU,-60.00',
    '12/16/2026,CASHBACK BONUS REDEMPTION PYMT,-5.00',
  ]);
  expect([account.type, lines.map((line) => line.isOwnTransfer)]).toEqual([
    'card',
    [false, false, true, false],
  ]);
});

test('unknown columns are asked about once, and the answer serves the bank’s next file', () => {
  const first = ['A,B,C,D', '12/13/2026,BOBA BARN,6.45,', '12/14/2026,GRANDMA,,20.00'];
  const { problem, layout } = read(first);
  expect(problem).toEqual({ kind: 'columns', message: 'It isn’t clear which column holds the amount.' });
  expect(layout.columns[2]).toEqual({ heading: 'C', example: '6.45' });

  const known = { [layout.key]: { columns: { date: 0, description: 1, out: 2, in: 3 } } };
  expect(amounts(read(first, known))).toEqual([-645, 2000]);
  expect(amounts(read(['a,b,c,d', '01/13/2027,PAGES,1.00,'], known))).toEqual([-100]);
  expect(amounts(read(first, { [layout.key]: { ...known[layout.key], swapped: true } }))).toEqual([
    645, -2000,
  ]);
});

test('dates that could be read two ways are month first, unless day first puts them closer together', () => {
  const dated = (...dates) => ['Date,Payee,Amount', ...dates.map((date) => `${date},A,-1.00`)];
  expect(read(dated('01/02/2027', '01/09/2027')).lines[1].date).toBe('2027-01-09');

  const unclear = dated('02/01/2027', '09/01/2027');
  const { problem, layout } = read(unclear);
  expect(problem.message).toBe('The dates could be day first or month first. Which day is 02/01/2027?');
  expect(problem.choices.map(({ day }) => day)).toEqual(['2027-02-01', '2027-01-02']);
  expect(read(unclear, { [layout.key]: { dateOrder: 'dmy' } }).lines[1].date).toBe('2027-01-09');
});

test.each([
  ['a PDF', bytesOf('%PDF-1.7\n1 0 obj'), /PDF.*download it as CSV, OFX or QFX/],
  ['a workbook', bytesOf('PK\x03\x04\x14\0'), /workbook.*CSV/],
  ['an old workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), /workbook.*CSV/],
  ['a screenshot', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), /picture/],
  ['nothing', bytesOf(''), /no transactions/],
  ['headings alone', bytesOf('Date,Description,Amount\n'), /no transactions/],
  ['too many bytes', new Uint8Array(MAX_FILE_BYTES + 1), /over 20 MB/],
  ['too many rows', bytesOf('a,1\n'.repeat(MAX_FILE_ROWS + 1)), /over 100,000 rows/],
])('%s gets a message', (_, bytes, message) => {
  expect(readStatement(bytes)).toMatchObject({
    lines: [],
    problem: { message: expect.stringMatching(message) },
  });
});

const FILES = [ofxOf(), ...Object.values(LAYOUTS).map((layout) => csvOf(MONTH, layout))];
const junk = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    '',
    '"',
    ',',
    '\n',
    ';',
    '-',
    '\0',
    '<',
    '<STMTTRN>',
    '&#0;',
    '9'.repeat(50),
    ','.repeat(200),
  ),
);
const damaged = fc
  .tuple(fc.constantFrom(...FILES), fc.array(fc.tuple(fc.nat(), fc.nat(12), junk), { maxLength: 6 }))
  .map(([file, edits]) =>
    bytesOf(
      edits.reduce((text, [place, cut, added]) => {
        const at = place % (text.length + 1);
        return text.slice(0, at) + added + text.slice(at + cut);
      }, file),
    ),
  );

test('any bytes give sound lines or a message, and never an error', () => {
  fc.assert(
    fc.property(fc.oneof({ arbitrary: damaged, weight: 5 }, fc.uint8Array({ maxLength: 300 })), (bytes) => {
      const { lines, problem } = readStatement(bytes);
      if (problem) expect([lines, problem.message.length > 20]).toEqual([[], true]);
      const unsound = lines.filter(
        ({ date, amountCents, descriptor }) =>
          !isInRange(date) ||
          new Date(date).toISOString().slice(0, 10) !== date ||
          !Number.isInteger(amountCents) ||
          amountCents === 0 ||
          Math.abs(amountCents) > MAX_CENTS ||
          descriptor.length > 200,
      );
      expect(unsound).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('damage to one row’s name changes no other row', () => {
  const marks = fc.array(fc.constantFrom('"', ',', ';', ' ', 'x', '\t', "'"), { maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...FILES.slice(1, -1)), marks, (file, added) => {
      const { lines } = readStatement(bytesOf(file.replace('BYTE DEPOT 114', `${added.join('')}BYTE DEPOT`)));
      const others = (all) => all.filter(({ date }) => date !== '2026-12-09');
      expect(others(lines)).toMatchObject(others(MONTH));
      expect(lines.filter(({ amountCents }) => amountCents === 103450)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['full-width digits', '０１/１４/２０２７,Shell,－１２．５０'],
  ['cells shielded from a spreadsheet', '="01/14/2027",Shell,"=""-12.50"""'],
])('reads %s', (_, row) => {
  expect(read(['Date,Description,Amount', row]).lines).toMatchObject([
    { date: '2027-01-14', amountCents: -1250 },
  ]);
});

test('a spreadsheet’s day numbers are dates under a heading that says so, and nowhere else', () => {
  const rows = ['46400,46032,A,-1.00', '46401.75,46033,B,-46032', '01/15/2027,46034,C,-3.00'];
  expect(read(['Posting Date,Check,Payee,Amount', ...rows]).lines).toMatchObject([
    { date: '2027-01-13' },
    { date: '2027-01-14', amountCents: -4603200 },
    { date: '2027-01-15' },
  ]);
  const unnamed = ['A,B,Payee,Amount', ...rows.slice(0, 2)];
  const { problem, layout } = read(unnamed);
  expect(problem.message).toMatch(/a full date/);
  const columns = { date: 1, description: 2, amount: 3 };
  expect(read(unnamed, { [layout.key]: { columns } }).lines[0].date).toBe('2026-01-10');
});
