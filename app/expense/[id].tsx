import type { ReactElement } from 'react';
import { ExpenseForm } from '@/components/activity/ExpenseForm';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';

export default function EditExpense({ id }: { id: string }): ReactElement {
  const expense = useOpenedRow('transactions', id);
  return expense ? <ExpenseForm expense={expense} /> : <Gone title="Edit expense" />;
}
