import type { ReactElement } from 'react';
import { CATEGORY_ICONS } from '@/components/activity/categoryIcons';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Compared, SpendingReport } from '@/core/features/insights/report';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';

const TOP_PLACES = 5;

/** Categories and top places, each against the span before and each opening its entries. */
export function Breakdown({ report }: { report: SpendingReport }): ReactElement {
  const money = useMoney();
  const { unit, from } = report.span;

  const caption = (first: string, { cents, beforeCents }: Compared<{ cents: Cents }>): string => {
    if (beforeCents === null) return first;
    const change = cents - beforeCents;
    return `${first} · ${change === 0 ? 'No change' : `${change > 0 ? 'Up' : 'Down'} ${money(Math.abs(change))}`}`;
  };

  return (
    <>
      <Section title="By category">
        <ListCard>
          {report.categories.map((total) => (
            <ListRow
              key={total.category}
              icon={<BucketBadge bucket="spend" name={CATEGORY_ICONS[total.category]} />}
              title={CATEGORY_NAMES[total.category]}
              caption={caption(`${Math.round((100 * total.cents) / report.cents)}%`, total)}
              value={money(total.cents)}
              valueTone={total.cents > 0 ? 'text' : 'muted'}
              onPress={() => router.navigate('/spending-entries', { unit, from, category: total.category })}
            />
          ))}
        </ListCard>
      </Section>
      {report.merchants.length > 0 && (
        <Section title="Top places">
          <ListCard>
            {report.merchants.slice(0, TOP_PLACES).map((total) => (
              <ListRow
                key={total.key}
                icon="storefront-outline"
                title={total.name}
                caption={caption(total.count === 1 ? 'Once' : `${total.count} times`, total)}
                value={money(total.cents)}
                onPress={() => router.navigate('/spending-entries', { unit, from, place: total.name })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
