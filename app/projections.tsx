import type { ReactElement } from 'react';
import { GoalList } from '@/components/goals/GoalList';
import { BucketOutlook } from '@/components/projections/BucketOutlook';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Footnote, NoAdviceNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { goalsOverview } from '@/core/features/goals/overview';
import { RECENT_DAYS } from '@/core/features/goals/pace';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function Projections(): ReactElement {
  const ledger = useLedger();
  const { hasEntries } = safeToSpend(ledger, useToday());
  const { active } = goalsOverview(ledger);
  return (
    <Screen title="Projections">
      {hasEntries ? (
        <BucketOutlook />
      ) : (
        <EmptyState
          icon="analytics-outline"
          title="Nothing to chart yet"
          body="Log a paycheck to see where each bucket could be by year end."
        >
          <Button small label="Log a paycheck" onPress={() => router.navigate('/log-income')} />
        </EmptyState>
      )}
      <Section title="Goal pace">
        {active.length > 0 ? (
          <GoalList goals={active} />
        ) : (
          <MenuRow
            icon="flag-outline"
            title="Start a goal"
            caption="Its pace will show here"
            onPress={() => router.navigate('/goal-form')}
          />
        )}
      </Section>
      <Column gap="sm">
        <Footnote icon="calculator-outline">
          {`An average of the last ${RECENT_DAYS} days, any before you began included. It counts no interest or investment returns.`}
        </Footnote>
        <NoAdviceNotice />
      </Column>
    </Screen>
  );
}
