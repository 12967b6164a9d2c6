import { type ReactElement, useState } from 'react';
import { ExpenseForm } from '@/components/activity/ExpenseForm';
import { isBucket } from '@/core/features/buckets/buckets';
import type { Transaction } from '@/core/features/spending/records';

export default function AddExpense({ bucket }: { bucket?: string }): ReactElement {
  const [previous, setPrevious] = useState<Pick<Transaction, 'id' | 'date'>>();
  return (
    <ExpenseForm
      key={previous?.id}
      bucket={isBucket(bucket) ? bucket : undefined}
      previous={previous}
      onAnother={setPrevious}
    />
  );
}
