import type { Bucket } from '@/core/features/buckets/buckets';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';

export const CATEGORIES = [
  'food',
  'shopping',
  'fun',
  'transport',
  'bills',
  'school',
  'care',
  'gifts',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  food: 'Food',
  shopping: 'Shopping',
  fun: 'Fun',
  transport: 'Transport',
  bills: 'Bills',
  school: 'School',
  care: 'Self-care',
  gifts: 'Gifts',
  other: 'Other',
};

export const ORIGINS = ['manual', 'bank'] as const;

/** Money spent from a bucket. The amount is always positive. */
export interface Transaction {
  id: Id;
  amountCents: Cents;
  merchant: string;
  date: Day;
  bucket: Bucket;
  category: Category;
  origin: (typeof ORIGINS)[number];
  bankTxnId: string | null;
  bankAccountId: Id | null;
  createdAt: Instant;
}

export interface SpendingTables {
  transactions: Transaction;
}

/** The merchant can be left blank. */
export const expenseTitle = ({ merchant, category }: Pick<Transaction, 'merchant' | 'category'>): string =>
  merchant || (category === 'other' ? 'Expense' : CATEGORY_NAMES[category]);
