import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { expenseTitle, type Transaction } from '@/core/features/spending/records';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { removeShares } from './removeShares';
import { SplitSheet, type SplitSheetProps } from './SplitSheet';

/** Splits a charge or, when that has been done, shows who shares it. */
export default function ChargeSheet(props: SplitSheetProps & { charge: Transaction }): ReactElement {
  const { charge, onClose } = props;
  const money = useMoney();
  const shares = sharesOfCharge(useLedger(), charge.id);
  const [wasSplit] = useState(shares.length > 0);
  if (!wasSplit) return <SplitSheet {...props} />;

  async function unsplit(): Promise<void> {
    onClose();
    await removeShares(shares, 'Split removed.');
  }

  return (
    <Sheet title="Already split" onClose={onClose}>
      <Text tone="muted">{`${expenseTitle(charge)}, ${money(charge.amountCents)}, is on these tabs.`}</Text>
      <ListCard>
        {shares.map(({ person, item }) => (
          <ListRow key={item.id} icon="person-outline" title={person.name} value={money(item.amountCents)} />
        ))}
      </ListCard>
      <Button kind="danger" label="Remove the split" onPress={() => void unsplit()} />
    </Sheet>
  );
}
