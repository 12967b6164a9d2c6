import { type ReactElement, useState } from 'react';
import { BucketBadge, BucketField } from '@/components/buckets/bucketLook';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type Bucket, BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { formatMoneySigned } from '@/core/basics/money/formatMoney';
import { projections } from '@/core/features/projections/projections';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { ChartKey, ProjectionChart } from './ProjectionChart';

/** The year-end total, one bucket's chart at a time, and every bucket's figures in words. */
export function BucketOutlook(): ReactElement {
  const today = useToday();
  const money = useMoney();
  const [bucket, setBucket] = useState<Bucket>('save');
  const { buckets, historyStart, yearEnd, todayShare, totalYearEndCents } = projections(useLedger(), today);
  const [now, later] = [money(buckets[bucket].currentCents), money(buckets[bucket].yearEndCents)];
  // Beside a start in last year, the end needs its year too.
  const end = shortDate(yearEnd, historyStart);

  return (
    <>
      <Column center gap="xs">
        <Text variant="overline" tone="muted" center>
          All buckets by {end}
        </Text>
        <Text variant={money(totalYearEndCents).length > 9 ? 'figure' : 'hero'} center>
          {money(totalYearEndCents)}
        </Text>
        <Text tone="muted" center>
          if you keep going like this
        </Text>
      </Column>
      <Column>
        <BucketField hideLabel label="Bucket to chart" value={bucket} onChange={setBucket} />
        <Card>
          <Row wrap spread>
            <Figure name="Today" value={now} />
            <Figure name={`By ${end}`} value={later} atEnd />
          </Row>
          <ProjectionChart
            bucket={bucket}
            projection={buckets[bucket]}
            todayShare={todayShare}
            label={`${BUCKET_NAMES[bucket]}: ${now} today, projected ${later} by ${end}`}
          />
          <Row spread>
            {[shortDate(historyStart, today), end].map((label) => (
              <Text key={label} variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            ))}
          </Row>
          <ChartKey bucket={bucket} />
        </Card>
      </Column>
      <Section title="At year end">
        <ListCard>
          {BUCKETS.map((each) => (
            <ListRow
              key={each}
              testID={`projection-${each}`}
              icon={<BucketBadge bucket={each} />}
              title={BUCKET_NAMES[each]}
              caption={`${money(buckets[each].currentCents)} now\n${money(buckets[each].dailyCents, formatMoneySigned)} a day`}
              value={money(buckets[each].yearEndCents)}
            />
          ))}
        </ListCard>
        {BUCKETS.some((each) => buckets[each].yearEndCents < 0) && (
          <Footnote>Below zero means that the bucket would run out at this pace.</Footnote>
        )}
      </Section>
    </>
  );
}

function Figure({ name, value, atEnd }: { name: string; value: string; atEnd?: boolean }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Column gap="xs" style={atEnd && !isCramped && { alignItems: 'flex-end' }}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="amount">{value}</Text>
    </Column>
  );
}
