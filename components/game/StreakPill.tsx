import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { streakOf } from '@/core/features/game/streak';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { radius, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { Pop } from './Pop';
import { useFlame } from './useFlame';

export function StreakPill(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { current } = streakOf(useLedger(), useToday());
  const flame = useFlame();
  const isLit = current > 0;
  return (
    <Touchable
      label={`Streak: ${countOf(current, 'payday')}`}
      onPress={() => router.navigate('/streak')}
      style={[styles.pill, isLit && { borderColor: 'transparent', backgroundColor: `${flame.outer}1F` }]}
    >
      <Pop on={current}>
        <Icon name={isLit ? 'flame' : 'flame-outline'} color={isLit ? flame.outer : colors.muted} />
      </Pop>
      <Text variant="amount" tone={isLit ? 'text' : 'muted'} testID="streak-count">
        {current}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 12,
    paddingRight: 15,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
