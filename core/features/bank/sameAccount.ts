import type { CommandContext } from '@/core/basics/commands/command';
import { groupBy } from '@/core/basics/groupBy';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { namesAgree } from './names';
import { datedNear, nearEachDay } from './nearby';
import { type BankAccount, type BankRow, LINKABLE_TYPES, stands } from './records';
import { isCommonPrice, JOIN_DAYS } from './sameMoney';
import type { Line, Statement } from './statement';

// Most files have no account number, so their lines have to show which account they are from.

type Shown = Pick<Line, 'date' | 'direction' | 'amountCents' | 'merchant' | 'purpose' | 'pending'>;

const DAYS_COMPARED = 60;
const LINES_COMPARED = 200;

const daysApart = (a: Shown, b: Shown): number => Math.abs(daysBetween(a.date, b.date));

const areTwins = (a: Shown, b: Shown): boolean =>
  a.amountCents === b.amountCents &&
  a.direction === b.direction &&
  daysApart(a, b) <= JOIN_DAYS &&
  // A wallet's payment and the bank's line that funded it look alike, but are of two accounts.
  (a.purpose === 'wallet') === (b.purpose === 'wallet') &&
  (namesAgree(a.merchant, b.merchant) || (a.date === b.date && !isCommonPrice(a.amountCents)));

/** A week of equal fares is one sign, and not seven. */
const kindsOf = (lines: Shown[]): number => new Set(lines.map(({ amountCents }) => amountCents)).size;

const daysOf = (lines: readonly Shown[]): Day[] => lines.map(({ date }) => date).sort();

/**
 * How many signs there are that two listings are of one account: 0 unless they mostly agree on the days that both
 * show. The earlier one may lack what had not posted yet, and whole stretches between its files.
 */
function agreement(earlier: readonly Shown[], later: readonly Shown[]): number {
  const twins = later.map((line) => {
    const own = earlier.filter((row) => areTwins(row, line));
    return { line, own, nearest: own.sort((a, b) => daysApart(a, line) - daysApart(b, line))[0] };
  });
  const kept = new Set(twins.flatMap(({ own }) => own));
  if (kept.size === 0) return 0;
  const earlierDays = daysOf(earlier);
  const shownDays = daysOf(twins.flatMap(({ line, nearest }) => [line, nearest ?? line]));
  const settledBy = addDays(earlierDays.at(-1)!, -JOIN_DAYS);
  const dropped = earlier.filter(
    (row) => row.date >= shownDays[0]! && row.date <= shownDays.at(-1)! && !row.pending && !kept.has(row),
  );
  const added = twins
    .flatMap(({ line, nearest }) => (nearest ? [] : line))
    .filter(({ date }) => date > earlierDays[0]! && date < settledBy)
    .filter((line) => earlier.some((row) => daysApart(row, line) <= JOIN_DAYS));
  const signs = kindsOf([...kept]);
  return signs >= 2 * kindsOf([...dropped, ...added]) ? signs : 0;
}

/** The known account whose lines best agree with a file's, which come oldest first. */
export function likelyAccount(ledger: Ledger, lines: readonly Line[]): BankAccount | undefined {
  const storedNear = nearEachDay(JOIN_DAYS, (day) => ledger.where('bankRows', 'date', day).filter(stands));
  const shown = new Map<Id, { rows: Set<BankRow>; lines: Line[] }>();
  for (const [day, own] of [...groupBy(lines, ({ date }) => date)].reverse()) {
    groupBy(storedNear(day), ({ accountId }) => accountId).forEach((rows, id) => {
      const both = shown.get(id) ?? { rows: new Set<BankRow>(), lines: [] };
      if (both.lines.length >= LINES_COMPARED) return;
      both.lines.push(...own.slice(0, LINES_COMPARED));
      for (const row of rows) both.rows.add(row);
      shown.set(id, both);
    });
  }
  const [best] = [...shown]
    .map(([id, both]) => ({ id, signs: agreement([...both.rows], both.lines) }))
    .sort((a, b) => b.signs - a.signs);
  return best?.signs ? ledger.get('bankAccounts', best.id) : undefined;
}

export const haveOneNumber = (a: BankAccount, b: BankAccount): boolean =>
  a.id === b.id || (a.type === b.type && a.mask !== '' && a.mask === b.mask);

/**
 * The accounts known from files that a linked bank's lines show to be this one. Each takes its number, so that it is
 * known from then on.
 */
export function recogniseFiles(context: CommandContext, { account, covers, lines }: Statement): Id[] {
  if (covers || lines.length === 0) return [];
  const files = LINKABLE_TYPES.flatMap((type) => context.where('bankAccounts', 'type', type)).filter(
    ({ status, mask }) => status === 'file' && (!mask || !account.mask),
  );
  return files.flatMap((file) => {
    // A file holds only what had posted, so a later line is no sign.
    const lastDay = [file.linkedOn, account.addedAt?.slice(0, 10) ?? account.linkedOn].sort()[1]!;
    const early = lines.filter(({ date }) => date <= lastDay);
    if (early.length === 0) return [];
    const near = datedNear(context, 'bankRows', daysOf(early).at(-1)!, DAYS_COMPARED, JOIN_DAYS).filter(
      stands,
    );
    const [filed = [], linked = []] = [file, account].map(({ id }) =>
      near.filter((row) => row.accountId === id),
    );
    const wereKeptApart = linked.some(
      (row) => row.feeds.length === 1 && filed.some((other) => areTwins(row, other)),
    );
    if (wereKeptApart || agreement(filed, early) === 0) return [];
    context.update('bankAccounts', file.id, { type: account.type, mask: account.mask || undefined });
    return file.id;
  });
}
