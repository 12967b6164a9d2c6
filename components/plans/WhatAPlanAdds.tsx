import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';

export function WhatAPlanAdds(): ReactElement {
  return (
    <Section title="With a linked bank">
      <ListCard>
        <ListRow icon="cash-outline" title="Paychecks are spotted" caption="Split one with a tap" />
        <ListRow icon="card-outline" title="Purchases log themselves" caption="Safe to Spend keeps up" />
        <ListRow
          icon="repeat-outline"
          title="Bills check themselves off"
          caption="And subscriptions are found"
        />
      </ListCard>
    </Section>
  );
}
