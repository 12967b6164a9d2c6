import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '@/core/basics/time/day';
import { CHECKING } from './testing/linkedBudget';
import { paidBudget } from './testing/paidBudget';

// Prices collide on purpose: within a shop, between shops, and once rounded.
const SHOPS = [
  { name: 'Metro', text: 'METRO TRANSIT 512-555-0142 TX', word: 'bus', prices: [275] },
  { name: 'Taco Loco', text: 'TST* TACO LOCO', word: 'lunch', prices: [1247, 2000] },
  { name: 'Shell', text: 'SHELL OIL 57442', word: 'gas', prices: [2000, 3163] },
  { name: 'Boba Barn', text: 'SQ *BOBA BARN 0231', word: '', prices: [500, 999] },
];

const purchase = fc.record({
  shop: fc.constantFrom(...SHOPS),
  price: fc.nat(1),
  day: fc.nat(8),
  postsAfter: fc.nat(2),
  typed: fc.constantFrom('no', 'exactly', 'by a word', 'rounded', 'before the tip'),
});

function typedFor({ shop, typed }, cents) {
  const merchant = typed === 'by a word' ? shop.word : shop.name;
  if (typed === 'rounded') return [Math.round(cents / 100) * 100, merchant];
  return [typed === 'before the tip' ? Math.ceil(cents / 1.2) : cents, merchant];
}

test('typed, bank and file entries for the same purchases end at the true total, in any order', () => {
  const sources = fc.subarray(['bank', 'file', 'file again'], { minLength: 1 });
  const turns = fc.array(fc.nat(), { minLength: 40, maxLength: 40 });
  fc.assert(
    fc.property(
      fc.array(purchase, { minLength: 1, maxLength: 10 }),
      sources,
      turns,
      (purchases, used, order) => {
        const bank = paidBudget();
        const day = (count) => addDays('2027-01-08', count);
        bank.wait(12);
        const centsOf = ({ shop, price }) => shop.prices[price % shop.prices.length];
        const lineOf = (each) =>
          bank.debit(centsOf(each), { descriptor: each.shop.text, date: day(each.day + each.postsAfter) });
        const truth = new Map();

        const steps = purchases.flatMap((each) => {
          const [cents, merchant] = typedFor(each, centsOf(each));
          const type = () => truth.set(bank.spend(cents, { merchant, date: day(each.day) }), each);
          return each.typed === 'no' ? [] : [type];
        });
        for (const source of used) {
          if (source === 'bank') steps.push(...purchases.map((each) => () => bank.receive([lineOf(each)])));
          else steps.push(() => bank.importFile(purchases.map(lineOf), { id: CHECKING, batch: 4 }));
        }
        steps
          .map((step, index) => [step, order[index]])
          .sort((a, b) => a[1] - b[1])
          .forEach(([step]) => step());

        // The user knows the shop and the price of what they typed, and takes the charge nearest its own.
        for (let asked = bank.questions(); asked.length > 0; asked = bank.questions()) {
          const { typed, rows } = asked.at(-1);
          const meant = truth.get(typed.id);
          const daysOff = ({ date }) => Math.abs(daysBetween(date, day(meant.day + meant.postsAfter)));
          const same = rows
            .filter((row) => row.amountCents === centsOf(meant) && row.merchant.startsWith(meant.shop.name))
            .sort((a, b) => daysOff(a) - daysOff(b))[0];
          bank.run('bank.answerDouble', { id: typed.id, sameAs: same?.id ?? null });
        }
        expect(bank.spent().sort()).toEqual(purchases.map(centsOf).sort());
      },
    ),
    { numRuns: 150 },
  );
});
