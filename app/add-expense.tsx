import type { ReactElement } from 'react';
import { ExpenseForm } from '@/components/activity/ExpenseForm';
import { isBucket } from '@/core/features/buckets/buckets';

export default function AddExpense({ bucket }: { bucket?: string }): ReactElement {
  return <ExpenseForm bucket={isBucket(bucket) ? bucket : undefined} />;
}
