import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import { compareText } from '@/core/basics/text/compareText';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { namesAgree, shareAWord } from './names';
import { live } from './nearby';
import { type Link, pairUp } from './pairUp';
import { type BankAccount, type BankRow, stands } from './records';
import { haveOneNumber } from './sameAccount';
import { hasTip, isCommonPrice, JOIN_DAYS, RANKS } from './sameMoney';
import type { Statement } from './statement';
import { surroundingsIn } from './surroundings';
import { TRANSFER_DAYS } from './transfers';

/** A wallet's payment shows again at the bank that funded it, as "VENMO". A line that is a transfer funds no other. */
const funds = (row: BankRow, payment: BankRow, paidFrom: BankAccount): boolean =>
  row.purpose === 'wallet' &&
  row.direction === 'debit' &&
  !row.partnerId &&
  paidFrom.type === 'wallet' &&
  payment.purpose !== 'own';

/** For each of a statement's new lines, the stored one that shows the same purchase from an earlier link or file. */
export function findRepeats(
  rows: RowSource,
  { account, feed, covers }: Statement,
  fresh: readonly BankRow[],
  recognised: readonly Id[],
  { rowsNear } = surroundingsIn(rows),
): Map<Id, BankRow> {
  const accountOf = remembered((id: Id) => live(rows, 'bankAccounts', id));

  function rankOf(row: BankRow, stored: BankRow, daysApart: number): number | undefined {
    const itsAccount = accountOf(stored.accountId);
    if (!itsAccount) return undefined;
    const isEqual = row.amountCents === stored.amountCents;
    // A file that starts the day after a fare does not hold that fare.
    const isCovered = !covers || (stored.date >= covers.from && stored.date <= covers.to);
    const isOneAccount = haveOneNumber(account, itsAccount) || recognised.includes(itsAccount.id);
    if (isCovered && daysApart <= JOIN_DAYS && isOneAccount) {
      if (namesAgree(row.merchant, stored.merchant)) return isEqual ? RANKS.equal : RANKS.near;
      // Two layouts can word one line differently.
      const isTelling =
        !isCommonPrice(row.amountCents) || (daysApart === 0 && shareAWord(row.merchant, stored.merchant));
      if (isEqual && isTelling) return RANKS.unusual;
    }
    const isFunding = funds(row, stored, itsAccount) || funds(stored, row, account);
    return isEqual && isFunding ? RANKS.common : undefined;
  }

  const links: (Link & { stored: BankRow })[] = [];
  for (const row of fresh) {
    for (const stored of rowsNear(row.date)) {
      const isClose =
        stored.amountCents === row.amountCents ||
        (stored.pending && hasTip(stored.amountCents, row.amountCents));
      if (!isClose || stored.direction !== row.direction || !stands(stored) || stored.feeds.includes(feed))
        continue;
      const daysApart = Math.abs(daysBetween(stored.date, row.date));
      const rank = daysApart > TRANSFER_DAYS ? undefined : rankOf(row, stored, daysApart);
      if (rank !== undefined) links.push({ left: row.id, right: stored.id, rank, daysApart, stored });
    }
  }
  return new Map(pairUp(links).map(({ left, stored }) => [left, stored]));
}

/**
 * An earlier batch of a file may have taken Monday's fare for a stored one of Wednesday. Wednesday's own then stands
 * for Monday's, so that where a file is cut into batches makes no difference.
 */
export function tradeDays(
  context: CommandContext,
  { feed }: Statement,
  fresh: readonly BankRow[],
): BankRow[] {
  const takenOn = remembered((day: Day) =>
    context
      .where('bankRows', 'date', day)
      .filter((row) => row.shownOn && row.feeds.at(-1) === feed && stands(row))
      .sort((a, b) => compareText(a.id, b.id)),
  );
  function traded(row: BankRow): BankRow {
    const taken = takenOn(row.date);
    const at = taken.findIndex(
      (each) =>
        each.amountCents === row.amountCents &&
        each.direction === row.direction &&
        namesAgree(each.merchant, row.merchant),
    );
    if (at < 0) return row;
    const [{ id, shownOn }] = taken.splice(at, 1) as [BankRow];
    context.update('bankRows', id, { shownOn: null });
    return traded({ ...row, date: shownOn! });
  }
  return fresh.map(traded);
}
