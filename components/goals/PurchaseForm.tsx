import { type ReactElement, useState } from 'react';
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
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Id } from '@/core/basics/ids';
import { shortDate } from '@/core/basics/time/dayLabels';
import { expenseForGoal } from '@/core/features/spending/loggedAlready';
import { expenseTitle } from '@/core/features/spending/records';

export function PurchaseForm({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const ledger = useLedger();
  const { savedCents } = goalProgress(ledger, goal);
  const form = useForm({ amountCents: formatForInput(goal.targetCents), date: today });
  const typed = typedCents(form.values.amountCents);
  const logged = expenseForGoal(ledger, goal, typed || goal.targetCents, today);
  const [said, setSaid] = useState<Record<Id, boolean>>({});
  // One that turns up while an amount is being typed is only offered.
  const bought = logged && (said[logged.id] ?? !form.changed.amountCents) ? logged : undefined;
  const cents = form.isSubmitted() || bought ? 0 : typed;
  const overCents = cents - savedCents;
  const overdraft = useOverdraftNote('goals', cents);

  const save = form.submit(async ({ amountCents, date }) => {
    const purchase = bought
      ? { amountCents: bought.amountCents, date: bought.date, expenseId: bought.id }
      : { amountCents: readAmount(amountCents), date, notExpenseId: logged?.id };
    await run('goal.buy', { id: goal.id, ...purchase });
    goBack();
  });

  return (
    <FormScreen title="Bought it" form={form} submitLabel="Log purchase" onSubmit={save}>
      <HeroCard
        overline="In this goal"
        figure={money(savedCents)}
        caption={goal.completedAt ? goal.name : `${goal.name} will finish at this amount`}
      />
      {logged && (
        <ListCard>
          <SwitchRow
            icon="copy-outline"
            label={`It’s my “${expenseTitle(logged)}” expense`}
            hint={`${money(logged.amountCents)} on ${shortDate(logged.date, today)}. It counts once, from Goals.`}
            value={!!bought}
            onChange={(isIt) => setSaid({ [logged.id]: isIt })}
          />
        </ListCard>
      )}
      {!bought && (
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
      )}
      {!bought && <DateField label="Date" today={today} {...form.field('date')} />}
    </FormScreen>
  );
}
