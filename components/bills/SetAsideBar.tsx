import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shareOf } from '@/core/basics/money/sum';
import type { BillStanding } from '@/core/features/bills/standings';
import { useMoney } from '@/src/store/profile';

export function SetAsideBar({
  standing,
  onHero,
}: {
  standing: BillStanding;
  onHero?: boolean;
}): ReactElement {
  const money = useMoney();
  const { bill, setAsideCents } = standing;
  return (
    <Column gap="xs">
      <ProgressBar
        share={shareOf(setAsideCents, bill.amountCents)}
        label={`Set aside for ${bill.name}`}
        onHero={onHero}
      />
      <Text variant="caption" tone={onHero ? 'onHeroMuted' : 'muted'}>
        {`${money(setAsideCents, formatMoneyShort)} of ${money(bill.amountCents, formatMoneyShort)} set aside`}
      </Text>
    </Column>
  );
}
