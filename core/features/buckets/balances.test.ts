import fc from 'fast-check';
import { expect, it } from 'vitest';
import { activity } from '@/core/features/activity/activity';
import { signedCents } from '@/core/features/activity/entries';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { sumCents } from '@/core/basics/money/sum';
import { arithmeticOf } from '@/core/features/period/arithmetic';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { balances } from './balances';
import { BUCKETS, totalOf } from './buckets';

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Checks after every action, so that a stale cached figure would show. */
function afterEveryAction(check) {
  fc.assert(
    fc.property(fc.array(anyAction, { minLength: 5, maxLength: 40, size: 'max' }), (actions) => {
      const budget = testBudget();
      for (const action of actions) {
        play(budget, action);
        check(budget, budget.ledger);
      }
    }),
    { numRuns: 60 },
  );
}

it('counts transfers and starting balances in buckets, but not as income', () => {
  const budget = testBudget();
  budget.earn(50000);
  budget.run('bucket.setStartingBalance', { bucket: 'save', amountCents: 9900 });
  budget.run('bucket.setStartingBalance', { bucket: 'save', amountCents: 30000 });
  budget.run('transfer.add', {
    id: budget.newId(),
    fromBucket: 'save',
    toBucket: 'spend',
    amountCents: 2000,
  });
  budget.spend(500, { bucket: 'goals' });
  expect(budget.balances()).toEqual({ spend: 27000, save: 38000, invest: 7500, goals: 7000 });
  expect(budget.safe().cents).toBe(27000);
  expect(budget.ledger.all('incomes')).toHaveLength(1);
});

it('keeps the allocations of every income equal to it', () => {
  afterEveryAction((_, ledger) => {
    for (const income of ledger.all('incomes')) {
      expect(sumCents(ledger.where('allocations', 'incomeId', income.id))).toBe(income.amountCents);
    }
    expect(ledger.all('allocations')).toHaveLength(4 * ledger.all('incomes').length);
  });
});

it('lets no cent leave the buckets unrecorded', () => {
  afterEveryAction((budget, ledger) => {
    const started = sumCents(ledger.all('transfers').filter(({ fromBucket }) => !fromBucket));
    expect(totalOf(budget.balances())).toBe(
      sumCents(ledger.all('allocations')) + started - sumCents(ledger.all('transactions')),
    );
    for (const bucket of BUCKETS) {
      const history = activity(ledger, { bucket, limit: Infinity }).entries;
      expect(sum(history.map(signedCents))).toBe(budget.balances()[bucket]);
    }
  });
});

it('shows all of Spend: it is safe to spend, or waiting for an answer', () => {
  afterEveryAction((budget) => {
    const figure = budget.safe();
    const waiting = figure.period.carriedTo ? 0 : figure.period.carriedCents;
    expect(figure.cents + waiting).toBe(budget.balances().spend);
    expect(sum(arithmeticOf(figure, budget.today).map(({ cents }) => cents))).toBe(figure.cents);
  });
});

it('gives the same figures kept running as worked out afresh in another order', () => {
  afterEveryAction((budget, ledger) => {
    const tables = ['splitSettings', 'incomes', 'allocations', 'transactions', 'transfers', 'balanceChecks'];
    const fresh = ledgerOf(
      tables.flatMap((table) => ledger.all(table).map((row) => ({ table, row, deleted: false }))).reverse(),
    );
    expect(balances(fresh)).toEqual(budget.balances());
    expect(safeToSpend(fresh, budget.today)).toEqual(budget.safe());
  });
});
