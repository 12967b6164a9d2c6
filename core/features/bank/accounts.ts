import type { CommandContext, Occasion } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { namesAgree } from './names';
import { nearEachDay } from './nearby';
import { type BankAccount, stands } from './records';
import { JOIN_DAYS } from './sameMoney';
import type { Line } from './statement';

const LINK = 'link';
const LINES_SAMPLED = 200;

/** Each time that an account is linked is a feed of its own, since the bank may then give its lines new ids. */
export const feedOf = ({ addedAt }: BankAccount): string => (addedAt ? `${LINK} ${addedAt}` : LINK);

export const isLinkFeed = (feed: string): boolean => feed.startsWith(LINK);

export function fileAccount(
  fields: Pick<BankAccount, 'id' | 'bankName' | 'type' | 'mask'>,
  { at, today }: Pick<Occasion, 'at' | 'today'>,
): BankAccount {
  const { id, bankName, type, mask } = fields;
  const unlinked = { providerItemId: '', balanceCents: 0, lastSyncedAt: null, problem: null };
  return { id, bankName, type, mask, ...unlinked, linkedOn: today, addedAt: at, status: 'file' };
}

/** A file often has no account number, so an account that is linked later may be the one that it came from. */
const mayHaveBeenLinked = (file: BankAccount, linked: BankAccount): boolean =>
  file.status === 'file' && linked.status !== 'file' && (file.addedAt ?? '') <= (linked.addedAt ?? '');

export function mayBeOneAccount(a: BankAccount, b: BankAccount): boolean {
  if (a.id === b.id) return true;
  if (a.type !== b.type) return false;
  return a.mask && b.mask ? a.mask === b.mask : mayHaveBeenLinked(a, b) || mayHaveBeenLinked(b, a);
}

/** The known account that shows most of the lines that a file shares with any. */
export function likelyAccount(ledger: Ledger, lines: readonly Line[]): BankAccount | undefined {
  const storedNear = nearEachDay(JOIN_DAYS, (day) => ledger.where('bankRows', 'date', day).filter(stands));
  const overlapping = lines.filter(({ date }) => storedNear(date).length > 0).slice(-LINES_SAMPLED);
  const shared = new Map<Id, number>();
  for (const line of overlapping) {
    const same = storedNear(line.date).find(
      (row) =>
        row.amountCents === line.amountCents &&
        row.direction === line.direction &&
        // A wallet's payment and the bank's line that funded it look alike, but are of two accounts.
        (row.purpose === 'wallet') === (line.purpose === 'wallet') &&
        namesAgree(row.merchant, line.merchant),
    );
    if (same) shared.set(same.accountId, (shared.get(same.accountId) ?? 0) + 1);
  }
  const [[id, count] = ['', 0]] = [...shared].sort(([, a], [, b]) => b - a);
  // One fare on each of two cards is no overlap.
  return count * 4 >= overlapping.length ? ledger.get('bankAccounts', id) : undefined;
}

type Shared = Pick<BankAccount, 'id' | 'providerItemId' | 'bankName' | 'type' | 'mask' | 'balanceCents'>;

/** An account that was linked before, under any id, counts from its first link, which fills in the days between. */
export function linkAccount(context: CommandContext, shared: Shared, startedOn: Day | null = null): void {
  const isSame = ({ id, bankName, mask, status }: BankAccount): boolean =>
    id === shared.id ||
    (status === 'unlinked' && bankName === shared.bankName && mask === shared.mask && mask !== '');
  const linkedDays = context
    .where('bankAccounts', 'type', shared.type)
    .filter(isSame)
    .map(({ linkedOn }) => linkedOn);
  context.put('bankAccounts', {
    ...shared,
    linkedOn: linkedDays.sort()[0] ?? startedOn ?? context.today,
    addedAt: context.at,
    lastSyncedAt: null,
    status: 'active',
    problem: null,
  });
}
