import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { dueLabel } from '@/core/features/bills/labels';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { settleBill } from './billActions';

/** The oldest bill that is overdue or nearly due. The others wait their turn, to keep Home short. */
export function BillNotices({ due, others }: TodoOf<'bill'>): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { bill, dueOn } = due;
  return (
    <Notice
      testID="bill-notice"
      icon="receipt-outline"
      title={`${bill.name}, ${money(due.amountCents)}`}
      body={`${dueLabel(dueOn, today)}.`}
      urgent={dueOn < today}
    >
      <Button
        small
        text="Mark paid"
        label={`Mark paid: ${bill.name}`}
        onPress={() => void settleBill('pay', bill, dueOn)}
      />
      <Button
        small
        kind="secondary"
        label={others.length > 0 ? `See ${others.length} more` : 'See bills'}
        onPress={() => router.navigate('/bills')}
      />
    </Notice>
  );
}
