import type { ReactElement } from 'react';
import { useOverdraftNote } from '@/components/buckets/useOverdraftNote';
import { FormScreen } from '@/components/forms/FormScreen';
import { typedCents } from '@/components/forms/typedCents';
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
  const cents = form.isSubmitted() ? 0 : typedCents(form.values.amountCents);
  const overCents = cents - savedCents;
  const overdraft = useOverdraftNote('goals', cents);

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
        hint={
          overCents > 0
            ? `That’s ${money(overCents)} more than this goal holds. ${overdraft ?? 'The rest comes out of your other Goals money.'}`
            : 'It comes out of your Goals bucket. Anything left over can go to another goal.'
        }
        {...form.field('amountCents')}
      />
      <DateField label="Date" today={today} {...form.field('date')} />
    </FormScreen>
  );
}
