import { z } from 'zod';
import { type CommandContext, refuse } from '@/core/basics/commands/command';
import { dayField } from '@/core/basics/commands/fields';
import { addDays, type Day, dayInMonth, monthNumber } from '@/core/basics/time/day';
import { INTERVALS } from '@/core/basics/time/repeat';
import { type BillTiming, dueDayColumns, firstDueOn, isDueByWeek, timingFrom, trueDueDay } from './dueDates';
import { settledPayments } from './payments';
import { type Bill, LAST_DUE_DAY } from './records';

const DUE_DAY = `Pick a day from 1 to ${LAST_DUE_DAY}, or give the date that it is next due.`;
const MOST_DAYS_OVERDUE = 92;

export const timingFields = z.object({
  recurring: z.boolean(),
  every: z.enum(INTERVALS).optional(),
  /** When it is next due. */
  dueOn: dayField.optional(),
  /** For a monthly bill, in place of `dueOn`. */
  dueDay: z.int(DUE_DAY).min(1, DUE_DAY).max(LAST_DUE_DAY, DUE_DAY).optional(),
});

type Timing = z.output<typeof timingFields>;

export function timingOf({ recurring, every, dueDay, dueOn }: Timing, today: Day): BillTiming {
  const day = dueOn && (every || !recurring || !dueDay) ? dueOn : dueDay && firstDueOn(dueDay, today);
  if (!day) refuse(every ? 'dueOn' : 'dueDay', DUE_DAY);
  if (recurring && day < addDays(today, -MOST_DAYS_OVERDUE))
    refuse('dueOn', 'Pick the day that it is next due.');
  return timingFrom(day, every ?? 'month', recurring);
}

/** Due dates that were paid or skipped stay so. */
export function retimed(context: CommandContext, bill: Bill, changes: Partial<Timing>): Partial<BillTiming> {
  const { recurring = bill.recurring, every = bill.every, dueDay, dueOn } = changes;
  const movesDay = recurring && dueDay !== undefined && dueDay !== trueDueDay(bill);
  const isSameKind = recurring === bill.recurring;
  if (isSameKind && every === bill.every && !movesDay && (dueOn ?? bill.firstDueOn) === bill.firstDueOn)
    return {};

  const hasPayments = settledPayments(context, bill.id).length > 0;
  if (isSameKind && movesDay && !isDueByWeek(bill) && (hasPayments || bill.firstDueOn < context.today)) {
    return { ...dueDayColumns(dueDay), firstDueOn: dayInMonth(monthNumber(bill.firstDueOn), dueDay) };
  }
  const byDate = dueOn !== undefined || !recurring || (isSameKind && !movesDay);
  const when = byDate && !movesDay ? { dueOn: dueOn ?? bill.firstDueOn } : { dueDay: dueDay ?? bill.dueDay };
  const timing = timingOf({ recurring, every, ...when }, context.today);
  const keepsPayments = recurring && isSameKind && isDueByWeek(timing) === isDueByWeek(bill);
  if (hasPayments && !keepsPayments) {
    const field = !isSameKind ? 'recurring' : recurring ? 'every' : 'dueOn';
    refuse(field, 'This bill has been paid or skipped. Undo that first, or add a new bill.');
  }
  return timing;
}
