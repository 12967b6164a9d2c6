import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ListRow } from '@/components/ui/List';
import { paymentLabel } from '@/core/features/bills/labels';
import { ownsTransaction } from '@/core/features/bills/payments';
import type { BillPayment } from '@/core/features/bills/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function PaymentRow({ payment }: { payment: BillPayment }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { billId, dueOn, transactionId } = payment;
  const expense = transactionId ? ledger.get('transactions', transactionId) : undefined;
  const dueDate = shortDate(dueOn, today);

  async function reopen(): Promise<void> {
    const effect = ownsTransaction(ledger, payment)
      ? ', and its expense will leave Activity'
      : '. The expense that paid it stays in Activity';
    const body = `The ${dueDate} bill will be due again${expense ? effect : ''}.`;
    if (await confirm({ title: 'Mark it unpaid?', body, yes: 'Mark unpaid' })) {
      await act('bill.reopen', { billId, dueOn });
    }
  }

  return (
    <ListRow
      icon={expense ? 'checkmark-circle-outline' : 'play-skip-forward-outline'}
      title={paymentLabel(payment, today)}
      caption={expense ? `${money(expense.amountCents)}, due ${dueDate}` : `Was due ${dueDate}`}
      trailing={
        <IconButton
          icon="arrow-undo-outline"
          tone="muted"
          label={`Mark the ${dueDate} bill unpaid`}
          onPress={() => void reopen()}
        />
      }
    />
  );
}
