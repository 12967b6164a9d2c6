import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { BillQuestion } from '@/core/features/bank/billQuestions';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Asks whether a charge at another price, or under another name, paid a bill. */
export function BillChargeNotice({ bill, dueOn, row }: Omit<BillQuestion, 'isNamed'>): ReactElement {
  const today = useToday();
  const money = useMoney();
  const hasChanged = row.amountCents !== bill.amountCents;

  const say = async (answer: 'new_price' | 'paid' | 'no'): Promise<void> => {
    if (!(await act('bank.answerBill', { id: row.id, billId: bill.id, dueOn, answer }))) return;
    if (answer === 'new_price') showToast(`${bill.name} is paid, and is now ${money(row.amountCents)}.`);
    if (answer === 'paid') showToast(`${bill.name} marked paid.`);
  };

  return (
    <Notice
      testID="bill-charge"
      icon="receipt-outline"
      title={hasChanged ? `Did the price of ${bill.name} change?` : `Did this pay ${bill.name}?`}
      body={`${row.merchant} charged ${money(row.amountCents)} on ${shortDate(row.date, today)}. Your bill is ${money(bill.amountCents)}, due ${shortDate(dueOn, today)}.`}
    >
      {hasChanged && <Button small label="Yes, new price" onPress={() => void say('new_price')} />}
      <Button
        small
        kind={hasChanged ? 'secondary' : 'primary'}
        label={hasChanged ? 'Just this once' : 'Yes, it’s paid'}
        onPress={() => void say('paid')}
      />
      <Button small kind="secondary" label="Not this bill" onPress={() => void say('no')} />
    </Notice>
  );
}
