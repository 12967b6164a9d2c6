import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { addMonths, monthOf } from '@/core/basics/time/day';
import { addItem } from './items';
import type { RecurringSplit, TabItem } from './records';
import { isBehind, nextRunOn, runDayIn } from './roommateBills';

/** Bounds the rows that one command writes. A bill that is further behind is caught up by another. */
export const MONTHS_PER_CATCH_UP = 24;

/** Makes the items of each month that has come, from the bill as it stands now. */
export function catchUp(context: CommandContext, billId: Id): void {
  for (let months = 0; months < MONTHS_PER_CATCH_UP; months += 1) {
    const bill = context.get('recurringSplits', billId);
    if (!bill || !isBehind(bill, context.today)) return;
    const date = nextRunOn(bill);
    for (const { personId, cents } of bill.shares) {
      if (!context.get('people', personId)) continue;
      const id = nameId('monthly item', billId, monthOf(date), personId);
      addItem(context, {
        id,
        personId,
        description: bill.name,
        amountCents: cents,
        date,
        recurringBillId: billId,
      });
    }
    context.update('recurringSplits', billId, { lastRunOn: date });
  }
}

/**
 * A change made offline can reach the server after another device has run later months on the old terms.
 * This winds the bill back to the day of the change, and answers the items of those months.
 */
function rewind(context: CommandContext, billId: Id): TabItem[] {
  const bill = context.get('recurringSplits', billId);
  if (!bill?.lastRunOn || bill.lastRunOn <= context.today) return [];
  const lastRunOn = [context.today, addMonths(context.today, -1)]
    .map((day) => runDayIn(day, bill.dayOfMonth))
    .find((day) => day <= context.today && day >= bill.startedOn);
  context.update('recurringSplits', billId, { lastRunOn: lastRunOn ?? null });
  return context.where('tabItems', 'recurringBillId', billId).filter(({ date }) => date > context.today);
}

/** Gives items that were made on the old terms the bill's present ones. */
function reviseItems(context: CommandContext, billId: Id, items: TabItem[]): void {
  const { name, shares, dayOfMonth, startedOn } = context.need('recurringSplits', billId, 'roommate bill');
  for (const item of items) {
    const share = shares.find(({ personId }) => personId === item.personId);
    const date = runDayIn(item.date, dayOfMonth);
    if (share && date >= startedOn) {
      context.update('tabItems', item.id, { description: name, amountCents: share.cents, date });
    } else context.remove('tabItems', item.id);
  }
}

/** Months up to today keep the old terms. */
export function changeTerms(context: CommandContext, id: Id, terms: Partial<RecurringSplit>): void {
  const laterItems = rewind(context, id);
  catchUp(context, id);
  context.update('recurringSplits', id, terms);
  reviseItems(context, id, laterItems);
  catchUp(context, id);
}

/** Months up to today keep their items, and later ones have none. */
export function stopItems(context: CommandContext, id: Id): void {
  const bill = context.get('recurringSplits', id);
  if (!bill || (bill.endedOn && bill.endedOn <= context.today)) return;
  for (const item of rewind(context, id)) context.remove('tabItems', item.id);
  context.update('recurringSplits', id, { endedOn: context.today });
  catchUp(context, id);
}
