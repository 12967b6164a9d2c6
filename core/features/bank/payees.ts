import type { CommandContext } from '@/core/basics/commands/command';
import type { RowSource } from '@/core/basics/ledger/tables';
import { compareText } from '@/core/basics/text/compareText';
import { daysBetween } from '@/core/basics/time/day';
import { live } from './nearby';
import { type BankPayee, type BankRow, payeeId, type Sighting } from './records';
import { JOIN_DAYS } from './sameMoney';

/** What keeps the cost of a sync the same however long the history. */
export const SIGHTINGS_KEPT = 60;

type Named = Pick<BankRow, 'direction' | 'merchantKey'>;

export function payeeOf(rows: RowSource, { direction, merchantKey }: Named): BankPayee {
  const id = payeeId(direction, merchantKey);
  return (
    live(rows, 'bankPayees', id) ?? {
      id,
      sightings: [],
      notPaycheck: false,
      treatAs: null,
      lastEntryId: null,
    }
  );
}

export function updatePayee(context: CommandContext, named: Named, fields: Partial<BankPayee>): void {
  const payee = payeeOf(context, named);
  if (!context.get('bankPayees', payee.id)) context.put('bankPayees', payee);
  context.update('bankPayees', payee.id, fields);
}

/** A charge that another feed has shown is not a second one. */
export function addSighting(context: CommandContext, line: Named & Sighting): void {
  const { bankTxnId, date, amountCents, feed } = line;
  const payee = payeeOf(context, line);
  const isKnown = (other: Sighting): boolean =>
    other.amountCents === amountCents &&
    (other.feed === feed
      ? other.bankTxnId === bankTxnId
      : Math.abs(daysBetween(other.date, date)) <= JOIN_DAYS);
  if (payee.sightings.some(isKnown)) return;
  const others = payee.sightings.filter((sighting) => sighting.bankTxnId !== bankTxnId);
  const sightings = [...others, { bankTxnId, date, amountCents, ...(feed && { feed }) }]
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.bankTxnId, b.bankTxnId))
    .slice(-SIGHTINGS_KEPT);
  context.put('bankPayees', { ...payee, sightings });
}

/** Money moved to savings or paid to a card is no subscription. */
export function sight(context: CommandContext, row: BankRow): void {
  if (['ordinary', 'unclear', 'wallet', 'transfer'].includes(row.purpose))
    addSighting(context, { ...row, feed: row.feeds.at(-1) });
}

export function dropSightings(
  context: CommandContext,
  named: Named,
  isGone: (each: Sighting) => boolean,
): void {
  const { id, sightings } = payeeOf(context, named);
  if (sightings.some(isGone))
    context.update('bankPayees', id, { sightings: sightings.filter((each) => !isGone(each)) });
}

export const dropSighting = (context: CommandContext, row: BankRow): void =>
  dropSightings(context, row, ({ bankTxnId }) => bankTxnId === row.bankTxnId);
