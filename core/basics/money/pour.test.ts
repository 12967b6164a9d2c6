import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pour } from './pour';

test('every cent is poured while a cup has room, and no cup overflows', () => {
  const cents = fc.oneof(fc.nat(50), fc.nat(100_000_000));
  fc.assert(
    fc.property(cents, fc.array(fc.record({ weight: cents, roomCents: cents })), (amount, cups) => {
      const poured = pour(amount, cups);
      const rooms = cups.map(({ weight, roomCents }) => (weight > 0 ? roomCents : 0));
      const total = (list) => list.reduce((sum, each) => sum + each, 0);
      expect(total(poured)).toBe(Math.min(amount, total(rooms)));
      expect(poured.every((each, index) => Number.isInteger(each) && each >= 0 && each <= rooms[index])).toBe(
        true,
      );
    }),
  );
});
