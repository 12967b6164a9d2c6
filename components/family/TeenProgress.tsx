import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { SplitBar } from '@/components/buckets/SplitBar';
import { GoalBar } from '@/components/goals/GoalBar';
import { Card, HeroCard } from '@/components/ui/Card';
import { ListCard, ListRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import type { TeenSummary } from '@/core/features/family/api';
import { countOf } from '@/core/basics/text/countOf';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { Milestones } from './Milestones';
import { splitSentence, weekSentence } from './words';

interface TeenProgressProps {
  summary: TeenSummary;
  /** Both are left out when the teen is the one looking. */
  path?: string;
  onEditSplit?: () => void;
}

export function TeenProgress({ summary, path, onEditSplit }: TeenProgressProps): ReactElement {
  const { split, allocatedCents, streak, goals } = summary;
  const unfinishedFirst = [...goals].sort((a, b) => Number(a.percent >= 100) - Number(b.percent >= 100));
  const money = useMoney();
  const today = useToday();
  return (
    <>
      <HeroCard
        overline="Streak"
        figure={countOf(streak.current, 'payday')}
        caption={`It grows when they check off a paycheck’s moves within 7 days.${streak.best > streak.current ? ` Their best is ${streak.best}.` : ''}`}
      />
      <Card>
        <Text>{weekSentence(summary, money)}</Text>
        <Milestones summary={summary} path={path} />
      </Card>
      <Section title="Split" link={onEditSplit && { label: 'Change', onPress: onEditSplit }}>
        <Card>
          <SplitBar split={split} />
        </Card>
        <Footnote>{splitSentence(summary, today)}</Footnote>
      </Section>
      <Section title="Put in so far">
        <ListCard>
          {BUCKETS.map((bucket) => (
            <ListRow
              key={bucket}
              icon={<BucketBadge bucket={bucket} />}
              title={BUCKET_NAMES[bucket]}
              value={money(allocatedCents[bucket])}
            />
          ))}
        </ListCard>
        <Footnote>
          Paychecks count at once. Gifts and side gigs are added once a month, as one sum. Refunds, repayments
          and leftovers aren’t counted.
        </Footnote>
      </Section>
      <Section title="Goals">
        {goals.length === 0 ? (
          <Text tone="muted">No goals yet. They’ll show here once one is added.</Text>
        ) : (
          <LongList
            page={5}
            items={unfinishedFirst}
            row={(goal, index) => <GoalBar key={index} goal={goal} isRoundedDown />}
          />
        )}
      </Section>
    </>
  );
}
