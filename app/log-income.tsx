import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LogIncome } from '@/components/income/LogIncome';
import { INCOME_KINDS } from '@/core/features/income/records';

export default function LogIncomeScreen(): ReactElement {
  const { kind } = useLocalSearchParams();
  return <LogIncome kind={INCOME_KINDS.find((known) => known === kind) ?? 'paycheck'} />;
}
