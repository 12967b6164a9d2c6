import { incomeCelebration } from '@/core/game/celebrations';
import type { Id } from '@/core/ids';
import { celebrate } from '@/src/game/queue';

/** Call it once an income is saved. It returns at once. */
export function celebrateIncome(incomeId: Id): void {
  celebrate(incomeCelebration(incomeId));
}
