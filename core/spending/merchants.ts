import { grouping, type Ledger } from '@/core/ledger/ledger';
import { oldestFirst } from '@/core/ledger/order';
import { foldText } from '@/core/text/cleanText';
import type { Category, Transaction } from './records';

const bySpelling = grouping('transactions', (transaction) => transaction.merchant);

const latest = (transactions: Iterable<Transaction>): Transaction =>
  [...transactions].reduce((newest, next) => (oldestFirst(newest, next) < 0 ? next : newest));

/** The visits to each merchant whose folded name passes `matches`. */
function visitsTo(ledger: Ledger, matches: (name: string) => boolean): Transaction[][] {
  const visits = new Map<string, Transaction[]>();
  bySpelling(ledger).forEach((transactions, spelling) => {
    const name = foldText(spelling);
    if (matches(name)) visits.set(name, [...(visits.get(name) ?? []), ...transactions]);
  });
  return [...visits.values()];
}

/** The category last used for this merchant, however it was capitalised. */
export function rememberedCategory(ledger: Ledger, merchant: string): Category | undefined {
  const typed = foldText(merchant);
  const [visits] = visitsTo(ledger, (name) => name === typed);
  return visits && latest(visits).category;
}

/** The most used merchants that have a word starting with what was typed. */
export function suggestMerchants(ledger: Ledger, merchant: string, limit = 4): string[] {
  const typed = foldText(merchant);
  return visitsTo(ledger, (name) => name !== typed && ` ${name}`.includes(` ${typed}`))
    .sort((a, b) => b.length - a.length)
    .slice(0, limit)
    .map((visits) => latest(visits).merchant);
}
