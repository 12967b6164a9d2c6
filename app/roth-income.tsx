import type { ReactElement } from 'react';
import { GrossIncomeForm } from '@/components/roth/GrossIncomeForm';
import { yearOf } from '@/core/basics/time/day';
import { useToday } from '@/src/store/today';

export default function RothIncome({ taxYear }: { taxYear?: string }): ReactElement {
  const today = useToday();
  return <GrossIncomeForm taxYear={Number(taxYear) || yearOf(today)} />;
}
