import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { PurchaseForm } from '@/components/goals/PurchaseForm';
import { useLedger } from '@/src/store/budget';

export default function GoalPurchase(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useLedger().get('goals', id);
  return goal ? <PurchaseForm goal={goal} /> : <Gone title="Bought it" />;
}
