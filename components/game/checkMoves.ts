import { act } from '@/components/forms/act';
import { type Move, sharesToFlip } from '@/core/features/game/moves';
import { feel } from '@/src/game/settings';

/** Checks the moves off, or unchecks them, as one change. */
export function checkMoves(moves: Move[], moved: boolean): Promise<boolean> {
  feel(moved ? 'thump' : 'tick');
  const shares = moves.filter((move) => move.moved !== moved).flatMap(sharesToFlip);
  return act('moves.check', { moves: shares.map(({ incomeId, bucket }) => ({ incomeId, bucket })), moved });
}
