import { type FlamePaint, FLAMES } from '@/core/basics/look/styles';
import { gameChoicesOf } from '@/core/features/game/settings';
import { useBudget } from '@/src/store/budget';

/** The paint of the flame that the user chose. */
export const useFlame = (): FlamePaint => useBudget(({ ledger }) => FLAMES[gameChoicesOf(ledger).flameStyle]);
