import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { ChipField, optionsOf, SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/List';
import { goBack } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { refuse } from '@/core/basics/commands/command';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { JOB_STATUSES } from '@/core/features/jobs/records';
import { PAY_FREQUENCIES, PAY_FREQUENCY_NAMES, USUAL_SCHEDULE } from '@/core/features/jobs/schedule';
import type { JobStanding } from '@/core/features/jobs/standings';
import { SEMIMONTHLY_OPTIONS } from '@/components/split/SchedulePicker';
import { newId } from '@/src/platform/newId';
import { run } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const FREQUENCIES = optionsOf(PAY_FREQUENCIES, PAY_FREQUENCY_NAMES);
const STATUSES = optionsOf(JOB_STATUSES, { active: 'Working', paused: 'Paused', ended: 'Ended' });

export function JobForm({ standing }: { standing?: JobStanding }): ReactElement {
  const today = useToday();
  const job = standing?.job;
  const [id] = useState(() => job?.id ?? newId());
  const { payFrequency, semimonthlyDays } = job ?? USUAL_SCHEDULE;
  const form = useForm({
    name: standing?.name ?? '',
    payFrequency,
    semimonthlyDays,
    nextPayday: standing?.nextPayday && standing.nextPayday >= today ? standing.nextPayday : null,
    usualCents: job?.usualCents ? formatForInput(job.usualCents) : '',
    isAllowance: job?.isAllowance ?? false,
    status: job?.status ?? 'active',
  });
  const hasPayday = form.values.payFrequency !== 'varies' && form.values.status === 'active';

  const save = form.submit(async ({ status, ...values }) => {
    const usualCents = values.usualCents.trim() ? readAmount(values.usualCents, 'usualCents') : null;
    const nextPayday = hasPayday ? values.nextPayday : null;
    // A job that is new or starts again has no recent paycheck to count from.
    if (hasPayday && !nextPayday && job?.status !== 'active') refuse('nextPayday', 'Pick the next payday.');
    const fields = { ...values, usualCents, nextPayday };
    if (!job) await run('job.add', { id, ...fields });
    else if (form.dirty) await run('job.edit', { id, ...onlyChanged(form, { ...fields, status }) });
    goBack();
  });

  return (
    <FormScreen title={job ? 'Edit job' : 'Add a job'} form={form} submitLabel="Save job" onSubmit={save}>
      <TextField
        label="Name"
        placeholder="Coffee shop"
        autoCapitalize="words"
        autoFocus={!job}
        {...form.field('name')}
      />
      {job && <SegmentField label="Status" options={STATUSES} {...form.field('status')} />}
      <ChipField label="How often does it pay?" options={FREQUENCIES} {...form.field('payFrequency')} />
      {form.values.payFrequency === 'semimonthly' && (
        <SegmentField label="Which dates?" options={SEMIMONTHLY_OPTIONS} {...form.field('semimonthlyDays')} />
      )}
      {hasPayday && (
        <DateField label="Next payday" range="future" today={today} {...form.field('nextPayday')} />
      )}
      {!standing?.lastPaidOn && (
        <MoneyField
          label="Usual take-home pay (optional)"
          hint="Only used to plan ahead, until you log its pay."
          {...form.field('usualCents')}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="home-outline"
          label="It’s an allowance"
          hint="It builds your streak, but isn’t earned income for a Roth IRA"
          {...form.field('isAllowance')}
        />
      </ListCard>
    </FormScreen>
  );
}
