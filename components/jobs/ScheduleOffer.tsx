import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/core/basics/text/countOf';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import type { TodoOf } from '@/core/whole/todos/todos';
import { useToday } from '@/src/store/today';

export function ScheduleOffer({
  title,
  jobId,
  lastPaidOn,
  missDays,
  movedOn,
}: TodoOf<'scheduleOffer'>): ReactElement {
  const today = useToday();
  const miss = `${countOf(Math.abs(missDays), 'day')} ${missDays < 0 ? 'early' : 'late'}`;
  return (
    <Notice
      icon="calendar-outline"
      title={title}
      body={`Pay came ${miss} twice in a row. Expect the next on ${weekdayDate(movedOn, today)}?`}
    >
      <Button
        small
        label="Yes, it moved"
        onPress={() =>
          void act('period.correctPayday', { jobId, lastPaidOn, date: movedOn, fromNowOn: true })
        }
      />
      <Button
        small
        kind="secondary"
        label="No, keep it"
        onPress={() => void act('job.edit', { id: jobId, keptDespiteDays: missDays })}
      />
    </Notice>
  );
}
