import type { CommandContext } from '@/core/basics/commands/command';
import { compareText } from '@/core/basics/text/compareText';
import { isLinkFeed } from './accounts';
import { daysAround } from './nearby';
import { dropSightings } from './payees';
import { unplaceRows } from './place';
import { type BankRow, stands } from './records';
import type { Line, Statement } from './statement';
import { forgetSubscriptions } from './subscriptions';
import { TRANSFER_DAYS } from './transfers';

export interface TakenIn extends Pick<Statement, 'feed'> {
  account: Pick<Statement['account'], 'id'>;
  lines: readonly Pick<Line, 'date' | 'direction' | 'merchantKey'>[];
}

/** Undoes one batch of a file. A line that the linked bank or another file has shown too stays. */
export function takeBackLines(context: CommandContext, { account, feed, lines }: TakenIn): void {
  const days = new Set(
    [...new Set(lines.map(({ date }) => date))].flatMap((day) => daysAround(day, TRANSFER_DAYS)),
  );
  const shown = [...days]
    .flatMap((day) => context.where('bankRows', 'date', day))
    .filter((row) => stands(row) && row.feeds.includes(feed))
    .map((row) => ({ ...row, feeds: row.feeds.filter((each) => each !== feed) }))
    .sort((a, b) => compareText(a.date + a.id, b.date + b.id));
  const isHistoryAgain = (row: BankRow): boolean =>
    row.feeds.every(isLinkFeed) && row.date < (context.get('bankAccounts', row.accountId)?.linkedOn ?? '');

  for (const { id, feeds } of shown) context.update('bankRows', id, { feeds });
  const gone = shown.filter((row) => row.feeds.length === 0 || isHistoryAgain(row));
  const stored = context.get('bankAccounts', account.id);
  if (stored?.status === 'file' && stored.providerItemId === feed) context.remove('bankAccounts', account.id);
  unplaceRows(context, gone, ({ feeds }) => (feeds.length === 0 ? 'withdrawn' : 'history'));
  for (const { id, feeds } of gone) if (feeds.length === 0) context.remove('bankRows', id);

  const staying = new Set(shown.filter(({ feeds }) => feeds.length > 0).map(({ bankTxnId }) => bankTxnId));
  for (const named of new Map(lines.map((line) => [line.direction + line.merchantKey, line])).values()) {
    dropSightings(context, named, (sighting) => sighting.feed === feed && !staying.has(sighting.bankTxnId));
    if (named.direction === 'debit') forgetSubscriptions(context, named.merchantKey);
  }
}
