import type { Id } from '@/core/basics/ids';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { goalsOverview } from '@/core/features/goals/overview';
import { profileOf } from '@/core/features/profile/profile';
import { useBudget } from '@/src/store/budget';

const MOST_NAMED = 3;

/** "Headphones +$50 · First car +$25", for what these incomes or sharings have put into goals. */
export function fundedWords(sourceIds: Id[]): string | undefined {
  const { ledger } = useBudget.getState();
  const { active, trophies } = goalsOverview(ledger);
  const given = sourceIds.flatMap((id) => ledger.where('goalContributions', 'sourceId', id));
  const parts = [...trophies, ...active].flatMap(({ id, name }) => {
    const cents = sumCents(given.filter(({ goalId }) => goalId === id));
    if (cents === 0) return [];
    return profileOf(ledger)?.hideAmounts ? `Added to ${name}` : `${name} +${formatMoneyShort(cents)}`;
  });
  const more = parts.length > MOST_NAMED ? [`${parts.length - MOST_NAMED} more`] : [];
  return [...parts.slice(0, MOST_NAMED), ...more].join(' · ') || undefined;
}
