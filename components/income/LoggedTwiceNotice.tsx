import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { shortDate } from '@/core/basics/time/dayLabels';
import { incomeTitle } from '@/core/features/income/records';
import type { TodoOf } from '@/core/whole/todos/todos';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function LoggedTwiceNotice({ title, first, again }: TodoOf<'loggedTwice'>): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { id } = again;
  const days = [...new Set([first.date, again.date])].map((day) => shortDate(day, today)).join(' and ');
  const countOnce = async (): Promise<void> => {
    if (await act('income.delete', { id, doubleOf: first.id })) {
      showToast('It counts once now.', () => act('income.restore', { id }));
    }
  };
  return (
    <Notice
      icon="copy-outline"
      title={title}
      body={`You logged ${money(first.amountCents)} as “${incomeTitle(first)}” twice, on ${days}. Both count for now.`}
    >
      <Button small label="Count it once" onPress={() => void countOnce()} />
      <Button
        small
        kind="secondary"
        label="I got it twice"
        onPress={() => void act('income.edit', { id, isRepeat: true })}
      />
    </Notice>
  );
}
