import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, readWith, useForm } from '@/components/forms/useForm';
import { ChipField, optionsOf, SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { goalName } from '@/core/features/goals/commands';
import { goalsOverview, shortfall } from '@/core/features/goals/overview';
import { type Goal, STARTING_SOURCES, type StartingSource } from '@/core/features/goals/records';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { GOAL_ICON_OPTIONS } from './goalLook';
import { typedCents } from '@/components/forms/typedCents';

const SOURCES = optionsOf(STARTING_SOURCES, { bucket: 'In my Goals bucket', outside: 'Somewhere else' });

const SOURCE_HINTS: Record<StartingSource, string> = {
  bucket: 'It comes out of your unassigned Goals money.',
  outside: 'It joins your Goals bucket along with this goal.',
};

export function GoalForm({ goal }: { goal: Goal | undefined }): ReactElement {
  const today = useToday();
  const overview = goalsOverview(useLedger());
  const form = useForm({
    name: goal?.name ?? '',
    targetCents: goal ? formatForInput(goal.targetCents) : '',
    targetDate: goal?.targetDate ?? null,
    startingCents: goal?.startingCents ? formatForInput(goal.startingCents) : '',
    startingSource: goal?.startingCents ? goal.startingSource : null,
    icon: goal?.icon ?? 'star',
  });
  const alreadySaved = typedCents(form.values.startingCents);
  // Money that the bucket could not be holding must be somewhere else.
  const startingSource =
    form.values.startingSource ?? (shortfall(overview, alreadySaved) > 0 ? 'outside' : 'bucket');

  const save = form.submit(async (values) => {
    // The name comes first on the screen, so its refusal does too.
    readWith(goalName, values);
    const targetCents = readAmount(values.targetCents, 'targetCents');
    const startingCents = readAmount(values.startingCents.trim() || '0', 'startingCents', {
      allowZero: true,
    });
    const starting = { startingCents, startingSource };
    if (goal) {
      const { name, targetDate, icon, ...amounts } = form.changed;
      await run('goal.edit', {
        id: goal.id,
        name,
        targetDate,
        icon,
        ...('targetCents' in amounts && { targetCents }),
        ...(('startingCents' in amounts || 'startingSource' in amounts) && starting),
      });
    } else {
      await run('goal.add', { ...values, ...starting, id: newId(), targetCents });
    }
    goBack();
  });

  return (
    <FormScreen title={goal ? 'Edit goal' : 'New goal'} form={form} submitLabel="Save goal" onSubmit={save}>
      <TextField label="Name" placeholder="New headphones" autoFocus={!goal} {...form.field('name')} />
      <MoneyField label="Target" onSubmitEditing={save} {...form.field('targetCents')} />
      <DateField
        label="Target date"
        range="future"
        today={today}
        {...form.field('targetDate')}
        onChange={(day) => form.set({ targetDate: day || null })}
        onClear={() => form.set({ targetDate: null })}
      />
      <MoneyField label="Already saved (optional)" {...form.field('startingCents')} />
      {alreadySaved > 0 && (
        <SegmentField
          label="Where is that money?"
          options={SOURCES}
          hint={SOURCE_HINTS[startingSource]}
          {...form.field('startingSource')}
          value={startingSource}
        />
      )}
      <ChipField label="Icon" options={GOAL_ICON_OPTIONS} {...form.field('icon')} />
    </FormScreen>
  );
}
