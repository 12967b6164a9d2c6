import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import type { BankRow } from '@/core/features/bank/records';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** The pay that the user came to log has already arrived from the bank, so there is nothing to type. */
export function FoundPaycheck({
  deposit,
  onSplit,
}: {
  deposit: BankRow;
  onSplit: () => unknown;
}): ReactElement {
  const today = useToday();
  const money = useMoney();
  return (
    <Notice
      icon="cash-outline"
      title={`Your bank found ${money(deposit.amountCents)}`}
      body={`${friendlyDate(deposit.date, today)}, from ${deposit.merchant}. If that’s this paycheck, there’s nothing to type.`}
    >
      <Button small label="Split it" onPress={() => void onSplit()} />
    </Notice>
  );
}
