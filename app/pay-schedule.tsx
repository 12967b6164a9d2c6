import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { SchedulePicker } from '@/components/split/SchedulePicker';
import { goBack } from '@/components/ui/Screen';
import { scheduleOf } from '@/core/features/period/safeToSpend';
import { run, useLedger } from '@/src/store/budget';

export default function PaySchedule(): ReactElement {
  const { payFrequency, semimonthlyDays } = scheduleOf(useLedger());
  const form = useForm({ payFrequency, semimonthlyDays });

  const save = form.submit(async (schedule) => {
    if (form.dirty) await run('schedule.set', schedule);
    goBack();
  });

  return (
    <FormScreen title="Pay frequency" form={form} submitLabel="Save" onSubmit={save}>
      <SchedulePicker value={form.values} onChange={form.set} />
    </FormScreen>
  );
}
