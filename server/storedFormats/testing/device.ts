import { randomUUID } from 'node:crypto';
import { balances } from '@/core/features/buckets/balances';
import { streakOf } from '@/core/features/game/streak';
import { goalProgress } from '@/core/features/goals/progress';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { planStandingOf, planStatusOf } from '@/core/features/plans/standing';
import { tabTotals } from '@/core/features/tabs/tabs';
import { dateOf } from '@/core/basics/time/day';
import { openEngine } from '@/src/sync/engine';
import * as laterParts from '@/src/sync/laterParts';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';

/** The real client engine over `stored`, at noon on the account's day, talking to `app`. */
export async function openDevice(app, { userId, token, today }, stored = new Map()) {
  const device = { stored, losesAnswers: false };
  const storage = memoryStorage(stored);
  device.engine = await openEngine({
    userId,
    loadParts: async () => laterParts,
    storage,
    async send(payload) {
      const headers = { authorization: `Bearer ${token}` };
      const answer = await app.inject({ method: 'POST', url: '/sync', payload, headers });
      if (device.losesAnswers || answer.statusCode !== 200)
        throw new Error(`No answer (${answer.statusCode}).`);
      return answer.json();
    },
    now: () => dateOf(today),
    newId: randomUUID,
    onChange: (state) => void (device.state = state),
  });
  return device;
}

/** What the user would see, drawn from every feature. */
export function figuresOf({ state: { ledger } }, { today, at }) {
  const { cents, billsCents, nextPayday } = safeToSpend(ledger, today);
  const { plan, coveredBy } = planStandingOf(planStatusOf(ledger), at);
  const byName = (table, entryOf) => Object.fromEntries(ledger.all(table).map(entryOf));
  return {
    safeToSpend: { cents, billsCents, nextPayday },
    balances: balances(ledger),
    streak: streakOf(ledger, today).current,
    goals: byName('goals', (goal) => [goal.name, goalProgress(ledger, goal).savedCents]),
    owedCents: tabTotals(ledger).owedCents,
    rothCents: ledger.all('rothContributions').reduce((sum, { amountCents }) => sum + amountCents, 0),
    badges: ledger
      .all('achievements')
      .map(({ code }) => code)
      .sort(),
    bank: byName('bankAccounts', ({ type, balanceCents }) => [type, balanceCents]),
    plan: { own: plan, coveredBy: coveredBy.map(({ name }) => name) },
    notes: ledger.all('encouragements').map(({ message }) => message),
  };
}
