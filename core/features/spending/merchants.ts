import { tallyColumns } from '@/core/basics/ledger/columns';
import { derive, type Groups, type Ledger } from '@/core/basics/ledger/ledger';
import { oldestFirst } from '@/core/basics/ledger/order';
import { foldText } from '@/core/basics/text/cleanText';
import { isGap } from '@/core/features/bank/sides';
import type { Category, Transaction } from './records';

type Visit = Pick<Transaction, 'id' | 'merchant' | 'date' | 'createdAt'>;

interface Merchant {
  /** Its transactions, in one group for each way that it was spelled. */
  spellings: Visit[][];
  visits: number;
}

const bySpelling = tallyColumns(
  'transactions',
  (): Groups<Visit> => new Map(),
  (groups, column, sign) => {
    const [ids, dates, times] = [column('id'), column('date'), column('createdAt')];
    column('merchant').forEach((merchant, at) => {
      const visit = { id: ids[at]!, merchant, date: dates[at]!, createdAt: times[at]! };
      const group = groups.get(merchant);
      if (!group) groups.set(merchant, [visit]);
      else if (sign > 0) group.push(visit);
      else if (group.length === 1) groups.delete(merchant);
      else
        group.splice(
          group.findLastIndex(({ id }) => id === visit.id),
          1,
        );
    });
  },
);

/** By folded name, most used first. Typing reads this and copies no transactions. */
const merchants = derive((ledger): Map<string, Merchant> => {
  const byName = new Map<string, Merchant>();
  bySpelling(ledger).forEach((group, spelling) => {
    if (spelling === '' || isGap(ledger, group[0]!)) return;
    const name = foldText(spelling);
    const { spellings = [], visits = 0 } = byName.get(name) ?? {};
    byName.set(name, { spellings: [...spellings, group], visits: visits + group.length });
  });
  return new Map([...byName].sort(([, a], [, b]) => b.visits - a.visits));
});

const latest = (visits: Visit[]): Visit =>
  visits.reduce((newest, next) => (oldestFirst(newest, next) < 0 ? next : newest));

const lastVisit = ({ spellings }: Merchant): Visit => latest(spellings.map(latest));

/** The category last used for this merchant, however it was capitalised. */
export function rememberedCategory(ledger: Ledger, merchant: string): Category | undefined {
  const known = merchants(ledger).get(foldText(merchant));
  return known && ledger.get('transactions', lastVisit(known).id)?.category;
}

/** The most used merchants that have a word starting with what was typed, as they were last spelled. */
export function suggestMerchants(ledger: Ledger, merchant: string, limit = 4): string[] {
  const typed = foldText(merchant);
  return [...merchants(ledger)]
    .filter(([name]) => name !== typed && ` ${name}`.includes(` ${typed}`))
    .slice(0, limit)
    .map(([, known]) => (known.spellings.length === 1 ? known.spellings[0]![0]! : lastVisit(known)).merchant);
}
