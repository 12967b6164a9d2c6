import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { feel } from '@/src/game/settings';
import type { Haptics } from '@/src/platform/haptics.types';

/** False shows everything where its animation ends, which is both the skip and the Reduce Motion version. */
export const IsPlaying = createContext(false);

export type Frames = CSSAnimationKeyframes<ViewStyle>;

export const RISE: Frames = {
  from: { opacity: 0, transform: [{ translateY: 18 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

export const FADE: Frames = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Holds the first part of a scene near the middle of the screen, until the rest arrives below it. */
export const MAKE_ROOM: Frames = {
  from: { transform: [{ translateY: 90 }] },
  to: { transform: [{ translateY: 0 }] },
};

export const POP: Frames = {
  from: { opacity: 0, transform: [{ scale: 0.4 }] },
  '55%': { opacity: 1, transform: [{ scale: 1.12 }] },
  '78%': { opacity: 1, transform: [{ scale: 0.96 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

export const SQUASH: Frames = {
  from: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
  '35%': { transform: [{ scaleX: 1.07 }, { scaleY: 0.92 }] },
  '70%': { transform: [{ scaleX: 0.97 }, { scaleY: 1.04 }] },
  to: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
};

interface MotionProps {
  /** Only opacity and transforms, which need no layout. They must end on what `style` says. Null stays put. */
  frames: Frames | null;
  /** Milliseconds from the start of the scene. */
  at?: number;
  lasts?: number;
  times?: number;
  ease?: 'linear' | 'ease' | 'ease-in' | 'ease-out' | 'ease-in-out';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A Reanimated keyframe animation: it runs on a phone's UI thread, and in a browser's compositor. */
export function Motion({
  frames,
  at = 0,
  lasts = 400,
  times = 1,
  ease = 'ease-out',
  style,
  children,
}: MotionProps): ReactElement {
  const animation = use(IsPlaying) &&
    frames && {
      animationName: frames,
      animationDelay: at,
      animationDuration: lasts,
      animationIterationCount: times,
      animationTimingFunction: ease,
      animationFillMode: 'both' as const,
    };
  // On iOS a view that loses its animation keeps the frame it was on, so a still one takes its place.
  return (
    <Animated.View key={animation ? 'playing' : 'still'} style={[style, animation]}>
      {children}
    </Animated.View>
  );
}

/** Pops in by itself, outside any scene. */
export function Bounce({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsPlaying value>
      <Motion frames={POP}>{children}</Motion>
    </IsPlaying>
  );
}

/** A haptic at a point in the scene. A skipped scene drops it. */
export function Beat({ at, kind }: { at: number; kind: keyof Haptics }): null {
  const isPlaying = use(IsPlaying);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => feel(kind), at);
    return () => clearTimeout(timer);
  }, [isPlaying, at, kind]);
  return null;
}
