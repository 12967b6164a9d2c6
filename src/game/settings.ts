import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { type GameChoices, gameChoicesOf } from '@/core/features/game/settings';
import { haptics } from '@/src/platform/haptics';
import type { Haptics } from '@/src/platform/haptics.types';
import { useBudget } from '@/src/store/budget';

export const useGameChoices = (): GameChoices => useBudget(({ ledger }) => gameChoicesOf(ledger));

const useReduceMotion = create<boolean>(() => false);

export function watchReduceMotion(): () => void {
  const remember = (isOn: boolean): void => useReduceMotion.setState(isOn, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(remember);
  const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
  return () => changes.remove();
}

/** True under the system's Reduce Motion, and when celebrations are turned down. */
export function useIsStill(): boolean {
  const { celebrations } = useGameChoices();
  return useReduceMotion() || celebrations !== 'full';
}

/** Plays a haptic, unless the user has turned them off. */
export function feel(kind: keyof Haptics): void {
  if (!gameChoicesOf(useBudget.getState().ledger).haptics) return;
  // A device with no motor refuses, and nothing is lost by that.
  haptics[kind]().catch(() => undefined);
}
