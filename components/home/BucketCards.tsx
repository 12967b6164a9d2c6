import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { balances } from '@/core/features/buckets/balances';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { fitFigure } from '@/src/theme/fitFigure';
import { radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useContentWidth, useIsCramped } from '@/src/theme/useIsCramped';

const SMALLEST_SIZE = 12;
const [GAP, PADDING] = [6, 4];

/** One row of four, or two rows when large text or long amounts would not fit. */
export function BucketCards(): ReactElement {
  const styles = useStyles();
  const held = balances(useLedger());
  const split = useSplit();
  const money = useMoney();
  const isCramped = useIsCramped();
  const width = useContentWidth();
  const longest = Math.max(...BUCKETS.map((bucket) => money(held[bucket]).length));
  const fitIn = (columns: number) =>
    fitFigure('amount', longest, (width + GAP) / columns - GAP - 2 * PADDING);
  const columns = isCramped || fitIn(4).style.fontSize < SMALLEST_SIZE ? 2 : 4;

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
          <Text testID={`bucket-${bucket}`} {...fitIn(columns)} tone={held[bucket] < 0 ? 'danger' : 'text'}>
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
