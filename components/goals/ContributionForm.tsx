import type { ReactElement } from 'react';
import { AmountChips } from '@/components/forms/AmountChips';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { HeroCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { Footnote, Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { goalsOverview, shortfall } from '@/core/features/goals/overview';
import { quickAmounts } from '@/core/features/goals/quickAmounts';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal, GoalContribution } from '@/core/features/goals/records';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { typedCents } from '@/components/forms/typedCents';

interface ContributionFormProps {
  goal: Goal;
  /** The entry being edited, if any. */
  entry: GoalContribution | undefined;
  takingBack: boolean;
}

export function ContributionForm({ goal, entry, takingBack }: ContributionFormProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const overview = goalsOverview(ledger);
  const form = useForm({
    amountCents: entry ? formatForInput(Math.abs(entry.amountCents)) : '',
    date: entry?.date ?? today,
  });
  const short = takingBack || form.busy ? 0 : shortfall(overview, typedCents(form.values.amountCents), entry);

  const save = form.submit(async ({ date, ...typed }) => {
    const amountCents = readAmount(typed.amountCents);
    if (entry) {
      const changes = { date: form.changed.date, ...('amountCents' in form.changed && { amountCents }) };
      await run('goalContribution.edit', { id: entry.id, ...changes });
    } else {
      await run(takingBack ? 'goal.takeBack' : 'goal.contribute', {
        id: newId(),
        goalId: goal.id,
        amountCents,
        date,
      });
    }
    goBack();
  });

  const action = takingBack ? 'Take back' : 'Add money';
  return (
    <FormScreen
      title={entry ? 'Edit entry' : action}
      form={form}
      submitLabel={entry ? 'Save entry' : action}
      onSubmit={save}
    >
      {takingBack ? (
        <HeroCard
          overline="In this goal"
          figure={money(goalProgress(ledger, goal).savedCents)}
          caption={goal.name}
        />
      ) : (
        <HeroCard
          overline="Unassigned"
          figure={money(Math.max(0, overview.unassignedCents))}
          caption={`Adding to ${goal.name}`}
        />
      )}
      <Column>
        <MoneyField
          large
          label="How much?"
          testID="amount"
          autoFocus={!entry}
          onSubmitEditing={save}
          {...form.field('amountCents')}
        />
        {!entry && (
          <AmountChips
            amounts={quickAmounts(ledger, goal, today, takingBack)}
            {...form.field('amountCents')}
          />
        )}
        {short > 0 && (
          <Notice
            icon="information-circle-outline"
            title={`That’s ${money(short)} more than is unassigned`}
            body="You can still add it. The next money into Goals fills the gap."
          />
        )}
      </Column>
      <DateField label="Date" today={today} {...form.field('date')} />
      <Footnote>This only labels money in your Goals bucket. The app moves no real money.</Footnote>
      {entry && <DeleteButton kind="goalContribution" id={entry.id} form={form} />}
    </FormScreen>
  );
}
