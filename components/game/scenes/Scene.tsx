import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import type { FullCelebration } from '@/core/game/celebrations';
import { feel, useIsStill } from '@/src/game/settings';
import { space } from '@/src/theme/scales';
import { IsPlaying } from '../art/Motion';
import { GoalScene } from './GoalScene';
import { IncomeScene } from './IncomeScene';
import { Rewards } from './Rewards';
import { StreakScene } from './StreakScene';

/** A tap anywhere skips to the end. */
export function Scene({
  celebration,
  headline,
}: {
  celebration: FullCelebration;
  headline: string;
}): ReactElement {
  const [isSkipped, setSkipped] = useState(false);
  const isStill = useIsStill();

  useEffect(() => feel(isStill ? 'success' : 'thump'), [isStill]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.scroll}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="celebration"
        onPress={() => setSkipped(true)}
        style={styles.stage}
      >
        <IsPlaying value={!isStill && !isSkipped}>
          {celebration.kind === 'income' && (
            <IncomeScene incomeId={celebration.incomeId} headline={headline} />
          )}
          {celebration.kind === 'streak' && <StreakScene count={celebration.count} headline={headline} />}
          {celebration.kind === 'goal' && (
            <GoalScene goalId={celebration.goalId} percent={celebration.percent} headline={headline} />
          )}
          <Rewards badges={celebration.badges} level={celebration.level} at={1300} />
        </IsPlaying>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.gutter,
    padding: space.gutter,
    overflow: 'hidden',
    cursor: 'auto',
  },
});
