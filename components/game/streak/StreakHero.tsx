import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { flameStage, type Streak } from '@/core/features/game/streak';
import { countOf } from '@/core/basics/text/countOf';
import { useIsStill } from '@/src/game/settings';
import { space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { Flame } from '../art/Flame';
import { IsPlaying } from '../art/Motion';

function captionOf({ current, best }: Streak): string {
  if (best === 0) return 'Finish a paycheck’s moves within 7 days to light it.';
  if (current === 0) return 'One slipped by. It happens! Your next payday lights it again.';
  return current === best ? 'Your best run yet.' : `${best - current} more to match your best.`;
}

export function StreakHero({ streak }: { streak: Streak }): ReactElement {
  const { current, best } = streak;
  const colors = useColors();
  const isStill = useIsStill();
  const zero = best === 0 ? 'Not lit yet' : 'Fresh start';
  return (
    <HeroCard
      overline="Current streak"
      figure={current === 0 ? zero : countOf(current, 'payday')}
      aside={
        <View style={styles.flame}>
          <IsPlaying value={!isStill}>
            <Flame stage={flameStage(current)} size={104} />
          </IsPlaying>
        </View>
      }
      caption={captionOf(streak)}
    >
      {best > 0 && (
        <Row spread wrap style={[styles.best, { borderColor: colors.heroTrack }]}>
          <Text tone="onHeroMuted">Best streak</Text>
          <Text variant="amount" tone="onHero">
            {countOf(best, 'payday')}
          </Text>
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  flame: { marginHorizontal: -space.sm },
  best: { paddingTop: space.md, borderTopWidth: 1 },
});
