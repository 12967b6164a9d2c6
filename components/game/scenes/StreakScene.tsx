import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { flameStage } from '@/core/features/game/streak';
import { radius } from '@/src/theme/scales';
import { Confetti } from '../art/Confetti';
import { Flame } from '../art/Flame';
import { Beat, type Frames, Motion, RISE } from '../art/Motion';
import { Odometer } from '../art/Odometer';
import { toNextMilestone } from '../celebrationWords';
import { MilestonePath } from '../streak/MilestonePath';
import { useFlame } from '../useFlame';

const LIT_AT = 650;

const CROUCH: Frames = {
  from: { opacity: 1, transform: [{ scaleX: 1 }, { scaleY: 1 }] },
  '85%': { opacity: 1, transform: [{ scaleX: 0.9 }, { scaleY: 0.7 }] },
  to: { opacity: 0, transform: [{ scaleX: 0.85 }, { scaleY: 0.66 }] },
};

const LEAP: Frames = {
  from: { opacity: 0, transform: [{ scaleX: 0.85 }, { scaleY: 0.66 }] },
  '8%': { opacity: 1, transform: [{ scaleX: 0.85 }, { scaleY: 0.8 }] },
  '40%': { opacity: 1, transform: [{ scaleX: 1.1 }, { scaleY: 1.28 }] },
  '70%': { opacity: 1, transform: [{ scaleX: 1.04 }, { scaleY: 0.95 }] },
  to: { opacity: 1, transform: [{ scaleX: 1 }, { scaleY: 1 }] },
};

const RIPPLE: Frames = {
  from: { opacity: 0, transform: [{ scale: 0.6 }] },
  '10%': { opacity: 0.8, transform: [{ scale: 0.8 }] },
  to: { opacity: 0, transform: [{ scale: 2 }] },
};

interface StreakSceneProps {
  count: number;
  headline: string;
  /** Reached for the first time. A milestone that is passed again gets the everyday show. */
  isMilestone: boolean;
  /** On a short screen they take the place of the path. */
  hasRewards: boolean;
}

/** The old flame crouches, and the new one leaps out of it. */
export function StreakScene({ count, headline, isMilestone, hasRewards }: StreakSceneProps): ReactElement {
  const flame = useFlame();
  const isShort = useWindowDimensions().height < 700;
  const size = isShort ? 116 : 168;
  const [stageBefore, stage] = [flameStage(count - 1), flameStage(count)];
  return (
    <>
      <Column center gap="xs" style={styles.above}>
        <View>
          <Motion
            frames={RIPPLE}
            at={LIT_AT}
            lasts={800}
            style={[styles.ripple, { borderColor: flame.middle }]}
          />
          <Motion frames={CROUCH} lasts={LIT_AT + 40} ease="ease-in" style={[styles.flame, styles.old]}>
            <Flame stage={stageBefore} size={size} />
          </Motion>
          <Motion frames={LEAP} at={LIT_AT - 30} lasts={650} style={styles.flame}>
            <Flame stage={stage} size={size} />
          </Motion>
          <Confetti at={LIT_AT} light={count > 1 && !isMilestone} />
          <Beat at={LIT_AT} kind="success" />
        </View>
        <Odometer
          text={String(count)}
          from={String(count - 1)}
          size={64}
          color={flame.outer}
          at={LIT_AT}
          lasts={450}
        />
        <Motion frames={RISE} at={LIT_AT + 200}>
          <Heading level={1} variant="title" center>
            {count === 1 ? headline : 'paydays in a row!'}
          </Heading>
          <Text tone="muted" center>
            {isMilestone ? 'A milestone! Your flame just grew.' : toNextMilestone(count)}
          </Text>
        </Motion>
      </Column>
      {!(isShort && hasRewards) && (
        <Motion frames={RISE} at={LIT_AT + 400}>
          <Card>
            <MilestonePath run={count} />
          </Card>
        </Motion>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  flame: { transformOrigin: 'center bottom' },
  old: { position: 'absolute', opacity: 0 },
  ripple: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    borderWidth: 4,
    opacity: 0,
  },
});
