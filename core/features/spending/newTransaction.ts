import type { CommandContext } from '@/core/basics/commands/command';
import type { Transaction } from './records';

type NewTransaction = Pick<Transaction, 'id' | 'amountCents' | 'merchant'> & Partial<Transaction>;

/** A manual Spend entry dated today, unless told otherwise. */
export function newTransaction(context: CommandContext, fields: NewTransaction): Transaction {
  return {
    date: context.today,
    bucket: 'spend',
    category: 'other',
    origin: 'manual',
    bankTxnId: null,
    bankAccountId: null,
    createdAt: context.at,
    ...fields,
  };
}
