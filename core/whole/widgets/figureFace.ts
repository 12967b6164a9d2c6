import { BUCKETS } from '@/core/features/buckets/buckets';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import type { Dial, FigureFace, Line, Tile } from './face';
import type { Facts } from './facts';
import { monthDay, paydayWords } from './paydayWords';

export interface Telling {
  showAmounts: boolean;
  /** The day that the facts were worked out, when the face should say so. */
  asOf: Day | null;
  isStale: boolean;
}

const LOW_BELOW = 0.2;
const MASK = '••••';
const INLINE_LENGTH = 26;
const DIAL_LENGTH = 7;

const HEADINGS = { fine: 'Safe to spend', low: 'Running low', over: 'Over by' } as const;

const UPDATE_TILE: Tile = { icon: 'refresh', title: 'Been a while', caption: 'Tap to catch up', route: '/' };

/** Only nothing is 0%, and only everything is 100%. */
const percentOf = (share: number): number =>
  share > 0 && share < 1 ? Math.min(99, Math.max(1, Math.round(share * 100))) : share * 100;

const streakText = (count: number): string => (count > 0 ? `${count}-payday streak` : 'Start a streak');

function nextTile({ moves, nextBill, firstDay }: Facts, showAmounts: boolean): Tile {
  if (moves) {
    const title = `${countOf(moves.count, 'move')} to do`;
    return { icon: 'moves', title, caption: `By ${monthDay(moves.deadline)}`, route: '/moves' };
  }
  if (!nextBill) return { icon: 'clear', title: 'No bills', caption: 'Nothing is due', route: '/bills' };
  const { bill, amountCents, dueOn } = nextBill;
  const isOverdue = dueOn < firstDay;
  const caption = showAmounts
    ? `${formatMoneyShort(amountCents)} ${isOverdue ? 'overdue' : `due ${monthDay(dueOn)}`}`
    : `${isOverdue ? 'Was due' : 'Due'} ${monthDay(dueOn)}`;
  return { icon: 'bill', title: bill.name, caption, route: '/bills' };
}

export function figureFace(facts: Facts, { showAmounts, asOf, isStale }: Telling): FigureFace {
  const { cents, shareLeft, perDayCents } = facts.safe;
  const level = cents < 0 ? 'over' : shareLeft < LOW_BELOW ? 'low' : 'fine';
  const warning = level === 'fine' ? null : level;
  const payday = paydayWords(facts);

  const shareText = `${percentOf(shareLeft)}% left`;
  const figure = showAmounts ? formatMoneyShort(Math.abs(cents)) : shareText;
  const heading = level === 'over' && !showAmounts ? 'Over for now' : HEADINGS[level];
  const perDay =
    showAmounts && facts.isOneDay && !isStale && perDayCents
      ? `${formatMoneyShort(perDayCents)} a day`
      : null;
  const asOfText = asOf && `As of ${monthDay(asOf)}`;
  const footer: Line = isStale && asOfText ? { icon: 'refresh', text: asOfText } : payday.line;
  const age = isStale ? 'Open to update' : asOfText;

  const lead = { fine: figure, low: `Low: ${figure}`, over: showAmounts ? `Over by ${figure}` : 'Over' }[
    level
  ];
  const inline = (): Line => {
    // An old figure never goes without its date, so it is the figure that gives way.
    const [whole, alone] =
      isStale && asOf
        ? [`${lead} on ${monthDay(asOf)}`, `Updated ${monthDay(asOf)}`]
        : [`${lead} · ${payday.clause}`, lead];
    const icon = isStale ? 'refresh' : (payday.phase ?? warning ?? 'wallet');
    return { icon, text: whole.length <= INLINE_LENGTH ? whole : alone };
  };
  const dial = (): Dial => {
    if (isStale && asOf) return { icon: 'refresh', caption: monthDay(asOf) };
    if (level === 'over') return { icon: 'over', caption: 'Over' };
    const caption = level === 'low' && !payday.phase ? 'Low' : payday.brief;
    if (showAmounts && figure.length <= DIAL_LENGTH) return { value: figure, caption };
    return caption === 'Low' ? { icon: 'low', caption } : payday.dial;
  };

  const spoken = [`${heading}: ${figure}`, showAmounts && level !== 'over' && shareText, footer.text, age];
  return {
    state: isStale ? 'stale' : level === 'over' ? 'over' : (payday.phase ?? warning ?? 'normal'),
    level,
    heading,
    headingIcon: warning,
    figure,
    share: percentOf(shareLeft) / 100,
    shareText: showAmounts ? shareText : 'Amounts hidden',
    perDay,
    age,
    footer,
    streak: facts.streak === null || isStale ? null : streakText(facts.streak),
    next: isStale ? UPDATE_TILE : nextTile(facts, showAmounts),
    buckets: BUCKETS.map((bucket) => ({
      bucket,
      amount: showAmounts ? formatMoneyShort(facts.balances[bucket]) : MASK,
    })),
    inline: inline(),
    dial: dial(),
    label: spoken.filter(Boolean).join('. ').replace('!.', '!'),
    route: payday.phase && !isStale && !facts.isPayWaiting ? '/log-income' : '/',
  };
}
