import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { JobChips } from '@/components/income/JobChips';
import { SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Footnote } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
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
    </FormScreen>
  );
}
