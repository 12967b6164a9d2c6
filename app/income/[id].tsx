import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { EditIncome } from '@/components/income/EditIncome';

export default function IncomeDetails(): ReactElement {
  const income = useOpenedRow('incomes');
  return income ? <EditIncome income={income} /> : <Gone title="Edit income" />;
}
