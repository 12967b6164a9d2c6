import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import type { FullCelebration } from '@/core/features/game/celebrations';
import { feel, useIsStill } from '@/src/game/settings';
import { space } from '@/src/theme/scales';
import { IsPlaying, MAKE_ROOM, Motion } from '../art/Motion';
import { isMilestone } from '../celebrationWords';
import { ChallengeScene } from './ChallengeScene';
import { GoalScene } from './GoalScene';
import { IncomeScene } from './IncomeScene';
import { LevelScene } from './LevelScene';
import { Rewards } from './Rewards';
import { StreakScene } from './StreakScene';

const REWARDS_AT = 1400;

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
  const { badges, level } = celebration;
  const hasRewards = badges.length > 0 || level !== null;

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
          <Motion
            frames={hasRewards ? MAKE_ROOM : null}
            at={REWARDS_AT - 200}
            lasts={550}
            ease="ease-in-out"
            style={styles.parts}
          >
            {celebration.kind === 'income' && (
              <IncomeScene incomeId={celebration.incomeId} headline={headline} />
            )}
            {celebration.kind === 'streak' && (
              <StreakScene
                count={celebration.count}
                headline={headline}
                isMilestone={isMilestone(celebration)}
                hasRewards={hasRewards}
              />
            )}
            {celebration.kind === 'challenge' && (
              <ChallengeScene challengeId={celebration.challengeId} headline={headline} />
            )}
            {celebration.kind === 'level' && level && <LevelScene level={level} headline={headline} />}
            {celebration.kind === 'goal' && (
              <GoalScene goalId={celebration.goalId} percent={celebration.percent} headline={headline} />
            )}
            {hasRewards && <Rewards badges={badges} level={level} at={REWARDS_AT} />}
          </Motion>
        </IsPlaying>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.gutter },
  scroll: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.gutter,
    overflow: 'hidden',
    cursor: 'auto',
  },
});
