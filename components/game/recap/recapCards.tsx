import { CATEGORY_ICONS } from '@/components/activity/categoryIcons';
import { GOAL_LOOKS } from '@/components/goals/goalLook';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { Recap } from '@/core/features/game/recap';
import { flameStage } from '@/core/features/game/streak';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import type { MoneyFormatter } from '@/src/store/profile';
import { Flame } from '../art/Flame';
import { toldOf, toNextMilestone } from '../celebrationWords';
import { challengeTitle, statusWords } from '../challenges/challengeWords';
import type { RecapWords } from './RecapCard';

type Card = (recap: Recap, money: MoneyFormatter) => RecapWords | null;

export const percentOf = (share: number): string => `${Math.floor(share * 100)}%`;

export const spanOf = (start: Day, end: Day, today: Day): string =>
  `${shortDate(start, end)} – ${shortDate(end, today)}`;

export const savedCentsOf = ({ saved }: Recap): number =>
  saved.saveCents + saved.investCents + saved.leftoverCents;

const kept: Card = ({ keptCents, spentCents, keptShare, days, isRough }, money) => ({
  overline: (keptCents < 0 ? 'You went over by' : 'You kept') + (isRough ? ' about' : ''),
  figure: money(toldOf(Math.abs(keptCents), isRough), formatMoneyShort),
  caption: isRough
    ? 'It’s an estimate, since a balance check caught these days up.'
    : keptCents < 0
      ? 'It happens. Now you know, and that’s what counts.'
      : keptCents > 0
        ? `Still in Spend after ${countOf(days, 'day')}.`
        : 'Your Spend money lasted right up to payday.',
  bucket: 'spend',
  picture: 'wallet-outline',
  lines: [
    { label: 'Spent', value: money(toldOf(spentCents, isRough)), share: spentCents > 0 ? 1 - keptShare : 0 },
    { label: 'A day, on average', value: money(Math.round(spentCents / days)) },
  ],
});

const saved: Card = (recap, money) => ({
  overline: 'You saved',
  figure: money(savedCentsOf(recap), formatMoneyShort),
  caption:
    savedCentsOf(recap) > 0
      ? `That’s ${percentOf(recap.savedShare)} of all that came in.`
      : 'Moves count here once you check them off.',
  bucket: 'save',
  picture: 'shield-checkmark-outline',
  lines: Object.entries({
    'Moved to savings': recap.saved.saveCents,
    'Set aside to invest': recap.saved.investCents,
    'Left over, sent to Save': recap.saved.leftoverCents,
  }).flatMap(([label, cents]) => (cents > 0 ? { label, value: money(cents) } : [])),
});

const category: Card = ({ categories: [top, ...others] }, money) =>
  top
    ? {
        overline: 'Biggest category',
        figure: CATEGORY_NAMES[top.category],
        caption: `${money(top.cents, formatMoneyShort)} in ${countOf(top.count, 'purchase')}.`,
        bucket: 'invest',
        picture: CATEGORY_ICONS[top.category],
        lines: [top, ...others.slice(0, 2)].map(({ category: name, cents, share }) => ({
          label: CATEGORY_NAMES[name],
          value: money(cents),
          share,
        })),
      }
    : null;

const goals: Card = ({ goals: gains }, money) =>
  gains[0]
    ? {
        overline: 'Toward your goals',
        figure: money(
          gains.reduce((sum, { addedCents }) => sum + addedCents, 0),
          formatMoneyShort,
        ),
        caption:
          gains.length === 1 ? `${gains[0].goal.name} got closer.` : `${gains.length} goals got closer.`,
        bucket: 'goals',
        picture: GOAL_LOOKS[gains[0].goal.icon].icon,
        lines: gains
          .slice(0, 3)
          .map(({ goal, share }) => ({ label: goal.name, value: percentOf(share), share })),
      }
    : null;

const streak: Card = ({ streak: run, checkIns, days, challenge, payday }, money) => ({
  overline: 'Your streak',
  figure: run > 0 ? countOf(run, 'payday') : 'Fresh start',
  caption: run > 0 ? `${toNextMilestone(run)}.` : 'Finish a payday’s moves to light it.',
  bucket: 'spend',
  picture: <Flame stage={flameStage(run)} size={120} />,
  lines: [
    { label: 'Days checked in', value: `${checkIns} of ${days}`, share: checkIns / days },
    ...(challenge && challenge.status !== 'going'
      ? [
          {
            label: challengeTitle(challenge.challenge, money),
            value: challenge.status === 'waiting' ? 'Check in' : statusWords(challenge, payday),
          },
        ]
      : []),
  ],
});

/** A card with nothing to tell is left out. */
export const recapCards = (recap: Recap, money: MoneyFormatter): RecapWords[] =>
  [kept, saved, category, goals, streak].flatMap((card) => card(recap, money) ?? []);
