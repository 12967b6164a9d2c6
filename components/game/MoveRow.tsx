import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { act } from '@/components/forms/act';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Allocation } from '@/core/features/income/records';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { feel } from '@/src/game/settings';
import { useMoney } from '@/src/store/profile';
import { fonts, radius, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { MOVE_WORDS } from './moveWords';
import { Pop } from './Pop';

interface MoveRowProps {
  move: Allocation;
  onPress?: () => void;
  testID?: string;
}

export function MoveRow({ move, onPress, testID }: MoveRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  const { incomeId, bucket, moved } = move;
  const { ink } = colors.buckets[bucket];
  const amount = useMoney()(move.amountCents, formatMoneyShort);
  const [before, after] = MOVE_WORDS[bucket];

  function check(): void {
    onPress?.();
    feel(moved ? 'tick' : 'thump');
    void act('move.check', { incomeId, bucket, moved: !moved });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={moved}
      label={`${before} ${amount} ${after}`}
      onPress={check}
      testID={testID}
      style={styles.row}
    >
      {!isCramped && <BucketBadge bucket={bucket} size={32} />}
      <Text tone={moved ? 'muted' : 'text'} style={layout.grow}>
        {before}{' '}
        <Text color={ink} style={styles.amount}>
          {amount}
        </Text>{' '}
        {after}
      </Text>
      <Pop on={moved}>
        <View style={[styles.box, moved && { borderColor: ink, backgroundColor: ink }]}>
          {moved && <Icon name="checkmark" size={18} color={colors.card} />}
        </View>
      </Pop>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  amount: { fontFamily: fonts.bold },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
}));
