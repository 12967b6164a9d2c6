import { countOf } from '@/core/basics/text/countOf';
import type { Level } from '@/core/features/game/levels';
import { nextMilestone } from '@/core/features/game/streak';
import type { DayAhead } from '../todos/daysAhead';
import type { Line, ProgressFace, Telling } from './face';
import { nextTile } from './nextTile';
import { monthDay, paydayWords, staleLine } from './paydayWords';

/** The moves that the streak is waiting for. */
function movesLine({ day, todos }: DayAhead): Line | null {
  const moves = todos.find((todo) => todo.kind === 'moves');
  if (!moves?.streakDueOn) return null;
  const when = moves.streakDueOn === day ? 'due today' : `by ${monthDay(moves.streakDueOn)}`;
  return { icon: 'moves', text: `${countOf(moves.count, 'move')} ${when}` };
}

export function streakFace(ahead: DayAhead, level: Level, telling: Telling): ProgressFace {
  const { current, best } = ahead.streak;
  const milestone = nextMilestone(current);
  const moves = movesLine(ahead);
  const footer = staleLine(telling) ?? moves ?? paydayWords(ahead).line;
  const unlit = best > 0 ? `Your best is ${best}` : 'Make a payday’s moves';
  const note = current > 0 ? `${milestone - current} more to reach ${milestone}` : unlit;
  const title =
    current > 0
      ? `${current === 1 ? 'payday' : 'paydays'} in a row`
      : best > 0
        ? 'Fresh start'
        : 'Start a streak';
  const said = current > 0 ? `${current}-payday streak` : title;
  return {
    state: 'streak',
    icon: 'streak',
    isLit: current > 0,
    title,
    figure: String(current),
    share: current / milestone,
    note,
    footer,
    tiles: [
      nextTile(ahead, { ...telling, showAmounts: false }),
      { icon: 'level', title: `Level ${level.number}`, caption: level.name, route: '/achievements' },
    ],
    inline: moves && !telling.isStale ? moves : { icon: 'streak', text: said },
    dial: { value: String(current), caption: 'streak' },
    label: `${said}. ${note}. ${footer.text}`,
    route: moves && !telling.isStale ? '/moves' : '/streak',
  };
}
