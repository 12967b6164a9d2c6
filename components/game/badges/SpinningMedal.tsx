import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { BadgeCode } from '@/core/features/game/catalogue';
import { useIsStill } from '@/src/game/settings';
import { Medal } from '../art/Medal';

/** An earned medal turns under a finger, and a flick spins it. */
export function SpinningMedal({ code, locked }: { code: BadgeCode; locked: boolean }): ReactElement {
  const isStill = useIsStill();
  const degrees = useSharedValue(0);
  const turned = useAnimatedStyle(() => ({
    transform: [{ perspective: 600 }, { rotateY: `${degrees.get()}deg` }],
  }));
  const drag = Gesture.Pan()
    .enabled(!locked && !isStill)
    .activeOffsetX([-6, 6])
    .onChange(({ changeX }) => degrees.set(degrees.get() + changeX))
    .onEnd(({ velocityX }) => {
      const faceUp = 360 * Math.round((degrees.get() + velocityX / 3) / 360);
      degrees.set(withSpring(faceUp, { velocity: velocityX, damping: 14, stiffness: 60, mass: 1 }));
    });
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={turned}>
        <Medal code={code} size={148} locked={locked} />
      </Animated.View>
    </GestureDetector>
  );
}
