import type { CommandContext } from '@/core/basics/commands/command';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { type Effect, on } from './effects';

/** Deleting a check's gap takes the check back, or it would go on hiding the entries that replace the gap. */
function followGap(context: CommandContext, before: RowSource, { table, row, deleted }: Change): boolean {
  if (table !== 'transactions' && table !== 'transfers') return false;
  if (before.peek(table, row.id)?.deleted !== !deleted) return false;
  const check = before.peek('balanceChecks', row.id)?.row;
  if (check?.standing !== 'recent') return false;
  // A command that shifted the check has only resized its gap.
  if (check.shifts !== context.peek('balanceChecks', row.id)!.row.shifts) return false;
  if (deleted) context.remove('balanceChecks', row.id);
  else context.restore('balanceChecks', row.id);
  return true;
}

const totalOf = (amounts: Record<string, Cents>): Cents => Object.values(amounts).reduce((a, b) => a + b, 0);

/** Also answers what a check that went, or came back, kept from paydays, for the next check to take over. */
export function followGaps(context: CommandContext, before: RowSource, changes: readonly Change[]): Effect[] {
  const ids = changes
    .filter((change) => change.table === 'balanceChecks' || followGap(context, before, change))
    .map(({ row }) => row.id);
  return [...new Set(ids)].flatMap((id) => {
    const stored = before.peek('balanceChecks', id);
    if (!stored || stored.deleted === context.peek('balanceChecks', id)!.deleted) return [];
    const { explained, shifts, date, createdAt } = stored.row;
    const kept = (day: Day, cents: Cents): Effect => ({
      ...on('spend', stored.deleted ? -cents : cents, { date: day, createdAt }),
      cents: 0,
    });
    return Object.entries(explained)
      .map(([day, cents]) => kept(day, cents))
      .concat(kept(date, totalOf(shifts) - totalOf(explained)));
  });
}
