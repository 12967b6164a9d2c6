import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { balances } from '@/core/features/buckets/balances';
import { applyRules } from '@/core/whole/commands/applyRules';
import { runCommand } from '@/core/whole/commands/runCommand';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { completeArgs } from '@/core/whole/commands/completeArgs';

/** One user's budget in memory, driven by real commands. Set `today` to move the clock. */
export function testBudget({ today = '2027-01-08', split = PRESET_SPLITS.balanced, ...setUp } = {}) {
  const store = createRowStore();
  const userId = nameId('test user');
  const history = [];
  let counter = 0;
  const now = () => new Date(Date.parse(`${budget.today}T12:00:00Z`) + (counter += 1)).toISOString();

  const budget = {
    today,
    userId,
    ledger: store.ledger,
    /** The commands that were accepted, to send to a server. */
    history,
    newId: () => nameId('test', (counter += 1)),
    /** Answers the refusal, or null. */
    attempt(name, given) {
      const args = completeArgs(name, given, store.ledger, budget.today);
      const command = { id: budget.newId(), name, args, at: now(), day: budget.today };
      const result = runCommand(command, userId, store.ledger);
      if (!result.ok) return result.refusal;
      result.changes.forEach(store.put);
      history.push(command);
      return null;
    },
    run(name, args) {
      const refusal = budget.attempt(name, args);
      if (refusal) throw new Error(`${name} was refused: ${refusal.message}`);
      return args.id;
    },
    /** Runs a change that only the server can make. */
    change(write) {
      const { result, changes } = applyRules(store.ledger, { userId, at: now(), today: budget.today }, write);
      changes.forEach(store.put);
      return result;
    },
    earn: (amountCents, fields = {}) =>
      budget.run('income.log', {
        id: budget.newId(),
        amountCents,
        date: budget.today,
        kind: 'paycheck',
        source: '',
        split,
        ...fields,
      }),
    spend: (amountCents, fields = {}) =>
      budget.run('expense.add', {
        id: budget.newId(),
        amountCents,
        date: budget.today,
        merchant: 'Taco truck',
        bucket: 'spend',
        category: 'food',
        ...fields,
      }),
    safe: () => safeToSpend(store.ledger, budget.today),
    balances: () => balances(store.ledger),
  };
  budget.run('profile.setUp', { role: 'solo', split, payFrequency: 'biweekly', ...setUp });
  return budget;
}
