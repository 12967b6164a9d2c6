import type { ReactElement } from 'react';
import { GoalList } from '@/components/goals/GoalList';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { goalsOverview } from '@/core/features/goals/overview';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

export default function TrophyCase(): ReactElement {
  const { trophies } = goalsOverview(useLedger());
  return (
    <Screen title="Trophy Case">
      {trophies.length > 0 ? (
        <>
          <HeroCard
            overline="Finished"
            figure={countOf(trophies.length, 'goal')}
            caption="You saved for it, and you got there."
            aside={<Icon name="trophy-outline" size={48} tone="onHero" />}
          />
          <GoalList goals={trophies} />
        </>
      ) : (
        <EmptyState
          icon="trophy-outline"
          title="No trophies yet"
          body="Reach a goal’s target and it lands here."
        >
          <Button small label="See your goals" onPress={() => router.popTo('/goals')} />
        </EmptyState>
      )}
    </Screen>
  );
}
