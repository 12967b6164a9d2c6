import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type Bucket, BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { parsePercent } from '@/core/features/buckets/split';
import { useColors } from '@/src/theme/theme';
import { useIsCramped, useTextScale } from '@/src/theme/useIsCramped';
import type { SplitDraft } from './SplitPicker';

export function PercentFields({
  value,
  onChange,
}: {
  value: SplitDraft;
  onChange: (draft: SplitDraft) => void;
}): ReactElement {
  const colors = useColors();
  const isCramped = useIsCramped();
  // The field's padding, and room for “100 %”.
  const width = 38 + 48 * useTextScale();
  const type = (bucket: Bucket, text: string): void =>
    onChange({ personality: 'custom', typed: { ...value.typed, [bucket]: text } });
  return (
    <Card>
      {BUCKETS.map((bucket) => (
        <Row key={bucket}>
          {!isCramped && <BucketBadge bucket={bucket} />}
          <Column grow style={styles.middle}>
            <Text variant="label">{BUCKET_NAMES[bucket]}</Text>
            {/* Keyboards and screen readers use the field beside it, which sets the same value. */}
            <View aria-hidden>
              <Slider
                minimumValue={0}
                maximumValue={100}
                step={1}
                tapToSeek
                value={Math.min(100, parsePercent(value.typed[bucket]) || 0)}
                onValueChange={(percent) => type(bucket, String(Math.round(percent)))}
                minimumTrackTintColor={colors.buckets[bucket].ink}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.buckets[bucket].ink}
                style={styles.slider}
              />
            </View>
          </Column>
          <View style={{ width }}>
            <TextField
              label={`${BUCKET_NAMES[bucket]} percent`}
              hideLabel
              value={value.typed[bucket]}
              onChange={(text) => type(bucket, text)}
              inputMode="numeric"
              selectTextOnFocus
              suffix={<Text tone="muted">%</Text>}
            />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  middle: { gap: 0 },
  slider: { height: 44, marginBottom: -8 },
});
