import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SENT_LOG_DAYS } from '@/core/basics/sync/limits';
import { compareText } from '@/core/basics/text/compareText';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { dismissLoss, useBudget } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const SHOWN = 100;

/** The list is the only record of those entries. */
async function clear(): Promise<void> {
  const body = 'Whatever you haven’t entered again stays missing.';
  if (await confirm({ title: 'Clear this list?', body, yes: 'Clear it', danger: true })) await dismissLoss();
}

/** What a restored backup lacked and this device could not send again, so that the user can enter it again. */
export function LostEntries(): ReactElement | null {
  const loss = useBudget((state) => state.loss);
  const today = useToday();
  const money = useMoney();
  if (!loss) return null;

  const entries = [...loss.entries].sort((a, b) => compareText(b.date ?? '', a.date ?? ''));
  const body = [
    `Our server had to go back to a backup. This device sent its last ${SENT_LOG_DAYS} days again.`,
    entries.length > 0 &&
      'Open the app on your other devices, then enter again whatever is still listed here.',
    entries.length > SHOWN && `The newest ${SHOWN} of ${entries.length} are shown.`,
    loss.isBeyondLog && 'Older edits may be gone, so check your figures.',
  ];
  return (
    <>
      <Notice
        urgent
        icon="alert-circle-outline"
        title="Some changes were lost"
        body={body.filter(Boolean).join(' ')}
      >
        {entries.length === 0 && <Button small label="Got it" onPress={() => void dismissLoss()} />}
      </Notice>
      {entries.length > 0 && (
        <ListCard>
          {entries.slice(0, SHOWN).map(({ table, id, title, date, amountCents }) => (
            <ListRow
              key={table + id}
              icon="help-outline"
              title={title}
              caption={date && friendlyDate(date, today)}
              value={amountCents === undefined ? undefined : money(amountCents)}
            />
          ))}
        </ListCard>
      )}
      {entries.length > 0 && <Button kind="secondary" label="Clear this list" onPress={() => void clear()} />}
    </>
  );
}
