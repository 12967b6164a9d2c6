import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Submit } from '@/components/forms/FormScreen';
import { readWith, useForm } from '@/components/forms/useForm';
import { SchedulePicker } from '@/components/split/SchedulePicker';
import { draftOf, splitFrom, SplitPicker } from '@/components/split/SplitPicker';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { splitProblem } from '@/core/features/buckets/splitSchema';
import { USUAL_SCHEDULE } from '@/core/features/jobs/schedule';
import { profileCommands } from '@/core/features/profile/commands';
import type { Role } from '@/core/features/profile/records';
import { run } from '@/src/store/budget';
import { signOut } from '@/src/store/session';
import { space } from '@/src/theme/scales';
import type { Day } from '@/core/basics/time/day';
import { RolePicker } from './RolePicker';
import { readStart, StartingPoint } from './StartingPoint';

const STEPS = [
  { title: 'Who’s this for?', body: 'You can change any of this later.', button: 'Continue' },
  {
    title: 'Pick your money personality',
    body: 'It sets how each paycheck splits into four buckets.',
    button: 'Save split',
  },
  {
    title: 'How often are you paid?',
    body: 'So we know how long your money needs to last. An allowance counts.',
    button: 'Continue',
  },
  {
    title: 'What do you have today?',
    body: 'Add it to see what’s safe to spend right away, or skip this and start with your next paycheck.',
    button: 'Start budgeting',
  },
];

export default function Onboarding(): ReactElement {
  const [step, setStep] = useState(0);
  const form = useForm({
    role: 'solo' as Role,
    displayName: '',
    draft: draftOf(PRESET_SPLITS.balanced),
    ...USUAL_SCHEDULE,
    spendCents: '',
    saveCents: '',
    nextPayday: null as Day | null,
  });
  const { draft, role, displayName, payFrequency, semimonthlyDays } = form.values;
  const answers = { role, displayName, payFrequency, semimonthlyDays };
  const split = splitFrom(draft);
  const { title, body, button } = STEPS[step]!;

  const isLast = step === STEPS.length - 1;
  // The other steps are about a budget, which most parents do not keep.
  const isOnlyStep = step === 0 && role === 'parent';

  const skip = form.submit(() =>
    // A custom split that was left unfinished on a later step must not stop a parent.
    run('profile.setUp', { ...answers, split: splitProblem(split) ? PRESET_SPLITS.balanced : split }),
  );
  const finish = form.submit((values) => run('profile.setUp', { ...answers, split, ...readStart(values) }));
  const advance = form.submit(async () => {
    readWith(profileCommands['profile.edit'].schema, answers);
    setStep(step + 1);
  });
  const next = isOnlyStep ? skip : isLast ? finish : advance;

  return (
    <Screen
      key={step}
      title={isOnlyStep ? 'One step' : `Step ${step + 1} of ${STEPS.length}`}
      onBack={() => (step === 0 ? void signOut() : setStep(step - 1))}
      footer={
        <>
          <Submit
            form={form}
            submitLabel={button}
            onSubmit={next}
            blockedBy={step === 1 ? splitProblem(split) : null}
          />
          {isLast && <Button kind="quiet" label="Skip for now" onPress={skip} />}
          {isOnlyStep && <Button kind="quiet" label="Set up my own budget too" onPress={advance} />}
        </>
      }
    >
      <Column gap="sm">
        <View style={styles.progress}>
          <ProgressBar share={isOnlyStep ? 1 : (step + 1) / STEPS.length} label="Set-up progress" />
        </View>
        <Heading variant="title">{title}</Heading>
        <Text tone="muted">{body}</Text>
      </Column>
      {step === 0 && <RolePicker {...form.field('role')} />}
      {step === 0 && (
        <TextField
          label="First name (optional)"
          icon="person-outline"
          autoComplete="given-name"
          onSubmitEditing={next}
          {...form.field('displayName')}
        />
      )}
      {step === 1 && <SplitPicker {...form.field('draft')} />}
      {step === 2 && <SchedulePicker value={answers} onChange={form.set} />}
      {isLast && <StartingPoint form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: space.md } });
