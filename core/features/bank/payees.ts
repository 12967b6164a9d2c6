import type { CommandContext } from '@/core/basics/commands/command';
import { compareText } from '@/core/basics/text/compareText';
import { type BankPayee, type BankRow, payeeId, type Sighting } from './records';

/** What keeps the cost of a sync the same however long the history. */
export const SIGHTINGS_KEPT = 60;

type Named = Pick<BankRow, 'direction' | 'merchantKey'>;

export function payeeOf(context: CommandContext, { direction, merchantKey }: Named): BankPayee {
  const id = payeeId(direction, merchantKey);
  return context.get('bankPayees', id) ?? { id, sightings: [], notPaycheck: false, lastEntryId: null };
}

export function addSighting(context: CommandContext, line: Named & Sighting): void {
  const { bankTxnId, date, amountCents } = line;
  const payee = payeeOf(context, line);
  const others = payee.sightings.filter((sighting) => sighting.bankTxnId !== bankTxnId);
  const sightings = [...others, { bankTxnId, date, amountCents }]
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.bankTxnId, b.bankTxnId))
    .slice(-SIGHTINGS_KEPT);
  context.put('bankPayees', { ...payee, sightings });
}

export function dropSighting(context: CommandContext, row: Named & Pick<Sighting, 'bankTxnId'>): void {
  const { id, sightings } = payeeOf(context, row);
  context.update('bankPayees', id, {
    sightings: sightings.filter(({ bankTxnId }) => bankTxnId !== row.bankTxnId),
  });
}
