import type { ReactElement } from 'react';
import { BadgeGrid } from '@/components/game/badges/BadgeGrid';
import { toNextMilestone } from '@/components/game/celebrationWords';
import { DayStrip, filledCount } from '@/components/game/checkIn/DayStrip';
import { MilestonePath } from '@/components/game/streak/MilestonePath';
import { PaydayHistory } from '@/components/game/streak/PaydayHistory';
import { StreakHero } from '@/components/game/streak/StreakHero';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/core/basics/text/countOf';
import { featuredBadges } from '@/core/features/game/badges';
import { checkInStrip } from '@/core/features/game/checkIns';
import { levelOf } from '@/core/features/game/levels';
import { streakHistory, streakOf } from '@/core/features/game/streak';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function Streak(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const streak = streakOf(ledger, today);
  const paydays = streakHistory(ledger, today);
  const hasOpenPayday = paydays.some(({ checklist }) => checklist.status === 'open');
  const days = checkInStrip(ledger, today);
  const level = levelOf(ledger, today);
  return (
    <Screen
      title="Streak"
      action={
        streak.current > 0 && (
          <IconButton
            icon="share-outline"
            label="Share my streak"
            onPress={() => router.navigate('/share')}
          />
        )
      }
    >
      <Column>
        <StreakHero streak={streak} />
        <Card>
          <Text variant="row">{toNextMilestone(streak.current)}</Text>
          <MilestonePath run={streak.current} />
        </Card>
        {hasOpenPayday && <Button label="Finish your moves" onPress={() => router.navigate('/moves')} />}
        {!hasOpenPayday && streak.current === 0 && (
          <Button label="Log a paycheck" onPress={() => router.navigate('/log-income')} />
        )}
      </Column>
      <Section title="Between paydays">
        <Card>
          <Text variant="row">{`Checked in: ${filledCount(days)} of ${countOf(days.length, 'day')}`}</Text>
          <DayStrip days={days} today={today} />
        </Card>
        <ListCard>
          <ListRow
            icon="trophy-outline"
            title="Challenge"
            caption="One each payday, if you like"
            onPress={() => router.navigate('/challenge')}
          />
          <ListRow
            icon="albums-outline"
            title="Payday recaps"
            caption="Look back at any of them"
            onPress={() => router.navigate('/recaps')}
          />
        </ListCard>
      </Section>
      <Section
        title={`Level ${level.number}: ${level.name}`}
        link={{ label: 'All achievements', onPress: () => router.navigate('/achievements') }}
      >
        <BadgeGrid badges={featuredBadges(ledger, today)} />
      </Section>
      {paydays.length > 0 && <PaydayHistory paydays={paydays} today={today} />}
      <Footnote>
        A payday counts when its moves are checked off within 7 days. Time between jobs never breaks your
        streak.
      </Footnote>
    </Screen>
  );
}
