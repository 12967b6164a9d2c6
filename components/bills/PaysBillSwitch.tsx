import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { dueLabel } from '@/core/features/bills/labels';
import type { BillDue } from '@/core/features/bills/unpaid';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

interface PaysBillSwitchProps {
  due: BillDue;
  value: boolean;
  onChange: (pays: boolean) => void;
}

export function PaysBillSwitch({ due, ...choice }: PaysBillSwitchProps): ReactElement {
  const money = useMoney();
  return (
    <ListCard>
      <SwitchRow
        icon="receipt-outline"
        label={`Mark ${due.bill.name} paid`}
        hint={`${money(due.amountCents)} bill · ${dueLabel(due.dueOn, useToday())}`}
        {...choice}
      />
    </ListCard>
  );
}
