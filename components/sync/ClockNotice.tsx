import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/core/basics/text/countOf';
import { shortDate } from '@/core/basics/time/dayLabels';
import { dayHere } from '@/src/platform/localTime';
import { settleDates, useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { mayKeepDate } from '@/src/sync/misdated';
import { heldEntries } from './ownEntries';

/** Says that the device's date is wrong, and offers to re-date the entries that wait because it is or was. */
export function ClockNotice(): ReactElement | null {
  const today = useToday();
  const trueDay = useBudget((state) => state.trueDay);
  const held = heldEntries(useBudget((state) => state.unsent));
  const [first] = held;
  if (!trueDay && !first) return null;

  const dated = first && shortDate(first.command.day, trueDay ?? today);
  const likelyDay = first && dayHere(new Date(first.likelyAt!));
  const body = [
    trueDay &&
      `It says ${shortDate(today, trueDay)}, so your figures are off. Fix it in the device’s settings.`,
    first &&
      `${countOf(held.length, 'change')} ${held.length > 1 ? `from ${dated} on were` : `dated ${dated} was`} probably made ${held.length > 1 ? 'from' : 'on'} ${shortDate(likelyDay!, first.command.day)}.`,
  ];
  return (
    <Notice
      urgent
      testID="wrong-clock"
      icon="time-outline"
      title={trueDay ? 'This device’s date is wrong' : 'This device’s date was wrong'}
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
