import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { GoalBadge } from '@/components/goals/goalLook';
import { SegmentField } from '@/components/ui/Chips';
import { ListCard, ListRow } from '@/components/ui/List';
import { goBack } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { pour } from '@/core/basics/money/pour';
import { comingGoalShares, ownSharingRule } from '@/core/features/goals/forecast';
import { sharesProblem } from '@/core/features/goals/fundingCommands';
import { percentOf, shareOut, wantsOf } from '@/core/features/goals/shareOut';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const MODES = [
  { value: false, label: 'By need' },
  { value: true, label: 'My own shares' },
];
const EXAMPLE_CENTS = 10_000;

export default function GoalShares(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const rule = ownSharingRule(ledger);
  const wants = wantsOf(ledger);
  // Goals have come and gone since the shares were set, so they are scaled to 100 again.
  const weights = wants.map(({ goal }) => ({
    weight: rule.shares ? percentOf(goal.id, rule.shares) : 1,
    roomCents: 100,
  }));
  const typedAtFirst = Object.fromEntries(
    pour(100, weights).map((percent, index) => [wants[index]!.goal.id, String(percent)]),
  );
  const form = useForm({ isOn: rule.isOn, isOwn: rule.shares !== null, typed: typedAtFirst });
  const { isOn, isOwn, typed } = form.values;

  const own = wants.map(({ goal }) => ({
    goalId: goal.id,
    percent: Number(typed[goal.id]?.replace(/[\s%]/g, '') || 0),
  }));
  const shares = isOn && isOwn && own.length > 0 ? own : null;
  const isReadable = own.every(({ percent }) => Number.isInteger(percent) && percent >= 0);
  const problem = shares && (isReadable ? sharesProblem(shares) : 'Use whole numbers from 0 to 100.');
  const [next] = comingGoalShares(ledger, today);
  const { cents = EXAMPLE_CENTS, date = today } = next ?? {};
  const given = problem ? [] : shareOut(cents, wants, date, { ...rule, shares });

  const save = form.submit(() =>
    run('goals.setFunding', { isOn, shares: isOn ? shares : rule.shares }).then(goBack),
  );

  return (
    <FormScreen title="How goals fill" form={form} submitLabel="Save" blockedBy={problem} onSubmit={save}>
      <ListCard>
        <SwitchRow
          icon="flag-outline"
          label="Fill my goals for me"
          hint={isOn ? 'Each time you check off your Goals move' : 'You add money to each goal by hand'}
          {...form.field('isOn')}
        />
      </ListCard>
      {isOn && (
        <SegmentField
          label="Shares"
          options={MODES}
          hint={
            isOwn
              ? 'A finished goal’s share goes to the others.'
              : 'Goals with a date get what they need first. The others share the rest evenly.'
          }
          {...form.field('isOwn')}
        />
      )}
      {shares &&
        wants.map(({ goal }) => (
          <TextField
            key={goal.id}
            label={goal.name}
            inputMode="numeric"
            suffix={<Text tone="muted">%</Text>}
            value={typed[goal.id] ?? ''}
            onChange={(text) => form.set({ typed: { ...typed, [goal.id]: text } })}
          />
        ))}
      {isOn && given.length > 0 && (
        <Section title={next ? `Your next ${money(cents)} or so` : `From ${money(cents)}`}>
          <ListCard>
            {wants.map(({ goal }, index) => (
              <ListRow
                key={goal.id}
                icon={<GoalBadge icon={goal.icon} />}
                title={goal.name}
                value={money(given[index]!)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </FormScreen>
  );
}
