import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 400, points: 24 };

let last = { at: 0, x: NaN, y: NaN };

/** Whether a press follows the last one asked about too soon, and too near, to be a choice of its own. */
export function isSecondTap({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
  const before = last;
  last = { at: Date.now(), x, y };
  return (
    Math.abs(last.at - before.at) < DOUBLE_TAP.ms &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.points
  );
}
