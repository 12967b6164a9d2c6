import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP = { ms: 400, points: 24 };

interface Tap {
  at: number;
  x: number;
  y: number;
}

let last: Tap = { at: NaN, x: NaN, y: NaN };

const useShielded = create<{ tap: Tap | null }>(() => ({ tap: null }));

/** Whether a press follows the last one too soon, and too near, to be a choice of its own. */
export function isSecondTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  // A key or a screen reader presses at no place.
  if (!pageX && !pageY) return false;
  // The event's own time, because the first tap's work can hold the second one back.
  const tap = { at: timeStamp, x: pageX, y: pageY };
  const isNear = Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP.points;
  if (isNear && Math.abs(tap.at - last.at) < DOUBLE_TAP.ms) return true;

  last = tap;
  useShielded.setState({ tap });
  setTimeout(() => last === tap && useShielded.setState({ tap: null }), DOUBLE_TAP.ms);
  return false;
}

/** Lies under the finger just after a tap, so that a second one cannot reach a field or slider that has taken its place. */
export function TapShield(): ReactElement | null {
  const { tap } = useShielded();
  return (
    tap && (
      <View
        aria-hidden
        collapsable={false}
        style={[styles.shield, { left: tap.x - DOUBLE_TAP.points, top: tap.y - DOUBLE_TAP.points }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP.points,
    height: 2 * DOUBLE_TAP.points,
    userSelect: 'none',
  },
});
