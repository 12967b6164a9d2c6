import type { ReactElement } from 'react';
import { ExpenseForm } from '@/components/activity/ExpenseForm';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { RothForm } from '@/components/roth/RothForm';

export default function EditExpense({ id }: { id: string }): ReactElement {
  const expense = useOpenedRow('transactions', id);
  const contribution = useOpenedRow('rothContributions', id);
  if (contribution) return <RothForm entry={contribution} />;
  return expense ? <ExpenseForm expense={expense} /> : <Gone title="Edit expense" />;
}
