import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseForm } from '@/components/activity/ExpenseForm';
import { isBucket } from '@/core/features/buckets/buckets';

export default function AddExpense(): ReactElement {
  const { bucket } = useLocalSearchParams();
  return <ExpenseForm bucket={isBucket(bucket) ? bucket : undefined} />;
}
