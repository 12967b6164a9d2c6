import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GrossIncomeForm } from '@/components/roth/GrossIncomeForm';
import { yearOf } from '@/core/basics/time/day';
import { useToday } from '@/src/store/today';

export default function RothIncome(): ReactElement {
  const { taxYear } = useLocalSearchParams<{ taxYear?: string }>();
  const today = useToday();
  return <GrossIncomeForm taxYear={Number(taxYear) || yearOf(today)} />;
}
