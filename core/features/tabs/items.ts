import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Person, TabItem } from './records';

type NewItem = Omit<TabItem, 'createdAt' | 'isPayback' | 'sourceTxnId' | 'recurringBillId'> &
  Partial<TabItem>;

/** Writes nothing when the id was used before, so a deleted item stays deleted. */
export function addItem(context: CommandContext, item: NewItem): void {
  context.insert('tabItems', {
    isPayback: false,
    sourceTxnId: null,
    recurringBillId: null,
    createdAt: context.at,
    ...item,
  });
}

/** The shares of a charge that are on someone's tab. A charge with none is not split. */
export function sharesOfCharge(rows: RowSource, transactionId: Id): { person: Person; item: TabItem }[] {
  return rows.where('tabItems', 'sourceTxnId', transactionId).flatMap((item) => {
    const person = rows.peek('people', item.personId);
    return person?.deleted === false ? [{ person: person.row, item }] : [];
  });
}

/** Whether who owes whom can be changed. It cannot for money that is known to have left the user. */
export const canTurnRound = (item: TabItem): boolean =>
  !item.isPayback && !item.sourceTxnId && !item.recurringBillId;
