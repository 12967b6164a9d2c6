import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pack, unpack } from './blocks';
import { tallyColumns } from './columns';
import { tally } from './ledger';
import { createRowStore } from './rowStore';

const DATES = ['2027-01-01', '2027-01-02', '2027-01-03'];
const IDS = [...'abcdefghijkl'];

const anyChange = fc.record({
  table: fc.constantFrom('transfers', 'transfers', 'transactions'),
  deleted: fc.constantFrom(false, false, true),
  row: fc.record(
    {
      id: fc.constantFrom(...IDS),
      date: fc.constantFrom(...DATES),
      amountCents: fc.nat(500),
      note: fc.constantFrom(null, '', '0', 0, false, 'a\n"b"', [], [{ cents: 1 }], '\ud83c'),
    },
    { requiredKeys: ['id', 'date', 'amountCents'], noNullPrototype: true },
  ),
});
const keyOf = ({ table, row }) => table + row.id;
const anySpan = fc.uniqueArray(anyChange, { selector: keyOf, maxLength: 20, size: 'max' });

it('gives back the rows that were packed', () => {
  fc.assert(
    fc.property(anySpan, (changes) => {
      const byKey = (list) => Object.fromEntries(list.map((change) => [keyOf(change), change]));
      expect(byKey(unpack(pack(changes)))).toEqual(byKey(changes));
    }),
  );
});

const sumByRow = tally(
  'transfers',
  () => ({ cents: 0 }),
  (sum, { amountCents }, sign) => (sum.cents += sign * amountCents),
);
const sumByColumn = tallyColumns(
  'transfers',
  () => ({ cents: 0 }),
  (sum, column, sign) => column('amountCents').forEach((cents) => (sum.cents += sign * cents)),
);
const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

const STEPS = {
  put: (store, change) => store.put(change),
  forget: (store, { table, row }) => store.forget(table, row.id),
  peek: ({ ledger }, { table, row }) => ledger.peek(table, row.id),
  where: ({ ledger }, { table, row }) => byId(ledger.where(table, 'date', row.date)),
  valuesOf: ({ ledger }, { table }) => [...ledger.valuesOf(table, 'date')].sort(),
  sumByColumn: ({ ledger }) => sumByColumn(ledger).cents,
  sumByRow: ({ ledger }) => sumByRow(ledger).cents,
  all: ({ ledger }, { table }) => byId(ledger.all(table)),
};

it('a store that starts from blocks answers as one that was given each row, whatever is read first', () => {
  const anySteps = fc.array(fc.tuple(fc.constantFrom(...Object.values(STEPS)), anyChange), {
    size: 'medium',
  });
  fc.assert(
    fc.property(fc.array(anySpan, { maxLength: 4 }), anySteps, (spans, steps) => {
      const [fromBlocks, fromRows] = [createRowStore(spans.flatMap(pack)), createRowStore()];
      spans.flat().forEach(fromRows.put);
      for (const [step, change] of steps) expect(step(fromBlocks, change)).toEqual(step(fromRows, change));
    }),
    { numRuns: 200 },
  );
});

it('parses no column that a sum or an index does not read', () => {
  const blocks = DATES.flatMap((date) =>
    pack([{ table: 'transfers', deleted: false, row: { id: date, date, amountCents: 5, note: '' } }]),
  );
  blocks[0].columns.note = 'not JSON';
  const { ledger } = createRowStore(blocks);
  expect(sumByColumn(ledger).cents).toBe(15);
  expect(ledger.where('transfers', 'date', DATES[2])).toMatchObject([{ id: DATES[2], note: '' }]);
  expect(() => ledger.all('transfers')).toThrow(SyntaxError);
});
