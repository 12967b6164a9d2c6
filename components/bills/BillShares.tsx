import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { countOf } from '@/core/basics/text/countOf';
import type { BillShare } from '@/core/features/period/billShares';
import { useMoney } from '@/src/store/profile';

const MOST_NAMED = 2;

/** What a paycheck puts toward bills. It closes a card, under a divider. */
export function BillShares({ shares }: { shares: BillShare[] }): ReactElement | null {
  const money = useMoney();
  if (shares.length === 0) return null;
  const total = shares.reduce((cents, { addedCents }) => cents + addedCents, 0);
  const named = shares.slice(0, MOST_NAMED).map(({ bill: { name, amountCents }, heldCents, ofCents }) => {
    if (heldCents >= ofCents) return `${name}: covered`;
    // Earlier due dates that are still unpaid are held whole.
    const progress = `${money(amountCents - (ofCents - heldCents), formatMoneyShort)} of ${money(amountCents, formatMoneyShort)}`;
    return `${name}: ${progress}${ofCents > amountCents ? ' for the next one' : ''}`;
  });
  const more = shares.length > MOST_NAMED ? [countOf(shares.length - MOST_NAMED, 'more bill')] : [];
  return (
    <>
      <Divider />
      <Row testID="bill-shares">
        <Icon name="lock-closed-outline" size={18} tone="muted" />
        <Column grow gap="xs">
          <Text
            variant="label"
            style={layout.shrink}
          >{`${money(total)} of Spend is set aside for bills`}</Text>
          <Text variant="caption" tone="muted">
            {[...named, ...more].join(' · ')}
          </Text>
        </Column>
      </Row>
    </>
  );
}
