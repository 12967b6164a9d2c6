import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { Double } from '@/core/features/bank/doubles';
import { incomeTitle } from '@/core/features/income/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Asks whether an entry that the user made is money that the bank has already brought in. */
export function DoubleNotice({ typed, row }: Double): ReactElement {
  const today = useToday();
  const money = useMoney();
  const title = 'merchant' in typed ? typed.merchant : incomeTitle(typed);

  const join = async (): Promise<void> => {
    if (await act('bank.answerDouble', { id: typed.id, sameAs: row.id })) showToast('It now counts once.');
  };

  return (
    <Notice
      testID="counted-twice"
      icon="copy-outline"
      title="Is this counted twice?"
      body={`You logged ${money(typed.amountCents)} as “${title}”. On ${shortDate(row.date, today)}, your bank also shows ${money(row.amountCents)} for ${row.merchant}.`}
    >
      <Button small label="Count it once" onPress={() => void join()} />
      <Button
        small
        kind="secondary"
        label="Keep both"
        onPress={() => void act('bank.answerDouble', { sameAs: null, id: typed.id })}
      />
    </Notice>
  );
}
