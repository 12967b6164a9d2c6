import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { HeroCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function PurchaseForm({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { savedCents } = goalProgress(useLedger(), goal);
  const form = useForm({ amountCents: formatForInput(goal.targetCents), date: today });

  const save = form.submit(async ({ amountCents, date }) => {
    await run('goal.buy', { id: goal.id, amountCents: readAmount(amountCents), date });
    goBack();
  });

  return (
    <FormScreen title="Bought it" form={form} submitLabel="Log purchase" onSubmit={save}>
      <HeroCard overline="In this goal" figure={money(savedCents)} caption={goal.name} />
      <MoneyField
        large
        label="How much did you pay?"
        onSubmitEditing={save}
        testID="amount"
        hint="It comes out of your Goals bucket. Anything left over becomes unassigned."
        {...form.field('amountCents')}
      />
      <DateField label="Date" today={today} {...form.field('date')} />
    </FormScreen>
  );
}
