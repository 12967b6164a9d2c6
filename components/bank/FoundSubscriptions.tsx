import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

export function FoundSubscriptions(): ReactElement | null {
  const money = useMoney();
  const found = useLedger().where('detectedSubscriptions', 'state', 'new');
  if (found.length === 0) return null;
  return (
    <Section title="Found subscriptions">
      <ListCard>
        {found.map(({ id, merchant, amountCents }) => (
          <ListRow key={id} icon="repeat-outline" title={merchant} value={money(amountCents)} />
        ))}
      </ListCard>
    </Section>
  );
}
