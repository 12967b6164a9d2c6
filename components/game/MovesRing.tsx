import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { checkedCount, type Checklist } from '@/core/features/game/moves';
import { shareOf } from '@/core/basics/money/sum';
import { useIsStill } from '@/src/game/settings';
import { themedStyles, useColors } from '@/src/theme/theme';
import { checkedWords } from './moveWords';
import { Pop } from './Pop';
import { useArt } from './useArt';

const SIZE = 42;
const THICKNESS = 4;

export function MovesRing({ checklist }: { checklist: Checklist }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const art = useArt();
  const isStill = useIsStill();
  const checked = checkedCount(checklist);
  const isDone = checked === checklist.moves.length;
  return (
    <View accessible role="img" aria-label={`${checkedWords(checklist)} moves done`} style={styles.ring}>
      <View style={styles.track} />
      {art && (
        <art.Ring
          size={SIZE}
          width={THICKNESS}
          fill={100 * shareOf(checked, checklist.moves.length)}
          rotation={0}
          lineCap="round"
          duration={isStill ? 0 : 350}
          tintColor={isDone ? colors.good : colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Pop on={checked}>
        {isDone ? (
          <Icon name="checkmark" tone="good" />
        ) : (
          <Text variant="tab">{`${checked}/${checklist.moves.length}`}</Text>
        )}
      </Pop>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  track: {
    ...StyleSheet.absoluteFill,
    borderRadius: SIZE / 2,
    borderWidth: THICKNESS,
    borderColor: `${colors.accent}26`,
  },
}));
