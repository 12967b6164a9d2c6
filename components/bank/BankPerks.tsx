import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';

export function BankPerks(): ReactElement {
  return (
    <ListCard>
      <ListRow icon="cash-outline" title="Paychecks, spotted" caption="Split each one with a tap" />
      <ListRow icon="card-outline" title="Purchases, logged" caption="Safe to Spend keeps up by itself" />
      <ListRow icon="repeat-outline" title="Subscriptions, found" caption="Bills check themselves off" />
    </ListCard>
  );
}
