import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import {
  type Checklist,
  isPayday,
  lateChecklists,
  openChecklists,
  uncheckedCount,
} from '@/core/features/game/moves';
import type { Source } from '../todo';

interface Moves {
  /** Oldest first. */
  checklists: Checklist[];
  count: number;
}

/** Every move that is still inside its 7 days. `dueOn` is the first deadline. */
export const moves: Source<Moves & { streakDueOn: Day | undefined }> = (ledger, today) => {
  const checklists = openChecklists(ledger, today);
  if (!checklists[0]) return [];
  const count = uncheckedCount(checklists);
  const streakDueOn = checklists.find((list) => isPayday(list) && list.status === 'open')?.deadline;
  return [
    {
      urgency: streakDueOn === today ? 'urgent' : 'today',
      title: `${countOf(count, 'move')} to make`,
      route: '/moves',
      dueOn: checklists[0].deadline,
      streakDueOn,
      checklists,
      count,
    },
  ];
};

/** Moves that the streak no longer waits for. The money is still worth moving. */
export const lateMoves: Source<Moves> = (ledger, today) => {
  const checklists = lateChecklists(ledger, today);
  const count = uncheckedCount(checklists);
  if (count === 0) return [];
  return [
    { urgency: 'soon', title: `${countOf(count, 'move')} still to make`, route: '/moves', checklists, count },
  ];
};
