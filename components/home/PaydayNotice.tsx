import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';

/** Asks for a paycheck: the first one, today's, or one that is late. */
export function PaydayNotice({ state, title, job }: TodoOf<'payday'>): ReactElement {
  const log = (): void => router.navigate('/log-income', { job: job?.id });
  if (state === 'first') {
    return (
      <Notice
        icon="sparkles-outline"
        title={title}
        body="Type the amount and watch it split into your four buckets. It takes a few seconds."
      >
        <Button small label="Start now" onPress={log} />
      </Notice>
    );
  }
  return (
    <Notice
      icon={state === 'today' ? 'sunny-outline' : 'time-outline'}
      title={job ? `${title}: ${job.name}` : title}
      body="Has it landed? It counts in Safe to Spend once you log it."
    >
      <Button small label="I got paid" onPress={log} />
      <Button
        small
        kind="secondary"
        label="Change payday"
        onPress={() => router.navigate('/next-payday', { job: job?.id })}
      />
    </Notice>
  );
}
