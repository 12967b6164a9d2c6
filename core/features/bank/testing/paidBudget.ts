import { linkedBudget } from './linkedBudget';

/** A linked budget that was paid $500 today, so Spend holds $250. */
export function paidBudget() {
  const bank = linkedBudget();
  const incomeId = bank.earn(50000);
  return Object.assign(bank, {
    incomeId,
    charge: (cents, descriptor, fields = {}) => bank.receive([bank.debit(cents, { descriptor, ...fields })]),
    moved: () =>
      bank
        .all('allocations')
        .filter(({ moved }) => moved)
        .map(({ bucket }) => bucket)
        .sort(),
  });
}
