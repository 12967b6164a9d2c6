import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { RothYear } from '@/core/features/roth/rothYear';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';

export function RothLimits({ year }: { year: RothYear }): ReactElement {
  const money = useMoney();
  const { taxYear, limitCents, grossCents, takeHomeCents } = year;
  const editGross = (): void => router.navigate('/roth-income', { taxYear: String(taxYear) });
  return (
    <Section title="Your max is the lower one">
      {grossCents !== null && grossCents < takeHomeCents && (
        <Notice
          icon="refresh-outline"
          title="Your pay before tax looks out of date"
          body={`You’ve logged ${money(takeHomeCents)} of take-home pay, which is more. Your max may be higher.`}
        >
          <Button small label="Update it" onPress={editGross} />
        </Notice>
      )}
      <ListCard>
        <ListRow
          testID="roth-limit"
          icon="business-outline"
          title="Yearly limit"
          caption="Set by the IRS, under age 50"
          value={limitCents === null ? 'Not set' : formatMoneyShort(limitCents)}
        />
        <ListRow
          testID="roth-earned"
          icon="briefcase-outline"
          title="Earned income"
          caption={grossCents === null ? 'Paychecks and side gigs' : 'Before tax, as you entered it'}
          value={money(year.earnedCents, formatMoneyShort)}
        />
        <ListRow
          icon="create-outline"
          title={grossCents === null ? 'Enter pay before tax' : 'Change pay before tax'}
          onPress={editGross}
        />
      </ListCard>
      {grossCents === null && (
        <Footnote>
          You log take-home pay. Pay before tax is what counts, so your real room is likely bigger.
        </Footnote>
      )}
    </Section>
  );
}
