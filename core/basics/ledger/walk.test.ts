import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createWalk, keeping } from './walk';

/** Drops zeros, and adds up each run of odd numbers. */
function step(made, item) {
  if (item % 2 === 1 && made.at(-1)?.isOdd)
    made[made.length - 1] = { isOdd: true, sum: made.at(-1).sum + item };
  else if (item > 0) made.push({ isOdd: item % 2 === 1, sum: item });
}

it('gives what a walk from the start would, and leaves its earlier answers as they were', () => {
  const edit = fc.record({ kept: fc.nat(12), added: fc.array(fc.nat(3)), unsettledFrom: fc.nat(20) });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const walk = createWalk();
      const copy = createWalk();
      let items = [];
      const answers = edits.map(({ kept, added, unsettledFrom }) => {
        items = [...items.slice(0, kept), ...added];
        const made = walk(items, step, unsettledFrom);
        // A second walk follows the first, as figures do, though not at every turn.
        if (kept % 3) expect(copy(made, keeping(Boolean))).toEqual(made);
        return [made, createWalk()(items, step)];
      });
      for (const [resumed, afresh] of answers) expect(resumed).toEqual(afresh);
    }),
  );
});

it('takes one step for one new item', () => {
  const [walk, counted] = [createWalk(), vi.fn(step)];
  walk([1, 2, 3], step);
  walk([1, 2, 3, 4], counted);
  expect(counted).toHaveBeenCalledTimes(1);
});
