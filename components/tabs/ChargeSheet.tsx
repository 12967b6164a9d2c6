import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { Transaction } from '@/core/features/spending/records';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { SplitSheet } from './SplitSheet';

/** Splits a charge or, when that has been done, shows who shares it. */
export default function ChargeSheet({
  charge,
  onClose,
}: {
  charge: Transaction;
  onClose: () => void;
}): ReactElement {
  const money = useMoney();
  const shares = sharesOfCharge(useLedger(), charge.id);
  const [wasSplit] = useState(shares.length > 0);
  if (!wasSplit) return <SplitSheet charge={charge} onClose={onClose} />;

  async function unsplit(): Promise<void> {
    onClose();
    const ids = shares.map(({ item }) => item.id);
    const forEach = (name: 'tabItem.delete' | 'tabItem.restore') =>
      Promise.all(ids.map((id) => act(name, { id })));
    if ((await forEach('tabItem.delete')).every(Boolean))
      showToast('Split removed.', () => forEach('tabItem.restore'));
  }

  return (
    <Sheet title="Already split" onClose={onClose}>
      <Text tone="muted">{`${charge.merchant}, ${money(charge.amountCents)}, is on these tabs.`}</Text>
      <ListCard>
        {shares.map(({ person, item }) => (
          <ListRow key={item.id} icon="person-outline" title={person.name} value={money(item.amountCents)} />
        ))}
      </ListCard>
      <Button kind="danger" label="Remove the split" onPress={() => void unsplit()} />
    </Sheet>
  );
}
