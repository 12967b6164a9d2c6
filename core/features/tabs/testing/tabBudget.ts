import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { testBudget } from '@/core/testing/testBudget';
import { divideEqually } from '../shares';
import { tabOf } from '../tabs';

/** A test budget that knows Sam and Ana. */
export function tabBudget(options = {}) {
  const budget = testBudget(options);
  const [sam, ana] = ['Sam', 'Ana'].map((name) => budget.run('person.add', { id: budget.newId(), name }));
  const entry = () => ({ id: budget.newId(), personId: sam, date: budget.today });
  return Object.assign(budget, {
    sam,
    ana,
    tab: (id = sam) => tabOf(budget.ledger, budget.ledger.get('people', id)),
    lend: (amountCents, fields = {}) =>
      budget.run('tabItem.add', { ...entry(), amountCents, description: 'Pizza night', ...fields }),
    repay: (amountCents, destination = 'nowhere', fields = {}) =>
      budget.run('repayment.log', {
        ...entry(),
        amountCents,
        destination,
        split: PRESET_SPLITS.balanced,
        ...fields,
      }),
    shareMonthly: (dayOfMonth, fields = {}) =>
      budget.run('roommateBill.add', {
        id: budget.newId(),
        name: 'Internet',
        dayOfMonth,
        ...divideEqually(6_000, [sam, ana]),
        ...fields,
      }),
  });
}
