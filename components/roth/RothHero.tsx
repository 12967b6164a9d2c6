import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { RothYear } from '@/core/features/roth/rothYear';
import { deadlineFor } from '@/core/features/roth/taxYears';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export const ceilingName = ({ capCents, limitCents }: RothYear): string =>
  capCents !== null && capCents === limitCents ? 'the yearly limit' : 'your earned income';

export function RothHero({ year }: { year: RothYear }): ReactElement {
  const money = useMoney();
  const today = useToday();
  const { taxYear, capCents, roomCents, overCents } = year;
  const deadline = deadlineFor(taxYear);
  const room = capCents === 0 ? 'Room opens up as you earn' : `${money(roomCents)} of room left`;
  return (
    <Column>
      <HeroCard
        overline={`Put in for ${taxYear}`}
        figure={money(year.contributedCents)}
        caption={
          capCents === null ? undefined : `of ${money(capCents, formatMoneyShort)}, ${ceilingName(year)}`
        }
      >
        {capCents !== null && (
          <>
            <ProgressBar onHero share={year.share} label={`Roth IRA progress for ${taxYear}`} />
            <Text variant="caption" tone="onHeroMuted">
              {today > deadline ? 'Closed' : `${room} · open until`} {shortDate(deadline, today)}
            </Text>
          </>
        )}
      </HeroCard>
      {capCents === null && (
        <Notice
          icon="time-outline"
          title={`No limit for ${taxYear} yet`}
          body="It will show here once it’s added. You can still log contributions."
        />
      )}
      {overCents > 0 && (
        <Notice
          urgent
          icon="alert-circle-outline"
          title={`${money(overCents)} over ${ceilingName(year)}`}
          body="Going over can mean extra tax. The company that holds your Roth IRA can tell you more."
        />
      )}
    </Column>
  );
}
