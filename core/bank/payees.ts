import type { Budget } from '@/core/commands/command';
import { compareText } from '@/core/time/day';
import { type BankPayee, type BankRow, payeeId, type Sighting } from './records';

/** What keeps the cost of a sync the same however long the history. */
export const SIGHTINGS_KEPT = 60;

type Named = Pick<BankRow, 'direction' | 'merchantKey'>;

export function payeeOf(budget: Budget, { direction, merchantKey }: Named): BankPayee {
  const id = payeeId(direction, merchantKey);
  return budget.get('bankPayees', id) ?? { id, sightings: [], notPaycheck: false, lastEntryId: null };
}

export function addSighting(budget: Budget, line: Named & Sighting): void {
  const { bankTxnId, date, amountCents } = line;
  const payee = payeeOf(budget, line);
  const others = payee.sightings.filter((sighting) => sighting.bankTxnId !== bankTxnId);
  const sightings = [...others, { bankTxnId, date, amountCents }]
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.bankTxnId, b.bankTxnId))
    .slice(-SIGHTINGS_KEPT);
  budget.put('bankPayees', { ...payee, sightings });
}

export function dropSighting(budget: Budget, row: Named & Pick<Sighting, 'bankTxnId'>): void {
  const { id, sightings } = payeeOf(budget, row);
  budget.update('bankPayees', id, {
    sightings: sightings.filter(({ bankTxnId }) => bankTxnId !== row.bankTxnId),
  });
}
