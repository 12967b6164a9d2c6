import { testBudget } from '@/core/testing/testBudget';
import { billNamedBy } from '../billNamedBy';
import { unpaidBillsThrough } from '../unpaid';

/** Paid 500 on Jan 8, so Spend holds 250 and payday is Jan 22. */
export function withBill(fields = {}, options = {}) {
  const budget = testBudget(options);
  budget.earn(50_000);
  const bill = { id: budget.newId(), name: 'Phone', amountCents: 4_000, dueDay: 15, recurring: true };
  const billId = budget.run('bill.add', { ...bill, ...fields });
  return {
    budget,
    billId,
    due: { billId, dueOn: '2027-01-15' },
    bill: () => budget.ledger.get('bills', billId),
    named: (merchant, amountCents, date = budget.today) =>
      billNamedBy(budget.ledger, budget.today, { merchant, amountCents, date }),
    unpaid: (through) => unpaidBillsThrough(budget.ledger, through).map(({ dueOn }) => dueOn),
  };
}
