import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Person } from '@/core/features/tabs/records';
import { nextSharedWith } from '@/core/features/tabs/roommateBills';
import { allTabs } from '@/core/features/tabs/tabs';
import { compareText } from '@/core/basics/text/compareText';
import { addMonths, type Day, daysBetween } from '@/core/basics/time/day';
import { billTypedFor } from './keep';
import { namesAgree } from './names';
import { datedNear } from './nearby';
import {
  type BankAccount,
  type BankRow,
  type DetectedSubscription,
  isFoundPaycheck,
  isLinked,
  MOST_IDS,
} from './records';
import { repaymentLoggedFor } from './repaid';
import { RANKS } from './sameMoney';
import { rowBehind } from './sides';

const TYPE_NAMES = { checking: 'Checking', savings: 'Savings', card: 'Card', wallet: 'Wallet' };
/** A paycheck that has waited longer is not the one that the user has come to log. */
const PAY_WAITS_DAYS = 6;

export const linkedAccounts = derive((ledger): BankAccount[] =>
  ledger
    .all('bankAccounts')
    .filter(isLinked)
    .sort((a, b) => compareText(a.bankName + a.type + a.mask, b.bankName + b.type + b.mask)),
);

/** "Checking ••4821" */
export const accountTitle = ({ type, mask }: Pick<BankAccount, 'type' | 'mask'>): string =>
  `${TYPE_NAMES[type]} ${mask && `••${mask}`}`.trim();

/** Paychecks first, then oldest first. */
export const waitingDeposits = derive((ledger): BankRow[] =>
  [...ledger.where('bankRows', 'outcome', 'waiting')].sort(
    (a, b) =>
      Number(isFoundPaycheck(b)) - Number(isFoundPaycheck(a)) || compareText(a.date + a.id, b.date + b.id),
  ),
);

/** Someone whom a deposit names, as in "Zelle from Jordan Lee", and who owes the user, is about to, or just has repaid. */
export const debtorIn = (ledger: Ledger, row: BankRow): Person | undefined =>
  allTabs(ledger).find(
    ({ state, person }) =>
      namesAgree(person.name, row.merchant) &&
      (state === 'owes' || nextSharedWith(ledger, person.id) || repaymentLoggedFor(ledger, row, person.id)),
  )?.person;

const byName = (a: DetectedSubscription, b: DetectedSubscription): number =>
  compareText(a.merchant + a.id, b.merchant + b.id);

/** Those still to answer, less any that the user surely has as a bill. */
export const foundSubscriptions = derive((ledger): DetectedSubscription[] =>
  ledger
    .where('detectedSubscriptions', 'state', 'new')
    .filter((found) => (billTypedFor(ledger, found)?.rank ?? Infinity) > RANKS.near)
    .sort(byName),
);

export const dismissedSubscriptions = derive((ledger): DetectedSubscription[] =>
  [...ledger.where('detectedSubscriptions', 'state', 'dismissed')].sort(byName),
);

export function bankRowOf(ledger: Ledger, entryId: Id): BankRow | undefined {
  const entry = ledger.get('transactions', entryId) ?? ledger.get('incomes', entryId);
  return entry && rowBehind(ledger, entry);
}

export const hasFoundPaycheck = (ledger: Ledger): boolean => waitingDeposits(ledger).some(isFoundPaycheck);

/** The latest paycheck that the bank has found and the user has yet to split, if it is this payday's. */
export const waitingPaycheck = (ledger: Ledger, today: Day): BankRow | undefined =>
  waitingDeposits(ledger)
    .filter((row) => isFoundPaycheck(row) && daysBetween(row.date, today) <= PAY_WAITS_DAYS)
    .at(-1);

/** The bills that a charge might pay, for a command, which cannot list them. */
export const payableBillIds = (ledger: Ledger, today: Day): Id[] =>
  ledger
    .all('bills')
    .filter(({ recurring, lastPaidOn }) => recurring || !lastPaidOn || lastPaidOn >= addMonths(today, -2))
    .map(({ id }) => id)
    .slice(0, MOST_IDS);

const TRANSFERS_SHOWN_DAYS = 35;
const MOST_LEFT_OUT_SHOWN = 50;

/** Left-out deposits, and the past weeks' money out that was taken for a transfer. Newest first. */
export const uncountedRows = derive((ledger, today: Day): BankRow[] => {
  const newestFirst = (a: BankRow, b: BankRow): number => compareText(b.date + b.id, a.date + a.id);
  const leftOut = [...ledger.where('bankRows', 'outcome', 'left_out')].sort(newestFirst);
  const transfers = datedNear(ledger, 'bankRows', today, TRANSFERS_SHOWN_DAYS, 0).filter(
    ({ outcome, direction, question }) => outcome === 'transfer' && direction === 'debit' && !question,
  );
  return [...leftOut.slice(0, MOST_LEFT_OUT_SHOWN), ...transfers].sort(newestFirst);
});
