import type { CommandContext, Occasion } from '@/core/basics/commands/command';
import type { Day } from '@/core/basics/time/day';
import type { BankAccount } from './records';

const LINK = 'link';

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
