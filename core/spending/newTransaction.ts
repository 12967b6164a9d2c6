import type { Budget } from '@/core/commands/command';
import type { Transaction } from './records';

type NewTransaction = Pick<Transaction, 'id' | 'amountCents' | 'merchant'> & Partial<Transaction>;

/** A manual Spend entry dated today, unless told otherwise. */
export function newTransaction(budget: Budget, fields: NewTransaction): Transaction {
  return {
    date: budget.today,
    bucket: 'spend',
    category: 'other',
    origin: 'manual',
    bankTxnId: null,
    bankAccountId: null,
    createdAt: budget.at,
    ...fields,
  };
}
