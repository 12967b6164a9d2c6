import { act } from '@/components/forms/act';
import { type Move, sharesToFlip } from '@/core/features/game/moves';
import { feel } from '@/src/game/settings';
import { sayWhatFollowed } from './sayWhatFollowed';

/** Checks the moves off, or unchecks them, as one change. */
export async function checkMoves(moves: Move[], moved: boolean): Promise<boolean> {
  feel(moved ? 'thump' : 'tick');
  const shares = moves.filter((move) => move.moved !== moved).flatMap(sharesToFlip);
  const isSaved = await act('moves.check', {
    moves: shares.map(({ incomeId, bucket }) => ({ incomeId, bucket })),
    moved,
  });
  if (isSaved && moved) sayWhatFollowed(shares);
  return isSaved;
}
