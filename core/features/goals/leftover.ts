import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import type { Day } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import { type Checklist, checklistOf, sweepWith } from '@/core/features/game/moves';

/** What was left at this payday and sent to Goals, while its Goals move is unchecked. */
export function waitingLeftoverCents(ledger: Ledger, checklist: Checklist): Cents {
  const move = checklist.moves.find(({ bucket }) => bucket === 'goals');
  const isChosen = checklist.incomes.some(({ leftoverChoice }) => leftoverChoice === 'goals');
  const sweep = isChosen && move && move.leftCents === move.amountCents && sweepWith(ledger, checklist);
  return sweep && sweep.toBucket === 'goals' ? Math.min(sweep.amountCents, MAX_CENTS) : 0;
}

/** The leftover that checking these moves puts into goals. */
export function leftoverWith(
  ledger: Ledger,
  moves: { incomeId: Id; bucket: Bucket }[],
  today: Day,
): { incomeId: Id; cents: Cents } | undefined {
  const incomeId = moves.find(({ bucket }) => bucket === 'goals')?.incomeId;
  const checklist = incomeId && checklistOf(ledger, incomeId, today);
  const cents = checklist ? waitingLeftoverCents(ledger, checklist) : 0;
  return incomeId && cents > 0 ? { incomeId, cents } : undefined;
}
