import { type Cents, formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { BillDue } from '@/core/features/bills/unpaid';
import { BUCKETS, type PerBucket } from '@/core/features/buckets/buckets';
import { availableIn } from '@/core/features/period/periods';
import type { DayAhead } from '../todos/daysAhead';
import type { Dial, FigureFace, Line, Telling } from './face';
import { nextTile } from './nextTile';
import { isPayWaiting, monthDay, paydayWords, staleLine } from './paydayWords';

export const MAIN_FIGURES = ['safe', 'leftToday'] as const;
export type MainFigure = (typeof MAIN_FIGURES)[number];

/** What is the same on every day of the timeline. */
export interface Standing {
  mainFigure: MainFigure;
  balances: PerBucket<Cents>;
  nextBill: BillDue | undefined;
}

const LOW_BELOW = 0.2;
const MASK = '••••';
const INLINE_LENGTH = 26;
const DIAL_LENGTH = 7;

/** Only nothing is 0%, and only everything is 100%. */
const percentOf = (share: number): number =>
  share > 0 && share < 1 ? Math.min(99, Math.max(1, Math.round(share * 100))) : share * 100;

const streakText = (count: number): string => (count > 0 ? `${count}-payday streak` : 'Start a streak');

type Headline = Pick<FigureFace, 'level' | 'heading' | 'figure' | 'note'> & {
  /** The heading and the figure in a few characters, for one line. */
  lead: string;
};

function headline({ safe }: DayAhead, mainFigure: MainFigure, { showAmounts, isStale }: Telling): Headline {
  const { cents, shareLeft, perDayCents, leftTodayCents, period } = safe;
  // With no Spend money yet, there is none to run low on.
  const level = cents < 0 ? 'over' : shareLeft < LOW_BELOW && availableIn(period) > 0 ? 'low' : 'fine';
  const figure = showAmounts ? formatMoneyShort(Math.abs(cents)) : `${percentOf(shareLeft)}% left`;
  if (level === 'over') {
    const [heading, lead] = showAmounts ? ['Over by', `Over by ${figure}`] : ['Over for now', 'Over'];
    return { level, heading, figure, lead, note: null };
  }

  const hasDailyAmounts = showAmounts && !isStale;
  if (mainFigure === 'leftToday' && hasDailyAmounts && leftTodayCents !== null) {
    const today = { figure: formatMoneyShort(Math.abs(leftTodayCents)), note: `${figure} safe in all` };
    return leftTodayCents < 0
      ? { ...today, level: 'low', heading: 'Over today by', lead: `${today.figure} over today` }
      : { ...today, level, heading: 'Left today', lead: `${today.figure} today` };
  }
  const note = hasDailyAmounts && perDayCents ? `${formatMoneyShort(perDayCents)} a day` : null;
  return level === 'low'
    ? { level, heading: 'Running low', figure, lead: `Low: ${figure}`, note }
    : { level, heading: 'Safe to spend', figure, lead: figure, note };
}

export function figureFace(ahead: DayAhead, standing: Standing, telling: Telling): FigureFace {
  const { shareLeft, billsCents, period } = ahead.safe;
  const { showAmounts, asOf, isStale } = telling;
  const { level, heading, figure, lead, ...words } = headline(ahead, standing.mainFigure, telling);
  const warning = level === 'fine' ? null : level;
  const payday = paydayWords(ahead);

  const isEmpty = level === 'fine' && availableIn(period) <= 0;
  const shareText = isEmpty ? 'No Spend money yet' : `${percentOf(shareLeft)}% left`;
  const note = isStale ? 'Open to update' : words.note;
  const setAside = showAmounts && billsCents > 0 ? `${formatMoneyShort(billsCents)} kept for bills` : null;
  const age = asOf && !isStale ? `As of ${monthDay(asOf)}` : null;
  const footer = staleLine(telling) ?? payday.line;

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
    const daily = { 'Left today': 'today', 'Over today by': 'over' }[heading];
    const caption = daily ?? (level === 'low' && !payday.phase ? 'Low' : payday.brief);
    if (showAmounts && figure.length <= DIAL_LENGTH) return { value: figure, caption };
    return level === 'low' && !payday.phase ? { icon: 'low', caption } : payday.dial;
  };

  const spoken = [`${heading}: ${figure}`, note, showAmounts && level !== 'over' && shareText];
  const asksForPay = (payday.phase || isEmpty) && !isStale && !isPayWaiting(ahead);
  return {
    state: isStale ? 'stale' : level === 'over' ? 'over' : (payday.phase ?? warning ?? 'normal'),
    level,
    heading,
    headingIcon: warning,
    figure,
    share: percentOf(shareLeft) / 100,
    shareText: showAmounts ? shareText : 'Amounts hidden',
    note,
    setAside,
    age,
    footer,
    streak: isStale ? null : streakText(ahead.streak.current),
    next: nextTile(ahead, telling, standing.nextBill),
    buckets: BUCKETS.map((bucket) => ({
      bucket,
      amount: showAmounts ? formatMoneyShort(standing.balances[bucket]) : MASK,
    })),
    inline: inline(),
    dial: dial(),
    label: [...spoken, setAside, footer.text, age].filter(Boolean).join('. ').replace('!.', '!'),
    route: asksForPay ? '/log-income' : '/',
  };
}
