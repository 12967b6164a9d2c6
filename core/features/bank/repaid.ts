import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Repayment } from '@/core/features/tabs/records';
import { compareText } from '@/core/basics/text/compareText';
import { live } from './nearby';
import type { BankRow } from './records';
import { bestFirst, compareMoney, type Money } from './sameMoney';

type Dated = Pick<Repayment, 'amountCents' | 'date'>;

/** The likeliest of one person's repayments to be the same money. */
function repaymentLike(repayments: readonly Repayment[], other: Dated): Repayment | undefined {
  const money = ({ amountCents, date }: Dated): Money => ({ kind: 'income', amountCents, date, names: [] });
  return repayments
    .flatMap((repayment) => {
      const likeness = compareMoney(money(repayment), money(other));
      return likeness ? [{ ...likeness, repayment }] : [];
    })
    .sort((a, b) => bestFirst(a, b) || compareText(a.repayment.id, b.repayment.id))[0]?.repayment;
}

const isFromBank = (rows: RowSource, { id }: Repayment): boolean => !!live(rows, 'incomes', id)?.bankTxnId;

/** The repayment that the user has logged for a deposit from this person, wherever they sent its money. */
export function repaymentLoggedFor(rows: RowSource, row: BankRow, personId: Id): Repayment | undefined {
  const logged = rows
    .where('repayments', 'personId', personId)
    .filter((repayment) => !isFromBank(rows, repayment) && !row.apartFrom.includes(repayment.id));
  return repaymentLike(logged, row);
}

/** The repayment that a deposit has already become, for one that the user is logging. */
export function repaymentPlacedFor(rows: RowSource, typed: Dated & { personId: Id }): Repayment | undefined {
  const placed = rows
    .where('repayments', 'personId', typed.personId)
    .filter((each) => isFromBank(rows, each));
  return repaymentLike(placed, typed);
}
