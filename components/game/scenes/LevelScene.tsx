import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Level } from '@/core/features/game/levels';
import { themedStyles, useColors } from '@/src/theme/theme';
import { Odometer } from '../art/Odometer';
import { GOLD } from '../gameColors';
import { Prize, PRIZE_AT } from './Prize';

export function LevelScene({ level, headline }: { level: Level; headline: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Prize overline={level.name} headline={headline} body="You got here by showing up.">
      <View style={styles.disc}>
        <Odometer
          text={String(level.number)}
          from={String(level.number - 1)}
          size={56}
          color={colors.onHero}
          at={PRIZE_AT - 150}
          lasts={450}
        />
      </View>
    </Prize>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 60,
    borderWidth: 6,
    borderColor: GOLD.face,
    backgroundColor: colors.hero,
  },
}));
