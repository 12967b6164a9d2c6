import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUCKET_PURPOSES, BucketBadge } from '@/components/buckets/bucketLook';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { balances } from '@/core/features/buckets/balances';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { tabular } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';

export function BucketCards(): ReactElement {
  const held = balances(useLedger());
  const split = useSplit();
  const money = useMoney();
  const colors = useColors();
  const isCramped = useIsCramped();
  return (
    <Section title="Your buckets" link={{ label: 'Edit split', onPress: () => router.navigate('/split') }}>
      <Row wrap style={styles.grid}>
        {BUCKETS.map((bucket) => (
          <Touchable
            key={bucket}
            label={`${BUCKET_NAMES[bucket]} bucket, ${money(held[bucket])}, ${split[bucket]}% of each paycheck`}
            onPress={() => router.navigate('/bucket/:name', { name: bucket })}
            style={[styles.cell, isCramped && styles.wide]}
          >
            <Card style={styles.card}>
              <Row gap="sm">
                <BucketBadge bucket={bucket} size={32} />
                <Text variant="row" style={layout.grow}>
                  {BUCKET_NAMES[bucket]}
                </Text>
                <Text variant="tab" maxFontSizeMultiplier={2} color={colors.buckets[bucket].ink}>
                  {split[bucket]}%
                </Text>
              </Row>
              <Column style={styles.words}>
                <Text
                  testID={`bucket-${bucket}`}
                  variant="section"
                  tone={held[bucket] < 0 ? 'danger' : 'text'}
                  style={tabular}
                >
                  {money(held[bucket])}
                </Text>
                <Text variant="caption" tone="muted">
                  {BUCKET_PURPOSES[bucket]}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexBasis: 150 },
  wide: { flexBasis: '100%' },
  card: { flexGrow: 1, padding: 14 },
  words: { gap: 2 },
});
