import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { PurchaseForm } from '@/components/goals/PurchaseForm';

export default function GoalPurchase({ id }: { id: string }): ReactElement {
  const goal = useOpenedRow('goals', id);
  return goal ? <PurchaseForm goal={goal} /> : <Gone title="Bought it" />;
}
