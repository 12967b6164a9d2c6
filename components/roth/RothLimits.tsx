import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { jobStandings } from '@/core/features/jobs/standings';
import { isAllowance } from '@/core/features/roth/earned';
import type { RothYear } from '@/core/features/roth/rothYear';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

/** Someone who is paid more than this is not asked. Their job's settings have the same switch. */
const LARGE_ALLOWANCE_CENTS = 20_000;

export function RothLimits({ year }: { year: RothYear }): ReactElement {
  const money = useMoney();
  const { taxYear, limitCents, grossCents, takeHomeCents } = year;
  const [only, ...otherJobs] = jobStandings(useLedger());
  const lastPay = otherJobs.length === 0 ? only?.paychecks.at(-1) : undefined;
  const mayBeAllowance =
    only &&
    lastPay &&
    grossCents === null &&
    (only.job.isAllowance ||
      (lastPay.amountCents <= LARGE_ALLOWANCE_CENTS && !isAllowance(lastPay, only.job)));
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
        {mayBeAllowance && (
          <SwitchRow
            icon="home-outline"
            label="My pay is an allowance"
            hint="An allowance isn’t earned income"
            value={only.job.isAllowance}
            onChange={(isOn) => void act('job.edit', { id: only.job.id, isAllowance: isOn })}
          />
        )}
      </ListCard>
      {grossCents === null && takeHomeCents > 0 && (
        <Footnote>
          You log take-home pay. Pay before tax is what counts, so your real room is likely bigger.
        </Footnote>
      )}
    </Section>
  );
}
