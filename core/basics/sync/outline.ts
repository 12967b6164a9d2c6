import type { Id } from '@/core/basics/ids';
import type { Change } from '@/core/basics/ledger/tables';
import type { Outline } from './protocol';

const STAND_IN = 'earlier/';

/** A stand-in's id is no UUID, so no command can name it. */
export const isStandIn = (id: Id): boolean => id.startsWith(STAND_IN);

/** An outline as rows, with one stand-in transaction for each sum. They give true figures, but are not for keeping. */
export function changesOf({ changes, earlierSpending }: Outline): Change[] {
  const standIns = earlierSpending.map(({ bucket, date, amountCents }): Change<'transactions'> => ({
    table: 'transactions',
    deleted: false,
    row: {
      id: `${STAND_IN}${bucket}/${date}`,
      amountCents,
      merchant: 'Spending that day',
      date,
      bucket,
      category: 'other',
      // As an import, so that it is never taken for the typed double of a bank charge.
      origin: 'bank',
      bankTxnId: STAND_IN,
      bankAccountId: null,
      createdAt: `${date}T00:00:00.000Z`,
    },
  }));
  return [...changes, ...standIns];
}
