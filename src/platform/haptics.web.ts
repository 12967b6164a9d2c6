import type { Haptics } from './haptics.types';

// Only browsers on Android have `vibrate`.
const buzz = (pattern: number[]) => async (): Promise<void> => void navigator.vibrate?.(pattern);

export const haptics: Haptics = { tick: buzz([8]), thump: buzz([20]), success: buzz([20, 60, 30]) };
