import { afterAll, beforeAll, expect, it } from 'vitest';
import { balances } from '@/core/features/buckets/balances';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { changeKey } from '@/core/basics/ledger/tables';
import { LEFTOVER_CHOICES, OVERSPEND_CHOICES } from '@/core/features/period/carryChoices';
import { periods } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { changesOf, isStandIn } from '@/core/basics/sync/outline';
import { COMMANDS_PER_SYNC, TRANSACTIONS_PER_OUTLINE } from '@/core/basics/sync/protocol';
import { seededRandom } from '@/core/testing/seededRandom';
import { testBudget } from '@/core/testing/testBudget';
import { addDays, dayOfMonth } from '@/core/basics/time/day';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function synced({ history }) {
  const user = await server.signIn();
  for (let start = 0, cursor = 0; start < history.length; start += COMMANDS_PER_SYNC) {
    const commands = history.slice(start, start + COMMANDS_PER_SYNC);
    ({ cursor } = (await user.post('/sync', { cursor, commands })).json());
  }
  const { changes } = (await user.post('/sync', { cursor: 0, commands: [] })).json();
  return {
    outline: (await user.get('/sync/outline')).json(),
    live: changes.filter(({ deleted }) => !deleted),
  };
}

function randomBudget(random) {
  const budget = testBudget({ today: '2026-09-01' });
  const billId = budget.newId();
  budget.run('bill.add', { id: billId, name: 'Phone', amountCents: 2500, recurring: true, dueDay: 12 });
  const mostInADay = random.pick([1, 8, 12]);
  for (let days = random.int(60, 90); days > 0; days -= 1, budget.today = addDays(budget.today, 1)) {
    if (random.chance(0.1)) {
      const leftoverChoice = random.pick([...LEFTOVER_CHOICES, undefined]);
      const overspendChoice = random.pick([...OVERSPEND_CHOICES, undefined]);
      budget.earn(random.int(1, 200_000), { leftoverChoice, overspendChoice });
    }
    if (dayOfMonth(budget.today) === 12 && random.chance(0.7)) {
      budget.run('bill.pay', { billId, dueOn: budget.today });
    }
    for (let count = random.int(0, mostInADay); count > 0; count -= 1) {
      const date = addDays(budget.today, -random.pick([0, 0, 1, 30]));
      const id = budget.spend(random.int(1, 5000), { date, bucket: random.pick(['spend', ...BUCKETS]) });
      if (random.chance(0.1)) budget.run('expense.delete', { id });
    }
  }
  return budget;
}

const figuresOf = (ledger, today) => [safeToSpend(ledger, today), periods(ledger), balances(ledger)];
const byKey = (changes) => new Map(changes.map((change) => [changeKey(change), change]));
const transactionsIn = (changes) => changes.filter(({ table }) => table === 'transactions');

it('gives the figures of the whole history, and the newest days as they are', async () => {
  const summed = new Set();
  for (let seed = 1; seed <= 10; seed += 1) {
    const budget = randomBudget(seededRandom(seed));
    const { outline, live } = await synced(budget);
    const figures = figuresOf(ledgerOf(changesOf(outline)), budget.today);
    expect(figures, `seed ${seed}`).toEqual(figuresOf(budget.ledger, budget.today));

    const newestFirst = transactionsIn(live)
      .map(({ row }) => row.date)
      .sort()
      .reverse();
    const lastSummed = newestFirst[TRANSACTIONS_PER_OUTLINE] ?? '';
    const sent = live.filter(({ table, row }) => table !== 'transactions' || row.date > lastSummed);
    expect(byKey(outline.changes), `seed ${seed}`).toEqual(byKey(sent));
    summed.add(outline.earlierSpending.length > 0);
  }
  expect(summed).toEqual(new Set([true, false]));
}, 120_000);

it('sums a day that is too full to send, however large the sum', async () => {
  const budget = testBudget();
  for (let count = 0; count <= TRANSACTIONS_PER_OUTLINE; count += 1) budget.spend(100_000_000);
  const { outline } = await synced(budget);
  expect(outline.earlierSpending).toEqual([
    { bucket: 'spend', date: budget.today, amountCents: 20_100_000_000 },
  ]);
  expect(transactionsIn(changesOf(outline)).map(({ row }) => isStandIn(row.id))).toEqual([true]);
});

it('is empty for a new account, and refused without a token', async () => {
  const user = await server.signIn();
  expect((await user.get('/sync/outline')).json()).toEqual({ changes: [], earlierSpending: [] });
  expect((await server.anonymous.get('/sync/outline')).statusCode).toBe(401);
});
