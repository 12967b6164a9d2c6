import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { milestonePath, nextMilestone } from '@/core/features/game/streak';
import { radius } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { toNextMilestone } from '../celebrationWords';
import { ON_BRIGHT } from '../gameColors';
import { useFlame } from '../useFlame';

export function MilestonePath({ run }: { run: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { outer, middle } = useFlame();
  const next = nextMilestone(run);
  return (
    <View accessible role="img" aria-label={`Milestones: ${toNextMilestone(run)}`} style={styles.path}>
      <Icon name="flame" color={run > 0 ? outer : colors.muted} />
      {milestonePath(run).map(({ milestone, share }) => (
        <Fragment key={milestone}>
          <View style={[styles.road, milestone === next && styles.longRoad]}>
            <View style={[styles.travelled, { width: `${share * 100}%`, backgroundColor: outer }]} />
          </View>
          <View
            style={[
              styles.stop,
              milestone === next && { borderColor: outer },
              share === 1 && { borderColor: middle, backgroundColor: middle },
            ]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.3}
              color={share === 1 ? ON_BRIGHT : milestone === next ? colors.text : colors.muted}
            >
              {milestone}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  path: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  road: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  longRoad: { flex: 3 },
  travelled: { height: 6, borderRadius: 3 },
  stop: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
}));
