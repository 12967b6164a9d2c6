import { type CommandContext, refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import { compareText } from '@/core/basics/text/compareText';
import { addBill } from '@/core/features/bills/addBill';
import { dueDayColumns, firstDueOn, trueDueDay } from '@/core/features/bills/dueDates';
import { retimed } from '@/core/features/bills/timing';
import { catchUp, changeTerms, stopItems } from './monthlyItems';
import type { RecurringSplit } from './records';
import { billIdOf, isMonthly, monthDayOf } from './roommateBills';
import { rescaledShares } from './shares';

// A roommate bill and its Bill are one thing to the user, so a change to either reaches the other.

export function roommateBillOf(rows: RowSource, billId: Id): RecurringSplit | undefined {
  const own = rows.peek('recurringSplits', billId);
  return own?.deleted === false && !own.row.billId
    ? own.row
    : rows.where('recurringSplits', 'billId', billId)[0];
}

/** Gives a roommate bill a Bill on the same terms: the one that it has, one already entered for it, or a new one. */
export function putInBills(context: CommandContext, id: Id, enteredId?: Id): void {
  const shared = context.need('recurringSplits', id, 'roommate bill');
  const terms = { name: shared.name, amountCents: shared.totalCents };
  const dueDay = monthDayOf(shared.dayOfMonth);
  // `where` has no order, and a device and the server must pick the same one.
  const namesakes = [...context.where('bills', 'name', shared.name)].sort((a, b) => compareText(a.id, b.id));
  const entered = [context.get('bills', enteredId ?? id) ?? [], namesakes]
    .flat()
    .find((bill) => isMonthly(bill) && !roommateBillOf(context, bill.id));
  const bill = context.get('bills', billIdOf(shared)) ?? entered;

  context.update('recurringSplits', id, { billId: bill && bill.id !== id ? bill.id : null });
  if (bill)
    return context.update('bills', bill.id, {
      ...terms,
      ...retimed(context, bill, { dueDay }),
      ...dueDayColumns(dueDay),
    });
  if (addBill(context, { id, ...terms, dueDay, recurring: true })) return;
  // It had one before. The months since are not owed.
  context.restore('bills', id);
  const afresh = { firstDueOn: firstDueOn(dueDay, context.today), addedOn: context.today };
  context.update('bills', id, { ...terms, ...dueDayColumns(dueDay), ...afresh });
}

export function endWithBill(context: CommandContext, id: Id): void {
  const shared = context.get('recurringSplits', id);
  if (shared && !shared.endedOn) context.remove('bills', billIdOf(shared));
  stopItems(context, id);
}

/** Runs after a Bill is edited, deleted or brought back. */
export function followBill(context: CommandContext, billId: Id, isBack = false): void {
  const shared = roommateBillOf(context, billId);
  const bill = context.get('bills', billId);
  if (!shared) return;
  if (!bill) return stopItems(context, shared.id);
  if (isBack) {
    context.update('recurringSplits', shared.id, { endedOn: null });
    return catchUp(context, shared.id);
  }
  if (shared.endedOn) return;
  if (!isMonthly(bill))
    refuse(null, 'Roommates share this bill each month. End it in Tabs before you change that.');
  const shares = rescaledShares(shared, bill.amountCents);
  changeTerms(context, shared.id, {
    name: bill.name,
    totalCents: bill.amountCents,
    dayOfMonth: trueDueDay(bill),
    shares,
  });
}
