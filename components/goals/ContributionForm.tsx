import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Layout';
import { Footnote, Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { goalsOverview, shortfall } from '@/core/goals/overview';
import { quickAmounts } from '@/core/goals/quickAmounts';
import { goalProgress } from '@/core/goals/progress';
import type { Goal, GoalContribution } from '@/core/goals/records';
import { formatForInput, formatMoneyShort } from '@/core/money/formatMoney';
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

  const remove = form.submit(async () => {
    const { id } = entry!;
    await run('goalContribution.delete', { id });
    goBack();
    showToast('Entry deleted', () => act('goalContribution.restore', { id }));
  });

  const action = takingBack ? 'Take back' : 'Add money';
  return (
    <FormScreen
      title={entry ? 'Edit entry' : action}
      form={form}
      submitLabel={entry ? 'Save' : action}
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
        <MoneyField large label="Amount" testID="amount" autoFocus={!entry} {...form.field('amountCents')} />
        {!entry && (
          <Row wrap gap="sm">
            {quickAmounts(ledger, goal, today, takingBack).map(({ name, cents }) => (
              <Chip
                key={name}
                label={`${name} · ${money(cents, formatMoneyShort)}`}
                onPress={() => form.set({ amountCents: formatForInput(cents) })}
              />
            ))}
          </Row>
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
      {entry && (
        <Button small kind="danger" icon="trash-outline" label="Delete entry" onPress={() => void remove()} />
      )}
    </FormScreen>
  );
}
