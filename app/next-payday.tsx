import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function NextPayday(): ReactElement {
  const today = useToday();
  const { nextPayday, period } = safeToSpend(useLedger(), today);
  const form = useForm({ date: nextPayday && nextPayday >= today ? nextPayday : '' });

  const save = form.submit(async ({ date }) => {
    await run('period.correctPayday', { lastPaidOn: period.start, date });
    goBack();
  });

  return (
    <FormScreen title="Next payday" form={form} submitLabel="Save" onSubmit={save}>
      <DateField
        label="When do you expect your next paycheck?"
        hint="This changes one payday. The ones after it follow your usual schedule."
        range="future"
        today={today}
        {...form.field('date')}
        value={form.values.date || null}
      />
    </FormScreen>
  );
}
