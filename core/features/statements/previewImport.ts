import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { payableBillIds } from '@/core/features/bank/figures';
import { type Fate, previewLines } from '@/core/features/bank/preview';
import type { BankAccount } from '@/core/features/bank/records';
import { surroundingsIn } from '@/core/features/bank/surroundings';
import type { Prepared } from './prepare';
import type { FileLine } from './read/reading';

export type Preview = Record<Fate, FileLine[]>;

/** What each line would become, oldest first. It changes nothing. */
export function previewImport(
  ledger: Ledger,
  prepared: Prepared,
  account: BankAccount,
  today: Day,
  around = surroundingsIn(ledger),
): Preview {
  const { covers, countsFrom, lines, recent, old } = prepared;
  const billIds = payableBillIds(ledger, today);
  const statement = { account, feed: 'preview', covers, countsFrom, lines, billIds };
  const fates = previewLines(ledger, statement, around);
  const preview: Preview = {
    new: [],
    deposit: [],
    bill: [],
    asked: [],
    joined: [],
    transfer: [],
    repeat: [],
    history: [...old],
  };
  fates.forEach((fate, index) => preview[fate].push(recent[index]!));
  return preview;
}
