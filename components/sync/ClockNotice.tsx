import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { dayHere } from '@/src/platform/localTime';
import { settleDates, useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { mayKeepDate } from '@/src/sync/misdated';
import type { OutboxEntry } from '@/src/sync/outbox';
import { heldEntries } from './ownEntries';

function heldWords(held: OutboxEntry[], today: Day): string {
  const { command, likelyAt, otherAt } = held[0]!;
  const dated = shortDate(command.day, today);
  const likely = shortDate(dayHere(new Date(likelyAt!)), command.day);
  const mistake = `dated ${dated}, but ${otherAt ? 'may have been' : 'was probably'} made on ${likely}.`;
  return held.length > 1
    ? `${held.length} changes are waiting. The first is ${mistake}`
    : `1 change is ${mistake}`;
}

/** Says that the device's date is wrong, and offers to re-date the entries that wait because it is or was. */
export function ClockNotice(): ReactElement | null {
  const today = useToday();
  const trueDay = useBudget((state) => state.trueDay);
  const held = heldEntries(useBudget((state) => state.unsent));
  const [first] = held;
  if (!trueDay && !first) return null;

  const body = [
    trueDay &&
      `It says ${shortDate(today, trueDay)}, so your figures are off. Fix it in the device’s settings.`,
    first && heldWords(held, trueDay ?? today),
  ];
  return (
    <Notice
      urgent
      testID="wrong-clock"
      icon="time-outline"
      title={`This device’s date ${trueDay ? 'is wrong' : first?.otherAt ? 'went back' : 'was wrong'}`}
      body={body.filter(Boolean).join(' ')}
    >
      {first && (
        <>
          <Button small label="Re-date and send" onPress={() => void orToast(settleDates('redate'))} />
          {held.every(mayKeepDate) && (
            <Button
              small
              kind="secondary"
              label="Keep the dates"
              onPress={() => void orToast(settleDates('keep'))}
            />
          )}
        </>
      )}
    </Notice>
  );
}
