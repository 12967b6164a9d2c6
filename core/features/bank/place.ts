import type { Bill } from '@/core/features/bills/records';
import { paysABill } from '@/core/features/bills/payments';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { payeeOf } from './payees';
import type { BankRow } from './records';
import { matchEntry, matchRows, release } from './settle';
import { isTransfer, mayAskAbout, placeTransfer, undoTransfer } from './transfers';

/** Decides what stored lines are: transfers, money that the user entered, bills, or new. */
export function placeRows(context: CommandContext, ids: readonly Id[], bills: readonly Bill[] = []): void {
  const withOutcome = (id: Id, ...outcomes: BankRow['outcome'][]): BankRow[] => {
    const row = context.get('bankRows', id);
    return row && outcomes.includes(row.outcome) ? [row] : [];
  };
  for (const id of ids) {
    const [row] = withOutcome(id, 'imported', 'waiting');
    if (row && !row.entryId && isTransfer(context, row, bills)) placeTransfer(context, row);
  }
  const counted = ids.flatMap((id) => withOutcome(id, 'imported', 'waiting', 'joined').map(() => id));
  matchRows(context, counted, bills);

  // What looks like a transfer but has nothing to show for it counts as spending, until the user says.
  for (const row of counted.flatMap((id) => withOutcome(id, 'imported')).filter(mayAskAbout)) {
    const isKnown = payeeOf(context, row).treatAs !== null || paysABill(context, row.entryId!);
    if (!isKnown) context.update('bankRows', row.id, { question: 'transfer' });
  }
}

/** Takes lines out of the budget for good. What leaned on them is matched again. */
export function unplaceRows(
  context: CommandContext,
  rows: readonly BankRow[],
  outcomeOf: (row: BankRow) => 'withdrawn' | 'history',
): void {
  const partners = rows.flatMap((row) => {
    const partner = undoTransfer(context, row);
    release(context, row);
    context.update('bankRows', row.id, { outcome: outcomeOf(row) });
    return partner && !partner.move ? partner.id : [];
  });
  for (const id of partners) {
    const partner = context.get('bankRows', id);
    if (partner?.outcome !== 'transfer') continue;
    undoTransfer(context, partner);
    release(context, partner);
    placeRows(context, [id]);
  }
  for (const { outcome, entryId } of rows) if (outcome === 'joined') matchEntry(context, entryId!);
}
