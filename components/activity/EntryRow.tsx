import type { ReactElement, ReactNode } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { IconBadge } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { type Entry, signedCents } from '@/core/features/activity/entries';
import { formatMoney, formatMoneySigned } from '@/core/basics/money/formatMoney';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { startingBalanceId } from '@/core/features/buckets/startingBalance';
import { goalStartedBy } from '@/core/features/goals/upkeep';
import { router } from '@/src/navigation/router';
import { useBudget } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';
import { CATEGORY_ICONS } from './categoryIcons';

/** A starting balance is a bucket's own, or what a goal brought with it. */
function openStart({ id, bucket }: Entry): void {
  const goal = goalStartedBy(useBudget.getState().ledger, id);
  if (goal) router.navigate('/goal-form', { id: goal.id });
  else if (bucket && id === startingBalanceId(bucket)) router.navigate('/starting-balance', { bucket });
  else router.navigate('/transfer/:id', { id });
}

function opener(entry: Entry): (() => void) | undefined {
  const { kind, id } = entry;
  if (kind === 'sweep') return undefined;
  return () => (kind === 'start' ? openStart(entry) : router.navigate(`/${kind}/:id`, { id }));
}

export function EntryRow({
  entry,
  dated,
  trailing,
}: {
  entry: Entry;
  dated?: boolean;
  trailing?: ReactNode;
}): ReactElement {
  const money = useMoney();
  const today = useToday();
  const colors = useColors();
  const { kind, bucket, category, direction } = entry;
  const icon =
    kind === 'income' || !bucket ? (
      <IconBadge name="arrow-down-outline" ink={colors.onPrimary} tint={colors.primary} />
    ) : (
      <BucketBadge bucket={bucket} name={category ? CATEGORY_ICONS[category] : 'swap-horizontal-outline'} />
    );
  return (
    <ListRow
      icon={icon}
      title={entry.title}
      caption={
        dated ? `${friendlyDate(entry.date, today)} · ${entry.caption.split(' · ')[0]}` : entry.caption
      }
      value={money(signedCents(entry), direction === 'across' ? formatMoney : formatMoneySigned)}
      valueTone={direction === 'in' ? 'good' : direction === 'out' ? 'text' : 'muted'}
      onPress={opener(entry)}
      trailing={trailing}
    />
  );
}
