import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { dateOf } from '@/core/basics/time/day';
import { readStatement } from './readStatement';
import { bytesOf, csvOf, LAYOUTS, MONTH, ofxOf, rowsIn } from './testing/layouts';

const facts = (lines) => lines.map((line) => [line.date, line.descriptor.toLowerCase(), line.amountCents]);

test.each(Object.keys(LAYOUTS))('%s is read with no question', (layout) => {
  const reading = readStatement(bytesOf(csvOf(MONTH, LAYOUTS[layout])));
  expect(reading).toMatchObject({ problem: null, skipped: [], lines: MONTH });
});

// prettier-ignore
const SPELLINGS = [
  'M/d/yy', 'MM-dd-yyyy', 'dd/MM/yyyy', 'dd.MM.yy', 'yyyy/MM/dd', 'yyyyMMdd', 'MMddyyyy', 'MMM d, yyyy',
  'MMMM do yyyy', 'dd-MMM-yy', 'd MMMM yyyy', 'EEE, MMM d, yyyy', 'M/d/yyyy h:mm:ss a', "MMM d, yyyy 'at' h:mm a",
];
const TITLES = [
  [],
  [['Account activity']],
  [['Account', 'x1180'], ['Balance on 12/31/2026', '1,204.50'], []],
];
const ENCODINGS = [
  bytesOf,
  (text) => bytesOf(`\ufeff${text}`),
  (text) => Buffer.from(text, 'latin1'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
];

test('separator, case, date spelling, order, blank rows, a title and the encoding change nothing', () => {
  const dress = fc.record({
    layout: fc.constantFrom(...Object.keys(LAYOUTS)),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    letters: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    spelling: fc.constantFrom(...SPELLINGS),
    title: fc.constantFrom(...TITLES),
    gap: fc.constantFrom([], [[]], [['', '', '']]),
    isNewestFirst: fc.boolean(),
    encode: fc.constantFrom(...ENCODINGS),
  });
  fc.assert(
    fc.property(dress, ({ layout, letters, spelling, title, gap, isNewestFirst, encode, ...options }) => {
      const { headings, rows } = rowsIn(LAYOUTS[layout]);
      const respelled = rows.map((row, at) =>
        row.map((cell) => (/^[\d/-]{10}$/.test(cell) ? format(dateOf(MONTH[at].date), spelling) : cell)),
      );
      const inOrder = (list) => (isNewestFirst ? [...list].reverse() : list);
      const all = [...title, ...headings, ...inOrder(respelled).flatMap((row) => [row, ...gap])];
      const { lines } = readStatement(encode(Papa.unparse(all, options)[letters]()));
      expect(facts(lines)).toEqual(facts(inOrder(MONTH)));
    }),
    { numRuns: 400 },
  );
});

test('OFX with unclosed values is read, with its account', () => {
  expect(readStatement(bytesOf(ofxOf()))).toMatchObject({
    lines: MONTH,
    account: { type: 'savings', mask: '1180', bankName: 'Test Bank' },
  });
});

test('OFX as XML joins a cut name to its memo, and leaves out what is pending', () => {
  const transaction = (tag, body) => `<${tag}><TRNAMT>-4.5</TRNAMT>${body}</${tag}>`;
  const posted = (body) => transaction('STMTTRN', `<DTPOSTED>20261203</DTPOSTED>${body}`);
  const { lines, skipped, account } = readStatement(
    bytesOf(
      `<?xml version="1.0"?><OFX><CCSTMTRS>${[
        posted('<NAME>Debit Card Purchase - BOBA BARN </NAME><MEMO>AUSTIN TX</MEMO>'),
        posted('<NAME>Zelle payment to Jordan Featheri</NAME><MEMO>ngay</MEMO>'),
        posted('<NAME/><MEMO><![CDATA[B&B <DELI>]]></MEMO>'),
        posted('<NAME>POS DEBIT</NAME><MEMO>SALT &amp; STRAW</MEMO>'),
        transaction('STMTTRNP', '<DTTRAN>20261204</DTTRAN><NAME>LATER</NAME>'),
      ].join('')}</CCSTMTRS></OFX>`,
    ),
  );
  expect(lines.map(({ descriptor }) => descriptor)).toEqual([
    'Debit Card Purchase - BOBA BARN AUSTIN TX',
    'Zelle payment to Jordan Featheringay',
    'B&B <DELI>',
    'SALT & STRAW',
  ]);
  expect([skipped.map(({ reason }) => reason), account.type]).toEqual([['pending'], 'card']);
});
