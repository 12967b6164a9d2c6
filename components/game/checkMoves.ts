import { act } from '@/components/forms/act';
import { choose } from '@/components/ui/Confirm';
import { shortDate } from '@/core/basics/time/dayLabels';
import { doubtAbout } from '@/core/features/balanceCheck/madeBefore';
import { type Move, sharesToFlip } from '@/core/features/game/moves';
import { feel } from '@/src/game/settings';
import { useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { sayWhatFollowed } from './sayWhatFollowed';

/** Checks the moves off, or unchecks them, as one change. */
export async function checkMoves(moves: Move[], moved: boolean): Promise<boolean> {
  feel(moved ? 'thump' : 'tick');
  const shares = moves.filter((move) => move.moved !== moved).flatMap(sharesToFlip);
  const doubt = moved ? doubtAbout(useBudget.getState().ledger, shares) : undefined;
  const isBefore =
    doubt &&
    (await choose({
      title: 'When did you move it?',
      body: `If it was before your ${shortDate(doubt.latest.date, useToday.getState())} balance check, it stops counting as spent.`,
      yes: 'Before that check',
      no: 'After it',
    }));
  if (isBefore === null) return false;
  const isSaved = await act('moves.check', {
    moves: shares.map(({ incomeId, bucket }) => ({ incomeId, bucket })),
    moved,
    ...(isBefore && { beforeCheckId: doubt.checkId }),
  });
  if (isSaved && moved) sayWhatFollowed(shares);
  return isSaved;
}
