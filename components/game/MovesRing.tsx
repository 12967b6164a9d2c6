import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { checkedCount, type Checklist } from '@/core/game/moves';
import { themedStyles } from '@/src/theme/theme';
import { checkedWords } from './moveWords';

export function MovesRing({ checklist }: { checklist: Checklist }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${checkedWords(checklist)} moves done`} style={styles.ring}>
      {checklist.finishedOn ? (
        <Icon name="checkmark" tone="good" />
      ) : (
        <Text variant="tab">{`${checkedCount(checklist)}/${checklist.moves.length}`}</Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  ring: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center' },
}));
