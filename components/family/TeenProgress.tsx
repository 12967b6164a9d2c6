import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { SplitBar } from '@/components/buckets/SplitBar';
import { GoalBar } from '@/components/goals/GoalBar';
import { Card, HeroCard } from '@/components/ui/Card';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import type { TeenSummary } from '@/core/features/family/api';
import { countOf } from '@/core/basics/text/countOf';
import { useMoney } from '@/src/store/profile';

export function TeenProgress({
  summary,
  onEditSplit,
}: {
  summary: TeenSummary;
  onEditSplit: () => void;
}): ReactElement {
  const { split, allocatedCents, streak, goals } = summary;
  const money = useMoney();
  return (
    <>
      <HeroCard
        overline="Streak"
        figure={countOf(streak.current, 'payday')}
        caption={`It grows when they check off a paycheck’s moves within 7 days.${streak.best > 0 ? ` Their best is ${streak.best}.` : ''}`}
      />
      <Section title="Split" link={{ label: 'Change', onPress: onEditSplit }}>
        <Card>
          <SplitBar split={split} />
        </Card>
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
          Each bucket’s share of their income. Leftovers they put away later aren’t counted.
        </Footnote>
      </Section>
      <Section title="Goals">
        {goals.length === 0 ? (
          <Text tone="muted">No goals yet. They’ll show here once one is added.</Text>
        ) : (
          <ListCard>
            {goals.map((goal, index) => (
              <GoalBar key={index} goal={goal} />
            ))}
          </ListCard>
        )}
      </Section>
    </>
  );
}
