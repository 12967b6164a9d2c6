import fc from 'fast-check';
import { expect, it } from 'vitest';
import { derive } from './ledger';
import { narrowed } from './narrowed';
import { createRowStore } from './rowStore';

const anyStep = fc.record({
  id: fc.nat(5).map(String),
  amountCents: fc.integer({ min: 1, max: 20 }),
  deleted: fc.boolean(),
  isRead: fc.boolean(),
});

const isEven = ({ amountCents }) => amountCents % 2 === 0;
const sum = (rows) => rows.reduce((cents, { amountCents }) => cents + amountCents, 0);
const total = derive((ledger) => sum(ledger.all('transfers')));

it('follows the ledger, and so does a figure that asks it', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), (steps) => {
      const { ledger, put } = createRowStore();
      const askEven = narrowed(ledger, isEven);
      const evenTotal = derive(() => askEven(total));
      for (const { deleted, isRead, ...row } of steps) {
        put({ table: 'transfers', row, deleted });
        if (isRead) expect(evenTotal(ledger)).toBe(sum(ledger.all('transfers').filter(isEven)));
      }
    }),
  );
});

it('works nothing out again for a row that it leaves out', () => {
  const { ledger, put } = createRowStore();
  const askEven = narrowed(ledger, isEven);
  put({ table: 'transfers', row: { id: 'a', amountCents: 2 }, deleted: false });
  const before = askEven((view) => view.all('transfers'));
  put({ table: 'transfers', row: { id: 'b', amountCents: 3 }, deleted: false });
  expect(askEven((view) => view.all('transfers'))).toBe(before);
});
