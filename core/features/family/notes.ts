import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { compareText } from '@/core/basics/text/compareText';
import { formatSplit, splitOf } from '@/core/features/buckets/split';
import { incomesInOrder } from '@/core/features/income/incomes';
import { settingOf } from '@/core/features/profile/profile';
import type { FamilyNews } from './records';
import { TOPICS } from './tell';

const newestFirst = <Note extends { sentAt: string }>(notes: readonly Note[]): Note[] =>
  [...notes].sort((a, b) => compareText(b.sentAt, a.sentAt));

export const encouragementsOf = derive((ledger) => newestFirst(ledger.all('encouragements')));

function isStillTrue(ledger: Ledger, { kind, fromId, sentAt }: FamilyNews): boolean {
  if (kind === 'split') return settingOf(ledger)?.setBy === fromId && settingOf(ledger)?.updatedAt === sentAt;
  return !ledger
    .where('familyNews', 'fromId', fromId)
    .some((other) => TOPICS[other.kind] === TOPICS[kind] && other.sentAt > sentAt);
}

export const unreadNews = derive((ledger) =>
  newestFirst(ledger.all('familyNews').filter((news) => !news.read && isStillTrue(ledger, news))),
);

/** Whether a device that had not yet heard of a parent's change logged income under another split. */
export const keptOldSplit = derive(
  (ledger, { change, sentAt }: FamilyNews): boolean =>
    change !== null &&
    incomesInOrder(ledger).some(
      (income) =>
        income.createdAt > sentAt &&
        !income.returnedTo &&
        formatSplit(splitOf(income)) !== formatSplit(change.after),
    ),
);
