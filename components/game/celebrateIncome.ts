import type { Id } from '@/core/basics/ids';
import { incomeCelebration } from '@/core/features/game/celebrations';
import { celebrate } from '@/src/game/queue';
import { whileHeld } from '@/src/store/drawing';

/** One for the cover, one for the scene, and one in which the scene is seen to have begun. */
const FRAMES_TO_START = 3;

/** Call it once an income is saved. It returns at once. */
export const celebrateIncome = (incomeId: Id): void => celebrate(incomeCelebration(incomeId));

/** Saves an income and starts its celebration, and only then lets the screens under it catch up. */
export function saveAndCelebrate(incomeId: Id, save: () => Promise<void>): Promise<void> {
  return whileHeld(async () => {
    await save();
    celebrateIncome(incomeId);
    for (let frame = 0; frame < FRAMES_TO_START; frame += 1) await new Promise(requestAnimationFrame);
  });
}
