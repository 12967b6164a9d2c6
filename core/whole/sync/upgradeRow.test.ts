import { expect, it, vi } from 'vitest';
import { upgradeRow } from './upgradeRow';

vi.mock('./addedFields', () => ({
  ADDED_FIELDS: { bills: { note: null, label: (bill) => bill.name.toUpperCase() } },
}));

const bill = (row) => ({ table: 'bills', deleted: true, row: { id: 'b', name: 'Rent', ...row } });

it('fills a missing field from its default, or from the rest of the row', () => {
  expect(upgradeRow(bill())).toEqual(bill({ note: null, label: 'RENT' }));
});

it('keeps a value that a newer server already sent', () => {
  expect(upgradeRow(bill({ note: 'Flat', label: null }))).toEqual(bill({ note: 'Flat', label: null }));
});
