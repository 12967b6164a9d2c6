import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { standingLabel } from '@/core/features/bills/labels';
import type { BillStanding } from '@/core/features/bills/standings';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { openBill, settleBill } from './billActions';

export function BillRow({ standing }: { standing: BillStanding }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { bill, nextDueOn, settledBy } = standing;
  const dueOn = settledBy ? undefined : nextDueOn;
  return (
    <ListRow
      icon={
        settledBy?.paidOn ? 'checkmark-circle-outline' : bill.recurring ? 'repeat-outline' : 'receipt-outline'
      }
      title={bill.name}
      caption={standingLabel(standing, today)}
      captionTone={dueOn && dueOn < today ? 'danger' : settledBy?.paidOn ? 'good' : 'muted'}
      value={money(bill.amountCents)}
      onPress={() => openBill(bill)}
      trailing={
        dueOn && (
          <IconButton
            icon="ellipse-outline"
            tone="muted"
            label={`Mark paid: ${bill.name}`}
            onPress={() => void settleBill('pay', bill, dueOn)}
          />
        )
      }
    />
  );
}
