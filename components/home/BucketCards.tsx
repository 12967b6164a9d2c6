import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { balances } from '@/core/features/buckets/balances';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { COLUMN_WIDTH, radius, space, type } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';

/** The average width of a bold amount's characters, as a share of the font size. */
const CHARACTER_WIDTH = 0.6;
const SMALLEST_SIZE = 12;
const [GAP, PADDING] = [6, 4];

/** One row of four, or two rows when large text or long amounts would not fit. */
export function BucketCards(): ReactElement {
  const styles = useStyles();
  const held = balances(useLedger());
  const split = useSplit();
  const money = useMoney();
  const isCramped = useIsCramped();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.gutter;
  const longest = Math.max(...BUCKETS.map((bucket) => money(held[bucket]).length));
  const largestIn = (columns: number): number =>
    ((width + GAP) / columns - GAP - 2 * PADDING) / (longest * CHARACTER_WIDTH);
  const columns = isCramped || largestIn(4) < SMALLEST_SIZE ? 2 : 4;
  const fontSize = Math.min(type.amount.fontSize, largestIn(columns));

  return (
    <Row wrap style={styles.row}>
      {BUCKETS.map((bucket) => (
        <Touchable
          key={bucket}
          label={`${BUCKET_NAMES[bucket]} bucket, ${money(held[bucket])}, ${split[bucket]}% of each paycheck`}
          onPress={() => router.navigate('/bucket/:name', { name: bucket })}
          style={[styles.tile, { flexBasis: `${80 / columns}%` }]}
        >
          <BucketBadge bucket={bucket} size={28} />
          <Text variant="caption" tone="muted">
            {BUCKET_NAMES[bucket]}
          </Text>
          <Text
            testID={`bucket-${bucket}`}
            variant="amount"
            tone={held[bucket] < 0 ? 'danger' : 'text'}
            maxFontSizeMultiplier={Math.max(1, largestIn(columns) / fontSize)}
            style={{ fontSize }}
          >
            {money(held[bucket])}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch', gap: GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: PADDING - 1,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
