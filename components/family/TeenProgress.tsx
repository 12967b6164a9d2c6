import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { SplitBar } from '@/components/buckets/SplitBar';
import { GoalBadge } from '@/components/goals/goalLook';
import { Card, HeroCard } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS } from '@/core/buckets/buckets';
import type { TeenSummary } from '@/core/family/api';
import { formatMoneyShort } from '@/core/money/formatMoney';
import { countOf } from '@/core/text/countOf';
import { useMoney } from '@/src/store/profile';
import { useColors } from '@/src/theme/theme';

export function TeenProgress({
  summary,
  onEditSplit,
}: {
  summary: TeenSummary;
  onEditSplit: () => void;
}): ReactElement {
  const { split, allocatedCents, streak, goals } = summary;
  const money = useMoney();
  const colors = useColors();
  return (
    <>
      <HeroCard
        overline="Streak"
        figure={countOf(streak.current, 'payday')}
        caption={`Finished on time in a row. Their best is ${streak.best}.`}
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
      </Section>
      <Section title="Goals">
        {goals.length === 0 && <Text tone="muted">No goals yet. They’ll show here once one is added.</Text>}
        {goals.map(({ name, icon, savedCents, targetCents, percent }, index) => (
          <Card key={index}>
            <Row>
              <GoalBadge icon={icon} />
              <Column grow gap="sm">
                <Row>
                  <Text variant="row" style={layout.grow}>
                    {name}
                  </Text>
                  <Text variant="amount">{percent}%</Text>
                </Row>
                <ProgressBar
                  share={percent / 100}
                  label={`${name} progress`}
                  color={colors.buckets.goals.ink}
                />
                <Text variant="caption" tone="muted">
                  {money(savedCents, formatMoneyShort)} of {money(targetCents, formatMoneyShort)}
                </Text>
              </Column>
            </Row>
          </Card>
        ))}
      </Section>
    </>
  );
}
