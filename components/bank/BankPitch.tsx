import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListCard, ListRow } from '@/components/ui/List';

/** What linking is for, until a bank is linked. */
export function BankPitch(): ReactElement {
  return (
    <Column>
      <EmptyState
        icon="business-outline"
        title="Let your bank do the typing"
        body="It’s optional. Everything works by hand too."
      />
      <ListCard>
        <ListRow icon="cash-outline" title="Paychecks, spotted" caption="Split each one with a tap" />
        <ListRow icon="cart-outline" title="Purchases, logged" caption="Safe to Spend keeps up by itself" />
        <ListRow icon="repeat-outline" title="Subscriptions, found" caption="Bills check themselves off" />
      </ListCard>
    </Column>
  );
}
