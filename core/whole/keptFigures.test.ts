import { expect, it } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { addDays } from '@/core/basics/time/day';
import { balances } from '@/core/features/buckets/balances';
import { PRESET_SPLITS, splitColumns } from '@/core/features/buckets/split';
import { badgeStandings } from '@/core/features/game/badges';
import { checklists } from '@/core/features/game/moves';
import { rounds } from '@/core/features/game/rounds';
import { streakOf } from '@/core/features/game/streak';
import { jobStandings } from '@/core/features/jobs/standings';
import { billSharesWith } from '@/core/features/period/billShares';
import { periods } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { live } from '@/core/features/period/testing/live';
import { argsFor, commandNames } from '@/core/testing/argsFor';
import { seededRandom } from '@/core/testing/seededRandom';

const FIGURES = [safeToSpend, periods, balances, jobStandings, checklists, streakOf, rounds, badgeStandings];
const NAMES = commandNames.filter((name) =>
  /^(income|expense|bill|transfer|moves?|period|job|balance)\./.test(name),
);

const HALF_TO_SPEND = { ...splitColumns(PRESET_SPLITS.balanced), returnedTo: null };

const TABLES = [
  'splitSettings',
  'jobs',
  'incomes',
  'allocations',
  'transactions',
  'transfers',
  'bills',
  'billPayments',
  'balanceChecks',
];

it.each([1, 2, 3])(
  'figures that pick up where they left off match those worked out afresh, seed %i',
  (seed) => {
    const random = seededRandom(seed);
    const { budget } = live({
      jobs: [
        { payFrequency: 'weekly', usualCents: 31_000 },
        { payFrequency: 'semimonthly', usualCents: 78_000, nextPayday: '2027-01-15' },
      ],
      bills: [
        { amountCents: 85_000, dueOn: '2027-02-01' },
        { amountCents: 2_000, every: 'week', dueOn: '2027-01-12' },
      ],
      days: 60,
    });
    const { ledger, userId } = budget;
    const idsIn = (table) => ledger.all(table).map(({ id }) => id);
    const seen = new Map();
    for (let turn = 0; turn < 120; turn += 1) {
      if (random.chance(0.3)) budget.today = addDays(budget.today, random.int(1, 4));
      const name = random.pick(NAMES);
      const args = argsFor(name, { random, today: budget.today, userId, ledger, idsIn });
      if (args) budget.attempt(name, args);
      // Widgets ask about the days ahead, between one look at today and the next.
      const day = addDays(budget.today, random.chance(0.3) ? random.int(1, 20) : 0);
      for (const table of TABLES) for (const id of idsIn(table)) seen.set(`${table} ${id}`, [table, id]);
      const fresh = ledgerOf([...seen.values()].map(([table, id]) => ledger.peek(table, id)));
      // Log income previews a paycheck on each keystroke.
      const paycheck = {
        ...HALF_TO_SPEND,
        date: addDays(budget.today, -random.int(0, 9)),
        amountCents: random.int(1, 90_000),
      };
      if (random.chance(0.5)) {
        const copy = ledgerOf([...seen.values()].map(([table, id]) => ledger.peek(table, id)));
        expect(billSharesWith(ledger, budget.today, paycheck)).toEqual(
          billSharesWith(copy, budget.today, paycheck),
        );
      }
      for (const figure of FIGURES) expect(figure(ledger, day)).toEqual(figure(fresh, day));
    }
  },
);
