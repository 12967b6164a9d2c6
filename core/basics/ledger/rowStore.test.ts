import fc from 'fast-check';
import { expect, it } from 'vitest';
import { derive } from './ledger';
import { createRowStore } from './rowStore';

const DATES = ['2027-01-01', '2027-01-02', '2027-01-03'];

const anyStep = fc.record({
  id: fc.nat(7).map(String),
  date: fc.constantFrom(...DATES),
  does: fc.constantFrom('put', 'put', 'putAgain', 'delete', 'forget'),
  isRead: fc.boolean(),
});

it('keeps an index equal to a search of the live rows', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 50, size: 'max' }), (steps) => {
      const { ledger, put, forget } = createRowStore();
      const live = new Map();
      for (const { id, date, does, isRead } of steps) {
        const row = (does === 'putAgain' && live.get(id)) || { id, date };
        if (does === 'forget') forget('transfers', id);
        else put({ table: 'transfers', row, deleted: does === 'delete' });
        if (does.startsWith('put')) live.set(id, row);
        else live.delete(id);
        if (!isRead) continue;

        const idsOf = (rows) => rows.map((each) => each.id).sort();
        const liveOn = (day) => idsOf([...live.values()].filter((each) => each.date === day));
        expect(DATES.map((day) => idsOf(ledger.where('transfers', 'date', day)))).toEqual(DATES.map(liveOn));
        expect([...ledger.valuesOf('transfers', 'date')].sort()).toEqual(
          DATES.filter((day) => liveOn(day).length > 0),
        );
      }
    }),
  );
});

it('a figure is worked out again when a table that it read changes, even through another figure', () => {
  const store = createRowStore();
  const put = (table, id) => store.put({ table, row: { id }, deleted: false });
  const billCount = derive((ledger) => ledger.all('bills').length);
  let runs = 0;
  const total = derive((ledger) => {
    runs += 1;
    return billCount(ledger) > 0 ? billCount(ledger) + ledger.all('goals').length : 0;
  });

  billCount(store.ledger);
  expect(total(store.ledger)).toBe(0);
  put('goals', 'bike');
  put('people', 'sam');
  expect([total(store.ledger), runs]).toEqual([0, 1]);
  put('bills', 'phone');
  expect(total(store.ledger)).toBe(2);
  put('goals', 'car');
  expect([total(store.ledger), runs]).toEqual([3, 3]);
});

it('keeps nothing of the rows that it only supposed, even when the question throws', () => {
  const { ledger, put } = createRowStore();
  const change = (id, date) => ({ table: 'transfers', row: { id, date }, deleted: false });
  const onFirst = derive((rows) => rows.where('transfers', 'date', DATES[0]).map(({ id }) => id));
  const supposed = [change('a', DATES[1]), change('b', DATES[0])];
  put(change('a', DATES[0]));

  expect(ledger.supposing(supposed, () => onFirst(ledger))).toEqual(['b']);
  expect(() => ledger.supposing(supposed, () => JSON.parse(''))).toThrow();
  expect([onFirst(ledger), ledger.peek('transfers', 'b')]).toEqual([['a'], undefined]);
});
