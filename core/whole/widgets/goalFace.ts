import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { goalsOverview, stageOf } from '@/core/features/goals/overview';
import { paceLabel, paceOf } from '@/core/features/goals/pace';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import type { Face, Line, Telling, Tile } from './face';
import { staleLine } from './paydayWords';
import { NO_GOAL } from './prompts';

const INLINE_NAME_LENGTH = 18;

/** Those being saved for, soonest due first, and then those that are reached and not yet bought. */
export function goalsToShow(ledger: Ledger): Goal[] {
  const { active, trophies } = goalsOverview(ledger);
  return [...active, ...trophies.filter((goal) => stageOf(ledger, goal) === 'completed')];
}

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > INLINE_NAME_LENGTH
    ? `${letters
        .slice(0, INLINE_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

function paceLine(ledger: Ledger, goal: Goal, day: Day): Line {
  const pace = paceOf(ledger, goal, day);
  return {
    icon: pace.status === 'on_pace' ? 'clear' : 'calendar',
    text: paceLabel({ ...pace, isEarly: false }),
  };
}

/** The faces of the chosen goal, or else of the first. */
export function goalFaces(ledger: Ledger, chosenId: Id | null): (day: Day, telling: Telling) => Face {
  const goals = goalsToShow(ledger);
  const goal = goals.find(({ id }) => id === chosenId) ?? goals[0];
  if (!goal) return () => NO_GOAL;

  const { id, name, icon, targetCents, targetDate } = goal;
  const { savedCents, leftCents, percent } = goalProgress(ledger, goal);
  const isReached = goal.status === 'completed';
  const [figure, route] = [`${percent}%`, `/goal?id=${id}`];
  const other = goals.find((each) => each !== goal);
  const lastTile: Tile = other
    ? {
        icon: other.icon,
        title: other.name,
        caption: `${goalProgress(ledger, other).percent}% saved`,
        route: `/goal?id=${other.id}`,
      }
    : { icon: 'goals', title: 'Set another goal', caption: null, route: '/goal-form' };

  // Hiding amounts changes no pace, so a day's is worked out once.
  const paces = new Map<Day, Line>();
  return (day, telling) => {
    if (!paces.has(day))
      paces.set(day, isReached ? { icon: 'trophy', text: 'Goal reached!' } : paceLine(ledger, goal, day));
    const footer = staleLine(telling) ?? paces.get(day)!;
    const due = targetDate && `By ${shortDate(targetDate, day)}`;
    const [note, toGo] = telling.showAmounts
      ? [
          `${formatMoneyShort(savedCents)} of ${formatMoneyShort(targetCents)}`,
          `${formatMoneyShort(leftCents)} to go`,
        ]
      : [due ?? 'Amounts hidden', `${100 - percent}% to go`];
    const action: Tile = isReached
      ? { icon: 'trophy', title: 'You did it', caption: 'See your goal', route }
      : { icon: 'add', title: 'Add money', caption: toGo, route: `/goal-entry?goalId=${id}` };
    return {
      state: 'goal',
      icon,
      isLit: true,
      title: name,
      figure,
      share: percent / 100,
      note,
      footer,
      tiles: [action, lastTile],
      inline: { icon, text: `${shortened(name)} · ${figure}` },
      dial: { value: figure, caption: 'goal' },
      label: `${name}: ${figure} saved. ${note}. ${footer.text}`,
      route,
    };
  };
}
