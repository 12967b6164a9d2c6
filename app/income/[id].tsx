import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { EditIncome } from '@/components/income/EditIncome';

export default function IncomeDetails({ id }: { id: string }): ReactElement {
  const income = useOpenedRow('incomes', id);
  return income ? <EditIncome income={income} /> : <Gone title="Edit income" />;
}
