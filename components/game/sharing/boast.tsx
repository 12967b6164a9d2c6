import type { ReactElement } from 'react';
import { GOAL_LOOKS } from '@/components/goals/goalLook';
import { IconBadge } from '@/components/ui/Icon';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { badgeStandings } from '@/core/features/game/badges';
import { levelOf } from '@/core/features/game/levels';
import { recapOf } from '@/core/features/game/recap';
import { flameStage, streakOf } from '@/core/features/game/streak';
import { goalProgress } from '@/core/features/goals/progress';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import { Flame } from '../art/Flame';
import { Medal } from '../art/Medal';
import { BRIGHT, ON_BRIGHT } from '../gameColors';
import { percentOf, savedCentsOf, spanOf } from '../recap/recapCards';

/** What a picture is of. With none of them, it is the streak. */
export interface Subject {
  payday?: string;
  badge?: string;
  goal?: string;
}

/** What a shared picture says. */
export interface Boast {
  art: ReactElement;
  overline: string;
  headline: string;
  facts: { label: string; value: string }[];
  /** Whether there are amounts that the user could add. */
  hasAmounts: boolean;
}

type Teller = (id: string, ledger: Ledger, today: Day, withAmounts: boolean) => Boast | null;

const ofRecap: Teller = (payday, ledger, today, withAmounts) => {
  const recap = recapOf(ledger, payday, today);
  if (!recap) return null;
  const { keptCents, keptShare, savedShare, categories, streak } = recap;
  const tell = (cents: number, share: number): string =>
    withAmounts ? formatMoneyShort(cents) : percentOf(share);
  return {
    art: <Flame stage={flameStage(streak)} size={110} />,
    overline: spanOf(recap.start, recap.end, today),
    headline: 'My payday recap',
    facts: [
      keptCents > 0 && { label: 'Spending money kept', value: tell(keptCents, keptShare) },
      savedShare > 0 && { label: 'Saved', value: tell(savedCentsOf(recap), savedShare) },
      categories[0] && { label: 'Biggest category', value: CATEGORY_NAMES[categories[0].category] },
      streak > 0 && { label: 'Streak', value: countOf(streak, 'payday') },
    ].flatMap((fact) => fact || []),
    hasAmounts: true,
  };
};

const ofBadge: Teller = (code, ledger, today, withAmounts) => {
  const badge = badgeStandings(ledger, today).find((standing) => standing.code === code && standing.earnedOn);
  if (!badge) return null;
  const hasAmounts = badge.measure.inCents === true;
  // "Four figures" is an amount in all but digits.
  const isVeiled = hasAmounts && !withAmounts;
  return {
    art: <Medal code={badge.code} size={170} bare={isVeiled} />,
    overline: 'Badge earned',
    headline: isVeiled && badge.code === 'saved_1000' ? 'Serious saver' : badge.name,
    facts: [],
    hasAmounts,
  };
};

const ofGoal: Teller = (id, ledger, _today, withAmounts) => {
  const goal = ledger.get('goals', id);
  if (!goal) return null;
  const { percent, savedCents } = goalProgress(ledger, goal);
  return {
    art: <IconBadge name={GOAL_LOOKS[goal.icon].icon} size={130} round tint={BRIGHT.goals} ink={ON_BRIGHT} />,
    overline: percent === 100 ? 'Goal reached' : `${percent}% of the way`,
    headline: goal.name,
    facts: withAmounts ? [{ label: 'Saved', value: formatMoneyShort(savedCents) }] : [],
    hasAmounts: true,
  };
};

function ofStreak(ledger: Ledger, today: Day): Boast | null {
  const { current } = streakOf(ledger, today);
  const { number, name } = levelOf(ledger, today);
  if (current === 0) return null;
  return {
    art: <Flame stage={flameStage(current)} size={180} />,
    overline: `Level ${number}: ${name}`,
    headline: current === 1 ? 'My streak is lit' : `${current} paydays in a row`,
    facts: [],
    hasAmounts: false,
  };
}

/** Null when the subject is gone, or not earned. */
export function boastOf(
  { payday, badge, goal }: Subject,
  ledger: Ledger,
  today: Day,
  withAmounts: boolean,
): Boast | null {
  if (payday) return ofRecap(payday, ledger, today, withAmounts);
  if (badge) return ofBadge(badge, ledger, today, withAmounts);
  return goal ? ofGoal(goal, ledger, today, withAmounts) : ofStreak(ledger, today);
}
