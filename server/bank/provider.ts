import type { BankAccount } from '@/core/features/bank/records';
import type { BankTransaction } from '@/core/features/bank/statement';
import type { Id } from '@/core/basics/ids';

export interface ProviderAccount extends Pick<BankAccount, 'bankName' | 'type' | 'mask' | 'balanceCents'> {
  /** The provider's own id, which its other calls take. */
  accountId: string;
  itemId: string;
  needsReauth: boolean;
}

export interface TransactionPage {
  transactions: BankTransaction[];
  /** Transactions that the bank has taken back, such as a hold that never posted. */
  removedTxnIds: string[];
  cursor: string;
  hasMore: boolean;
}

/** One user's side of a bank provider. It keeps its own tokens, in a table that does not sync. */
export interface Bank {
  /** The page on which the user signs in to their bank. It ends by going to `returnUrl`. */
  createLinkSession(session: { returnUrl: string; reconnectAccountId?: string }): Promise<{ url: string }>;
  /** Every account that the user shares right now. */
  listAccounts(): Promise<ProviderAccount[]>;
  /** What has happened since `cursor`, oldest first. Null asks for the history. */
  syncTransactions(accountId: string, cursor: string | null): Promise<TransactionPage>;
  unlink(accountId: string): Promise<void>;
}

export interface BankProvider {
  isSample: boolean;
  bankOf(user: { userId: Id; timeZone: string }): Bank;
}

/** Throw it from any call when the user has to sign in to their bank again. Any other error is a refusal. */
export class NeedsReauth extends Error {}
