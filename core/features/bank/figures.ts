import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Person } from '@/core/features/tabs/records';
import { allTabs } from '@/core/features/tabs/tabs';
import { compareText } from '@/core/basics/text/compareText';
import { isChargeFor } from './billMatch';
import { namesMerchant } from './merchant';
import { type BankAccount, type BankRow, bankRowId, type DetectedSubscription } from './records';

export const linkedAccounts = derive((ledger): BankAccount[] =>
  ledger
    .all('bankAccounts')
    .filter(({ status }) => status !== 'unlinked')
    .sort((a, b) => compareText(a.bankName + a.type + a.mask, b.bankName + b.type + b.mask)),
);

/** "Checking ••4821" */
export const accountTitle = ({ type, mask }: Pick<BankAccount, 'type' | 'mask'>): string =>
  `${type === 'checking' ? 'Checking' : 'Savings'} ${mask && `••${mask}`}`.trim();

/** A waiting deposit has an income only while it is taken for a paycheck. */
export const isFoundPaycheck = (row: BankRow): boolean => row.outcome === 'waiting' && row.entryId !== null;

/** Paychecks first, then oldest first. */
export const waitingDeposits = derive((ledger): BankRow[] =>
  [...ledger.where('bankRows', 'outcome', 'waiting')].sort(
    (a, b) =>
      Number(isFoundPaycheck(b)) - Number(isFoundPaycheck(a)) || compareText(a.date + a.id, b.date + b.id),
  ),
);

/** Someone who owes the user and whom a deposit names, as in "Zelle from Jordan Lee". */
export const debtorIn = (ledger: Ledger, { merchantKey }: BankRow): Person | undefined =>
  allTabs(ledger).find(({ state, person }) => state === 'owes' && namesMerchant(person.name, merchantKey))
    ?.person;

/** Those still to answer, less any that the user already has as a monthly bill. */
export const foundSubscriptions = derive((ledger): DetectedSubscription[] =>
  ledger
    .where('detectedSubscriptions', 'state', 'new')
    .filter((found) => !ledger.all('bills').some((bill) => bill.recurring && isChargeFor(bill, found)))
    .sort((a, b) => compareText(a.merchant + a.id, b.merchant + b.id)),
);

export function bankRowOf(ledger: Ledger, entryId: Id): BankRow | undefined {
  const bankTxnId = (ledger.get('transactions', entryId) ?? ledger.get('incomes', entryId))?.bankTxnId;
  return bankTxnId ? ledger.get('bankRows', bankRowId(bankTxnId)) : undefined;
}

export const hasFoundPaycheck = (ledger: Ledger): boolean => waitingDeposits(ledger).some(isFoundPaycheck);
