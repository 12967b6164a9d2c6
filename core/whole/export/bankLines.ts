import type { BankAccount, BankTables } from '@/core/features/bank/records';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import { type Exports, inWords, moneyOrNothing, yesOrNo } from './line';

const accountName = ({ bankName, type, mask }: BankAccount): string => `${bankName} ${type} ${mask}`;

export const bankLines: Exports<keyof BankTables> = {
  bankAccounts: (account) => ({
    record: 'Bank account',
    date: account.linkedOn,
    name: accountName(account),
    cents: account.balanceCents,
    status: account.status === 'needs_reauth' ? 'Needs reconnecting' : inWords(account.status),
    details: { 'Last synced': account.lastSyncedAt },
  }),

  bankRows(row, ledger) {
    const account = ledger.get('bankAccounts', row.accountId);
    return {
      record: 'Bank statement line',
      date: row.date,
      name: row.merchant,
      cents: row.direction === 'debit' ? -row.amountCents : row.amountCents,
      category: CATEGORY_NAMES[row.category],
      status: inWords(row.outcome),
      details: {
        Account: account && accountName(account),
        Pending: yesOrNo(row.pending),
        'You had entered': moneyOrNothing(row.typedCents),
        'Bank reference': row.bankTxnId,
      },
    };
  },

  bankPayees: { leftOut: 'Working notes for spotting paychecks and subscriptions, under no name.' },

  detectedSubscriptions: (found) => ({
    record: 'Found subscription',
    date: found.lastSeen,
    name: found.merchant,
    cents: found.amountCents,
    status: inWords(found.state),
    details: { 'Days between charges': found.intervalDays },
  }),
};
