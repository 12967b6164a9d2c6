import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { testBudget } from '@/core/testing/testBudget';
import { heldBadges } from './badges';
import { challengeOffers } from './challengeOffers';
import { pointsOf } from './levels';
import { checkMoves, streak } from './testing/playing';
import { refereed } from './testing/refereed';

const nth = (rows, pick) => rows[pick % rows.length];
const cents = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 100, max: 600_000 }));
const details = { cents, days: fc.nat(12), pick: fc.nat(999) };

/** Everyday life. None of it is a correction. */
const DEEDS = {
  payday(budget, { cents, days }) {
    budget.today = addDays(budget.today, days + 1);
    checkMoves(budget, budget.earn(cents, { leftoverChoice: 'save' }));
  },
  unfinished: (budget, { cents, days }) => budget.earn(cents, { date: addDays(budget.today, -days) }),
  extra: (budget, { cents }) => checkMoves(budget, budget.earn(cents, { kind: 'gift' })),
  check(budget, { pick }) {
    const income = nth(budget.ledger.all('incomes'), pick);
    if (income) checkMoves(budget, income.id, BUCKETS.slice(pick % 2));
  },
  spend: (budget, { cents, days }) =>
    budget.spend(Math.ceil(cents / 10), { date: addDays(budget.today, -days) }),
  checkIn(budget, { days }) {
    budget.today = addDays(budget.today, days % 4);
    budget.run('checkIn.set', { answer: 'everything' });
  },
  challenge(budget, { pick }) {
    const offer = nth(challengeOffers(budget.ledger, budget.today), pick);
    if (offer && budget.ledger.all('challenges').every(({ endsOn }) => endsOn < budget.today))
      budget.run('challenge.pick', offer);
  },
};

/** Each answers a correction and its reverse. */
const incomeEdit = (change) => (budget, given) => {
  const income = nth(budget.ledger.all('incomes'), given.pick);
  if (!income) return [];
  const [field, value] = change(income, given);
  return [value, income[field]].map((to) => ['income.edit', { id: income.id, [field]: to }]);
};
const deletion =
  (table, noun) =>
  (budget, { pick }) => {
    const row = nth(budget.ledger.all(table), pick);
    return row ? ['delete', 'restore'].map((verb) => [`${noun}.${verb}`, { id: row.id }]) : [];
  };
const EDITS = {
  amount: incomeEdit((_, { cents }) => ['amountCents', cents]),
  date: incomeEdit(({ date }, { days }) => ['date', addDays(date, days - 9)]),
  kind: incomeEdit(({ kind }) => ['kind', kind === 'gift' ? 'paycheck' : 'gift']),
  deleteIncome: deletion('incomes', 'income'),
  deleteExpense: deletion('transactions', 'expense'),
  expense(budget, { cents, pick }) {
    const { id, amountCents } = nth(budget.ledger.all('transactions'), pick) ?? {};
    return id ? [cents, amountCents].map((to) => ['expense.edit', { id, amountCents: to }]) : [];
  },
  uncheck(budget, { pick }) {
    const share = nth(
      budget.ledger.all('allocations').filter(({ moved }) => moved),
      pick,
    );
    return share ? [false, true].map((moved) => ['move.check', { ...share, moved }]) : [];
  },
};

const anyTurn = fc.record({
  deed: fc.record({ name: fc.constantFrom('payday', 'payday', ...Object.keys(DEEDS)), ...details }),
  edit: fc.record({ name: fc.constantFrom(...Object.keys(EDITS)), ...details }),
});

test('any edit and its reverse leave streak, points and badges as they were, and nothing plays twice', () => {
  fc.assert(
    fc.property(fc.array(anyTurn, { minLength: 8, maxLength: 25, size: 'max' }), (turns) => {
      const budget = testBudget();
      const played = refereed(budget);
      const held = () => heldBadges(budget.ledger, budget.today);
      const standing = () => [streak(budget), pointsOf(budget.ledger, budget.today), held()];

      for (const { deed, edit } of turns) {
        const heldBefore = held();
        DEEDS[deed.name](budget, deed);
        expect(held(), 'only a correction takes a badge back').toEqual(expect.arrayContaining(heldBefore));

        const [before, playedBefore] = [standing(), played.length];
        const [change, reverse] = EDITS[edit.name](budget, edit);
        if (change && budget.attempt(...change) === null) budget.run(...reverse);
        expect(standing()).toEqual(before);
        expect(played.slice(playedBefore).filter(({ kind }) => kind === 'streak')).toEqual([]);
      }

      const shown = played.flatMap(({ key, alias, badges, level }) => [key, alias, ...badges, level?.number]);
      expect(shown.filter(Boolean)).toEqual([...new Set(shown.filter(Boolean))]);
    }),
    { numRuns: 40 },
  );
});
