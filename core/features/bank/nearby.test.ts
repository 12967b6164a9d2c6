import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { daysAround, nearEachDay } from './nearby';

test('what is near a day does not depend on the days asked about before, and each day is read once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30)), fc.nat(4), (counts, reach) => {
      const on = (day) => (Number(day.slice(8)) % 3 === 0 ? [] : [day]);
      const read = [];
      const near = nearEachDay(reach, (day) => (read.push(day), on(day)));
      for (const day of counts.map((count) => addDays('2027-01-08', count)))
        expect(near(day)).toEqual(daysAround(day, reach).flatMap(on));
      expect(read).toEqual([...new Set(read)]);
    }),
  );
});
