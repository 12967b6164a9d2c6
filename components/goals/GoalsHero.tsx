import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shareOf } from '@/core/basics/money/sum';
import { looseGoalMoney } from '@/core/features/goals/forecast';
import { goalsOverview } from '@/core/features/goals/overview';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { UnassignedRow } from './UnassignedRow';

export function GoalsHero(): ReactElement {
  const money = useMoney();
  const ledger = useLedger();
  const { active, bucketCents, assignedCents, targetCents, unassignedCents } = goalsOverview(ledger);
  const { waitingCents, readyCents } = looseGoalMoney(ledger, useToday());
  const share = shareOf(assignedCents, targetCents);
  return (
    <Column>
      {targetCents > 0 ? (
        <HeroCard
          overline="Saved for goals"
          figure={money(assignedCents)}
          caption={`${Math.floor(share * 100)}% of the way to ${money(targetCents, formatMoneyShort)}`}
        >
          <ProgressBar onHero share={share} label="Progress on all goals" />
        </HeroCard>
      ) : (
        <HeroCard
          overline="In your Goals bucket"
          figure={money(bucketCents)}
          caption={bucketCents > 0 ? 'Ready for your next goal' : 'Each paycheck adds to this'}
        />
      )}
      {active.length > 0 && waitingCents > 0 && (
        <MenuRow
          icon="checkmark-done-outline"
          title={`${money(waitingCents)} is on its way`}
          caption="It goes in when you check off your Goals move"
          onPress={() => router.navigate('/moves')}
        />
      )}
      {active.length > 0 && readyCents > 0 && <UnassignedRow />}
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
