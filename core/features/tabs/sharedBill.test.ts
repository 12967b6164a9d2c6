import { expect, test } from 'vitest';
import { nameId } from '@/core/basics/ids';
import { runCommand } from '@/core/whole/commands/runCommand';
import { bucketThatPaid } from './bucketThatPaid';
import { billLike } from './roommateBills';
import { divideEqually } from './shares';
import { tabTotals } from './tabs';
import { tabBudget } from './testing/tabBudget';

/** Paid 500 on Jan 29, with 60 for Internet shared three ways on the last day. */
function shareInternet(prepare = () => {}) {
  const budget = tabBudget({ today: '2027-01-29' });
  budget.earn(50_000);
  prepare(budget);
  const id = budget.shareMonthly(31);
  const edit = (totalCents, fields) =>
    budget.run('roommateBill.edit', {
      id,
      ...divideEqually(totalCents, [budget.sam, budget.ana]),
      ...fields,
    });
  return {
    budget,
    id,
    edit,
    bills: () => budget.ledger.all('bills'),
    shared: () => budget.ledger.get('recurringSplits', id),
  };
}

test('a roommate bill for the 31st, added late in the month, sets its total aside this month', () => {
  const { budget, bills } = shareInternet();
  expect(bills()).toMatchObject([{ name: 'Internet', amountCents: 6_000, firstDueOn: '2027-01-31' }]);
  expect(budget.safe().cents).toBe(19_000);
});

test('a Bill that is already there becomes its Bill, and is not set aside twice', () => {
  const bill = { name: 'Internet', amountCents: 6_000, dueOn: '2027-01-30', every: 'month', recurring: true };
  const { budget, edit, bills } = shareInternet((budget) =>
    budget.run('bill.add', { id: budget.newId(), ...bill }),
  );
  edit(9_000);
  expect([bills().length, budget.safe().cents]).toEqual([1, 16_000]);
});

test('of two Bills with its name, it takes the same one in whatever order they are stored', () => {
  const bill = { name: 'Internet', amountCents: 900, dueDay: 5, recurring: true };
  const ids = [nameId('a'), nameId('b')];
  const [first, second] = [ids, [...ids].reverse()].map(
    (order) =>
      shareInternet((budget) => order.forEach((id) => budget.run('bill.add', { id, ...bill }))).shared()
        .billId,
  );
  expect(ids).toContain(first);
  expect(second).toBe(first);
});

test('an edit to either is an edit to both', () => {
  const { budget, id, edit, bills, shared } = shareInternet();
  edit(9_000, { name: 'Wi-Fi', dayOfMonth: 30 });
  expect(bills()).toMatchObject([{ name: 'Wi-Fi', amountCents: 9_000, lateDueDay: 31 }]);
  budget.run('bill.edit', { id, amountCents: 12_000 });
  expect(shared()).toMatchObject({ totalCents: 12_000, shares: [{ cents: 4_000 }, { cents: 4_000 }] });
  expect(budget.attempt('bill.edit', { id, every: 'week' }).message).toContain('End it in Tabs');
});

test('they end together from either side, and what is still owed comes back to Spend', () => {
  const { budget, id, bills, shared } = shareInternet();
  budget.today = '2027-02-01';
  budget.run('bill.delete', { id });
  expect(shared().endedOn).toBe('2027-02-01');
  budget.run('bill.restore', { id });
  expect(shared().endedOn).toBeNull();
  budget.run('roommateBill.end', { id });
  expect([bills(), budget.tab().netCents]).toEqual([[], 2_000]);
  expect(bucketThatPaid(budget.ledger, budget.tab().person)).toBe('spend');
});

test('setting aside can be turned off, and on again without owing the months between', () => {
  const { budget, edit, bills, shared } = shareInternet();
  edit(6_000, { setAside: false });
  edit(6_600);
  expect([budget.safe().cents, shared().endedOn]).toEqual([25_000, null]);
  budget.today = '2027-04-10';
  edit(6_000, { setAside: true });
  expect(bills()).toMatchObject([{ firstDueOn: '2027-04-30' }]);
});

test('a command that says nothing of a Bill, as those stored by 1.1.0, makes none', () => {
  const { budget } = shareInternet();
  const { args, ...sent } = budget.history.at(-1);
  const stored = { ...sent, args: { ...args, id: budget.newId(), setAside: undefined } };
  expect(runCommand(stored, budget.userId, budget.ledger).changes.map(({ table }) => table)).toEqual([
    'recurringSplits',
  ]);
});

test.each([
  ['bill.delete', {}, 'bills'],
  ['bill.edit', { recurring: false, dueOn: '2027-02-10' }, 'bills'],
  ['bill.edit', { amountCents: 9_000 }, 'bills'],
  ['roommateBill.edit', { name: 'Wi-Fi' }, 'recurringSplits'],
])('%s %j from a 1.1.0 outbox changes only what its user saw change', (name, fields, table) => {
  const { budget, id } = shareInternet();
  const division = name === 'roommateBill.edit' && divideEqually(9_000, [budget.sam, budget.ana]);
  const stored = { ...budget.history.at(-1), name, args: { id, ...division, ...fields } };
  expect(runCommand(stored, budget.userId, budget.ledger).changes).toMatchObject([{ table }]);
});

test('a Bill for the user’s own share is the same bill, whatever its letter case', () => {
  const budget = tabBudget();
  const id = budget.run('bill.add', {
    id: budget.newId(),
    name: 'Rent',
    amountCents: 70_000,
    dueDay: 1,
    recurring: true,
  });
  expect(billLike(budget.ledger, { name: 'rent ', totalCents: 140_000 })?.id).toBe(id);
});

test('what a roommate pays ahead is no debt of the user’s, and what they cover for the user is', () => {
  const { budget } = shareInternet();
  budget.repay(2_000);
  expect([budget.tab().state, tabTotals(budget.ledger).youOweCents]).toEqual(['ahead', 0]);
  budget.lend(900, { personId: budget.ana, iOwe: true });
  expect([budget.tab(budget.ana).state, tabTotals(budget.ledger).youOweCents]).toEqual(['youOwe', 900]);
});
