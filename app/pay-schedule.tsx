import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { SchedulePicker } from '@/components/split/SchedulePicker';
import { ListCard, ListRow } from '@/components/ui/List';
import { goBack } from '@/components/ui/Screen';
import { USUAL_SCHEDULE } from '@/core/features/jobs/schedule';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { router } from '@/src/navigation/router';
import { run, useLedger } from '@/src/store/budget';

export default function PaySchedule(): ReactElement {
  const job = jobStandingOf(useLedger(), null)?.job;
  const { payFrequency, semimonthlyDays } = job ?? USUAL_SCHEDULE;
  const form = useForm({ payFrequency, semimonthlyDays });

  const save = form.submit(async (schedule) => {
    if (form.dirty) await run('schedule.set', schedule);
    goBack();
  });

  return (
    <FormScreen title="Pay frequency" form={form} submitLabel="Save" onSubmit={save}>
      <SchedulePicker value={form.values} onChange={form.set} />
      <ListCard>
        <ListRow
          icon="add"
          title="Add another job"
          caption="It gets paydays of its own"
          onPress={() => router.replace('/job')}
        />
        <ListRow
          icon="pause-outline"
          title="Rename, pause or end this one"
          caption="Or mark it as an allowance"
          onPress={() => router.replace('/job', { id: job?.id })}
        />
      </ListCard>
    </FormScreen>
  );
}
