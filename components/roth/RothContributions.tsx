import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { ListRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { RothYear } from '@/core/features/roth/rothYear';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function RothContributions({ year }: { year: RothYear }): ReactElement {
  const money = useMoney();
  const today = useToday();
  return (
    <Section title="Contributions">
      {year.contributions.length === 0 ? (
        <Text tone="muted">
          None for {year.taxYear} yet. When you put money in your Roth IRA, add it here.
        </Text>
      ) : (
        <LongList
          items={year.contributions}
          row={({ id, date, amountCents, fromInvest }) => (
            <ListRow
              key={id}
              icon={<BucketBadge bucket="invest" />}
              title={friendlyDate(date, today)}
              caption={fromInvest ? 'From Invest' : undefined}
              value={money(amountCents)}
              onPress={() => router.navigate('/roth-contribution', { id })}
            />
          )}
        />
      )}
    </Section>
  );
}
