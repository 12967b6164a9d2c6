import { incomeCelebration } from '@/core/features/game/celebrations';
import type { Id } from '@/core/basics/ids';
import { celebrate } from '@/src/game/queue';

/** Call it once an income is saved. It returns at once. */
export function celebrateIncome(incomeId: Id): void {
  celebrate(incomeCelebration(incomeId));
}
