import { CATEGORY_ICONS } from '@/components/activity/categoryIcons';
import type { IconName } from '@/components/ui/Icon';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import type { ChallengeOffer } from '@/core/features/game/challengeOffers';
import type { ChallengeStanding } from '@/core/features/game/challenges';
import type { Challenge } from '@/core/features/game/records';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import type { MoneyFormatter } from '@/src/store/profile';
import { timeLeft } from '../moveWords';

type Terms = Pick<Challenge, 'kind' | 'target' | 'category'>;

export const challengeIcon = ({ kind, category }: Terms): IconName =>
  category ? CATEGORY_ICONS[category] : kind === 'keep' ? 'wallet-outline' : 'leaf-outline';

export function challengeTitle({ kind, target, category }: Terms, money: MoneyFormatter): string {
  if (kind === 'no_spend') return countOf(target, 'no-spend day');
  const amount = money(target, formatMoneyShort);
  return category ? `${amount} or less on ${CATEGORY_NAMES[category]}` : `Reach payday with ${amount} left`;
}

/** Why it is the size that it is. */
export function offerCaption(offer: ChallengeOffer, money: MoneyFormatter): string {
  const { kind, target } = offer;
  // What is usual explains only a target that is a step past it.
  const usual = kind === 'category' || (offer.usual ?? 0) < target ? offer.usual : null;
  if (kind === 'no_spend')
    return `${usual === null ? 'Any days, in a row or not' : `You usually have ${usual}`}. Bills don’t count.`;
  if (usual === null) return 'Sized to what you have to spend.';
  const amount = money(Math.round(usual / 100) * 100, formatMoneyShort);
  return kind === 'keep'
    ? `You usually have ${amount} left.`
    : `You usually spend about ${amount} in that time.`;
}

export function progressWords(
  { challenge, value, status }: ChallengeStanding,
  money: MoneyFormatter,
): string {
  if (challenge.kind === 'no_spend')
    return value > challenge.target
      ? countOf(value, 'day')
      : `${value} of ${countOf(challenge.target, 'day')}`;
  if (challenge.kind === 'category') return `${money(value, formatMoneyShort)} spent`;
  const isFinal = status === 'won' || status === 'missed';
  return `${money(Math.max(0, value), formatMoneyShort)} left${isFinal ? '' : ' so far'}`;
}

export function statusWords({ challenge, status }: ChallengeStanding, today: Day): string {
  return {
    going: timeLeft(challenge.endsOn, today),
    waiting: challenge.kind === 'keep' ? 'Log your pay and check in to finish' : 'Check in to finish',
    won: 'Met',
    missed: 'Not this time',
  }[status];
}
