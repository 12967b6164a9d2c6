import type { Ledger } from '@/core/basics/ledger/ledger';
import { compareText } from '@/core/basics/text/compareText';
import type { BankAccount } from '@/core/features/bank/records';
import { likelyAccount } from '@/core/features/bank/sameAccount';
import type { Prepared } from './prepare';
import type { FileAccount } from './read/reading';

/** The known account that a file most likely came from: by its number, its lines, or its kind. */
export function accountFor(ledger: Ledger, file: FileAccount, { lines }: Prepared): BankAccount | undefined {
  const possible = ledger
    .all('bankAccounts')
    .filter(({ mask }) => !mask || !file.mask || mask === file.mask)
    .sort((a, b) => compareText(b.addedAt ?? '', a.addedAt ?? ''));
  if (possible.length === 0) return undefined;
  const overlapped = likelyAccount(ledger, lines)?.id;
  const known =
    possible.find(({ mask }) => mask && mask === file.mask) ?? possible.find(({ id }) => id === overlapped);
  if (known) return known;

  // One that has other lines on the same days is another account. Otherwise this is its next statement.
  const days = [...new Set(lines.map(({ date }) => date))].slice(1, -1);
  const busy = new Set(
    days.flatMap((day) => ledger.where('bankRows', 'date', day).map((row) => row.accountId)),
  );
  return possible
    .filter(({ bankName }) => !bankName || !file.bankName || bankName === file.bankName)
    .find(({ id, type, status }) => status === 'file' && type === file.type && !busy.has(id));
}
