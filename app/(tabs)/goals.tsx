import type { ReactElement } from 'react';
import { GoalList } from '@/components/goals/GoalList';
import { GoalsHero } from '@/components/goals/GoalsHero';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ownSharingRule } from '@/core/features/goals/forecast';
import { goalsOverview } from '@/core/features/goals/overview';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

const addGoal = (): void => router.navigate('/goal-form');

export default function Goals(): ReactElement {
  const ledger = useLedger();
  const { active, trophies, archived } = goalsOverview(ledger);
  const { isOn, shares } = ownSharingRule(ledger);
  return (
    <Screen tab title="Goals" action={<Button small icon="add" label="New goal" onPress={addGoal} />}>
      <GoalsHero />
      {active.length > 0 ? (
        <Section title="Saving for">
          <GoalList goals={active} />
        </Section>
      ) : (
        <EmptyState
          icon="flag-outline"
          title="What are you saving for?"
          body="Name it, set a target and watch it fill up."
        >
          <Button small label="Start a goal" onPress={addGoal} />
        </EmptyState>
      )}
      <Column>
        {active.length > 0 && (
          <MenuRow
            icon="git-branch-outline"
            title="How goals fill"
            caption={
              isOn ? `With each Goals move, ${shares ? 'by your shares' : 'by what they need'}` : 'By hand'
            }
            onPress={() => router.navigate('/goal-shares')}
          />
        )}
        <MenuRow
          icon="trophy-outline"
          title="Trophy Case"
          caption={trophies.length > 0 ? countOf(trophies.length, 'finished goal') : 'Finished goals go here'}
          onPress={() => router.navigate('/trophy-case')}
        />
        <MenuRow
          icon="analytics-outline"
          title="Projections"
          caption="Where you could be by year end"
          onPress={() => router.navigate('/projections')}
        />
      </Column>
      {archived.length > 0 && (
        <Section title="Archived">
          <GoalList goals={archived} />
        </Section>
      )}
    </Screen>
  );
}
