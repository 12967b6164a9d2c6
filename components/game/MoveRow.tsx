import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { Move } from '@/core/features/game/moves';
import { useMoney } from '@/src/store/profile';
import { fonts, radius, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { checkMoves } from './checkMoves';
import { MOVE_WORDS } from './moveWords';
import { Pop } from './Pop';

interface MoveRowProps {
  move: Move;
  /** Home sets them two abreast, and its tiles carry the test ids, which must be unique. */
  onHome?: boolean;
  onPress?: () => void;
}

export function MoveRow({ move, onHome, onPress }: MoveRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const money = useMoney();
  const isCramped = useIsCramped();
  const { bucket, moved, amountCents, leftCents } = move;
  const { ink } = colors.buckets[bucket];
  const isDifference = !moved && leftCents < amountCents;
  const amount = money(moved ? amountCents : leftCents, formatMoneyShort) + (isDifference ? ' more' : '');
  const [before, after] = MOVE_WORDS[bucket];
  const isTile = onHome && !isCramped;
  const figure = (
    <Text color={ink} style={styles.amount}>
      {amount}
    </Text>
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={moved}
      label={`${before} ${amount} ${after}`}
      onPress={() => {
        onPress?.();
        void checkMoves([move], !moved);
      }}
      testID={onHome ? `move-${bucket}` : undefined}
      style={[styles.row, isTile && styles.tile]}
    >
      {!isCramped && !isTile && <BucketBadge bucket={bucket} size={32} />}
      {isTile ? (
        <View style={layout.grow}>
          {figure}
          <Text variant="caption" tone="muted">
            {after}
          </Text>
        </View>
      ) : (
        <Text tone={moved ? 'muted' : 'text'} style={layout.grow}>
          {before} {figure} {after}
        </Text>
      )}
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
    flexGrow: 1,
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  tile: { flexBasis: '45%', gap: space.xs, paddingRight: 10, paddingVertical: space.xs },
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
