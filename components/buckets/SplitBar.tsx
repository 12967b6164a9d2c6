import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS, type PerBucket } from '@/core/features/buckets/buckets';
import type { Split } from '@/core/features/buckets/split';
import { useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';

const LONGEST_ABREAST = '$999.99'.length;

/** A picture of a split, with each share in words under it. */
export function SplitBar({ split, amounts }: { split: Split; amounts?: PerBucket<string> }): ReactElement {
  const colors = useColors();
  const isTwoByTwo =
    useIsCramped() || Object.values(amounts ?? {}).some(({ length }) => length > LONGEST_ABREAST);
  return (
    <Column gap={amounts ? 'md' : 'sm'}>
      <View style={styles.bar}>
        {BUCKETS.filter((bucket) => split[bucket] > 0).map((bucket) => (
          <View
            key={bucket}
            style={[styles.part, { flex: split[bucket], backgroundColor: colors.buckets[bucket].ink }]}
          />
        ))}
      </View>
      <Row wrap spread gap="sm">
        {BUCKETS.map((bucket) => (
          <Column key={bucket} gap="xs" style={isTwoByTwo && styles.half}>
            <Text variant="tab" maxFontSizeMultiplier={1.8} color={colors.buckets[bucket].ink}>
              {BUCKET_NAMES[bucket]} {split[bucket]}%
            </Text>
            {amounts && (
              <Text variant="amount" maxFontSizeMultiplier={1.6} testID={`preview-${bucket}`}>
                {amounts[bucket]}
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 3 },
  half: { minWidth: '48%' },
  part: { borderRadius: 4 },
});
