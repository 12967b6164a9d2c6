import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Day } from '@/core/basics/time/day';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { formatSplit, PERSONALITY_NAMES, personalityOf } from '@/core/features/buckets/split';
import { PAY_FREQUENCY_NAMES } from '@/core/features/jobs/schedule';
import { jobStandings, type JobStanding } from '@/core/features/jobs/standings';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

function jobCaption({ job, nextPayday }: JobStanding, today: Day): string {
  if (job.status !== 'active') return job.status === 'paused' ? 'Paused' : 'Ended';
  return (
    PAY_FREQUENCY_NAMES[job.payFrequency] + (nextPayday ? ` · Next: ${friendlyDate(nextPayday, today)}` : '')
  );
}

/** With one job it speaks only of pay. Jobs are named once there are several. */
export function PaySettings(): ReactElement {
  const today = useToday();
  const split = useSplit();
  const jobs = jobStandings(useLedger());
  const only = jobs.length === 1 && jobs[0]!.job.status === 'active' ? jobs[0] : undefined;
  return (
    <Section title="Paychecks">
      <ListCard>
        <ListRow
          icon="pie-chart-outline"
          title="Money personality"
          caption={`${PERSONALITY_NAMES[personalityOf(split)]} · ${formatSplit(split)}`}
          onPress={() => router.navigate('/split')}
        />
        {only && (
          <ListRow
            icon="repeat-outline"
            title="Pay frequency"
            caption={PAY_FREQUENCY_NAMES[only.job.payFrequency]}
            onPress={() => router.navigate('/pay-schedule')}
          />
        )}
        {only && only.job.payFrequency !== 'varies' && (
          <ListRow
            icon="calendar-outline"
            title="Next payday"
            caption={only.nextPayday ? friendlyDate(only.nextPayday, today) : 'Not set yet'}
            onPress={() => router.navigate('/next-payday')}
          />
        )}
        {!only &&
          jobs.map((standing) => (
            <ListRow
              key={standing.job.id}
              icon="briefcase-outline"
              title={standing.name}
              caption={jobCaption(standing, today)}
              onPress={() => router.navigate('/job', { id: standing.job.id })}
            />
          ))}
        {!only && <ListRow icon="add" title="Add a job" onPress={() => router.navigate('/job')} />}
      </ListCard>
    </Section>
  );
}
