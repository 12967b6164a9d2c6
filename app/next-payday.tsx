import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { JobChips } from '@/components/income/JobChips';
import { Button } from '@/components/ui/Button';
import { SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Footnote } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { jobDueOn } from '@/core/features/jobs/likelyJob';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const SCOPES = [
  { value: false, label: 'This once' },
  { value: true, label: 'From now on' },
];

export default function NextPayday({ job }: { job?: string }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const form = useForm({ jobId: job, date: undefined as string | undefined, fromNowOn: false });
  const { jobId, fromNowOn } = form.values;
  const standing = (jobId ? undefined : jobDueOn(ledger, today)) ?? jobStandingOf(ledger, jobId);
  const { nextPayday = null, lastPaidOn = null } = standing ?? {};
  const date = form.values.date ?? (nextPayday && nextPayday >= today ? nextPayday : '');
  const varies = standing?.job.payFrequency === 'varies';

  const save = form.submit(async () => {
    if (!varies) await run('period.correctPayday', { jobId: standing?.job.id, lastPaidOn, date, fromNowOn });
    goBack();
  });

  const end = form.submit(async () => {
    const { id } = standing!.job;
    await run('job.edit', { id, status: 'ended' });
    goBack();
    showToast('No more paydays are expected from it.', () => act('job.edit', { id, status: 'active' }));
  });

  return (
    <FormScreen title="Next payday" form={form} submitLabel="Save" onSubmit={save}>
      <JobChips
        value={standing?.job.id}
        onChange={(picked) => form.set({ jobId: picked, date: undefined })}
      />
      {varies ? (
        <Footnote>
          This pay varies, so it has no payday. Pick how often it comes in Settings to give it one.
        </Footnote>
      ) : (
        <DateField
          label="When do you expect your next paycheck?"
          range="future"
          today={today}
          {...form.field('date')}
          value={date || null}
        />
      )}
      {!varies && lastPaidOn && (
        <SegmentField
          label="Has payday moved for good?"
          hint={
            fromNowOn ? 'Later paydays count from this one.' : 'The ones after it follow your usual schedule.'
          }
          options={SCOPES}
          {...form.field('fromNowOn')}
        />
      )}
      {standing?.job.status === 'active' && lastPaidOn && (
        <Button kind="quiet" label="I left this job" onPress={() => void end()} />
      )}
    </FormScreen>
  );
}
