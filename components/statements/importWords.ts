import type { IconName } from '@/components/ui/Icon';
import { accountTitle } from '@/core/features/bank/figures';
import type { Fate } from '@/core/features/bank/preview';
import type { FileAccount, Reading } from '@/core/features/statements/read/reading';

export const IMPORT_TITLE = 'Import a statement';

export const accountName = (account: FileAccount): string =>
  `${account.bankName} ${accountTitle(account)}`.trim();

/** A name for each of a file's accounts, no two the same. */
export function partNames(parts: Reading[]): string[] {
  const names = parts.map(({ account }) => (account.mask ? accountTitle(account) : accountName(account)));
  return names.map((name, at) => (names.indexOf(name) < at ? `${name} (${at + 1})` : name));
}

/** In the order that a preview lists them. */
export const FATE_WORDS: Record<Fate, { icon: IconName; title: string; caption: string }> = {
  new: { icon: 'add-circle-outline', title: 'New expenses', caption: 'Added to your budget' },
  bill: { icon: 'calendar-outline', title: 'Bill payments', caption: 'Added, and matched to their bills' },
  deposit: { icon: 'arrow-down-outline', title: 'New money in', caption: 'You’ll choose where it goes' },
  joined: {
    icon: 'git-merge-outline',
    title: 'Match your entries',
    caption: 'Counted once, at the bank’s amount',
  },
  asked: {
    icon: 'help-circle-outline',
    title: 'Might match an entry',
    caption: 'You’ll be asked about them',
  },
  transfer: {
    icon: 'swap-horizontal-outline',
    title: 'Transfers',
    caption: 'Between your accounts, or to a card',
  },
  repeat: {
    icon: 'checkmark-done-outline',
    title: 'Already here',
    caption: 'From your bank or an earlier file',
  },
  history: {
    icon: 'time-outline',
    title: 'Before your budget began',
    caption: 'They help find subscriptions and pay, and change no figure',
  },
};
