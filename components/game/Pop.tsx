import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useIsStill } from '@/src/game/settings';

interface PopProps {
  on: unknown;
  atStart?: boolean;
  children: ReactNode;
}

/** Bounces its content when `on` changes. It uses React Native's own animation, so Home can load it at once. */
export function Pop({ on, atStart, children }: PopProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const shown = useRef(atStart ? undefined : on);
  const isStill = useIsStill();

  useEffect(() => {
    if (shown.current === on) return;
    shown.current = on;
    if (isStill) return;
    scale.setValue(0.6);
    const useNativeDriver = Platform.OS !== 'web';
    Animated.spring(scale, { toValue: 1, speed: 18, bounciness: 13, useNativeDriver }).start();
  }, [on, isStill, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
