import { derive, grouping, type Ledger } from '@/core/basics/ledger/ledger';
import { oldestFirst } from '@/core/basics/ledger/order';
import { foldText } from '@/core/basics/text/cleanText';
import { isGap } from '@/core/features/bank/sides';
import type { Category, Transaction } from './records';

interface Merchant {
  /** Its transactions, in one group for each way that it was spelled. */
  spellings: Transaction[][];
  visits: number;
}

const bySpelling = grouping('transactions', (transaction) => transaction.merchant);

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

const latest = (transactions: Transaction[]): Transaction =>
  transactions.reduce((newest, next) => (oldestFirst(newest, next) < 0 ? next : newest));

const lastVisit = ({ spellings }: Merchant): Transaction => latest(spellings.map(latest));

/** The category last used for this merchant, however it was capitalised. */
export function rememberedCategory(ledger: Ledger, merchant: string): Category | undefined {
  const known = merchants(ledger).get(foldText(merchant));
  return known && lastVisit(known).category;
}

/** The most used merchants that have a word starting with what was typed, as they were last spelled. */
export function suggestMerchants(ledger: Ledger, merchant: string, limit = 4): string[] {
  const typed = foldText(merchant);
  return [...merchants(ledger)]
    .filter(([name]) => name !== typed && ` ${name}`.includes(` ${typed}`))
    .slice(0, limit)
    .map(([, known]) => (known.spellings.length === 1 ? known.spellings[0]![0]! : lastVisit(known)).merchant);
}
