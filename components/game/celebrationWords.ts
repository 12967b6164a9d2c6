import type { FullCelebration } from '@/core/features/game/celebrations';
import type { Outcome } from '@/core/features/game/recap';
import { nextMilestone } from '@/core/features/game/streak';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Cents, formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { MoneyFormatter } from '@/src/store/profile';

const GOAL_HEADLINES: Record<number, string> = {
  25: 'A quarter of the way!',
  50: 'Halfway there!',
  75: 'Almost yours!',
  100: 'You did it!',
};

export function headlineOf(celebration: FullCelebration, ledger: Ledger): string {
  switch (celebration.kind) {
    case 'income':
      return ledger.get('incomes', celebration.incomeId)?.kind === 'paycheck'
        ? 'It’s payday!'
        : 'A little extra!';
    case 'streak':
      return celebration.count === 1 ? 'Your streak is lit!' : `${celebration.count} paydays in a row!`;
    case 'challenge':
      return 'Challenge met!';
    case 'level':
      return 'Level up!';
    case 'goal':
      return GOAL_HEADLINES[celebration.percent]!;
  }
}

export const isMilestone = ({ badges }: FullCelebration): boolean =>
  badges.some((code) => code.startsWith('streak_'));

/** An estimate is told to the dollar. */
export const toldOf = (cents: Cents, isRough: boolean): Cents =>
  isRough ? Math.round(cents / 100) * 100 : cents;

/** "Spent $180 and kept $70" */
export function recapWords({ spentCents, keptCents, isRough }: Outcome, money: MoneyFormatter): string {
  const [spent, kept] = [spentCents, Math.abs(keptCents)].map((cents) =>
    money(toldOf(cents, isRough), formatMoneyShort),
  );
  const start = `Spent ${isRough ? 'about ' : ''}${spent}`;
  return keptCents < 0 ? `${start}, which was ${kept} over` : `${start} and kept ${kept}`;
}

export function toNextMilestone(run: number): string {
  const next = nextMilestone(run);
  if (run === 0) return `Next milestone: ${next} paydays`;
  return `${countOf(next - run, 'more payday')} to reach ${next}`;
}
