import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { goalsOverview } from '@/core/features/goals/overview';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

export function GoalsHero(): ReactElement {
  const money = useMoney();
  const { bucketCents, assignedCents, unassignedCents, assignedShare } = goalsOverview(useLedger());
  return (
    <Column>
      <HeroCard
        overline="Unassigned"
        figure={money(Math.max(0, unassignedCents))}
        caption={unassignedCents > 0 ? 'Ready to put toward a goal' : 'Paychecks add to this'}
      >
        <ProgressBar onHero share={assignedShare} label="Share of the Goals bucket in goals" />
        <Text variant="caption" tone="onHeroMuted">
          {money(assignedCents)} in goals · {money(bucketCents)} in your Goals bucket
        </Text>
      </HeroCard>
      {unassignedCents < 0 && (
        <Notice
          icon="swap-horizontal-outline"
          title={`Your Goals bucket is ${money(-unassignedCents)} short`}
          body="The next money into Goals fills the gap. You can also move some in, or take some back from a goal."
        >
          <Button
            small
            kind="secondary"
            label="Open Goals bucket"
            onPress={() => router.navigate('/bucket/:name', { name: 'goals' })}
          />
        </Notice>
      )}
    </Column>
  );
}
