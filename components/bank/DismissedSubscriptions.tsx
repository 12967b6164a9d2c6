import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import type { DetectedSubscription } from '@/core/features/bank/records';
import { useMoney } from '@/src/store/profile';

export function DismissedSubscriptions({
  subscriptions,
}: {
  subscriptions: DetectedSubscription[];
}): ReactElement {
  const money = useMoney();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return (
      <Button
        small
        kind="quiet"
        label={`Show ${subscriptions.length} dismissed`}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <ListCard>
      {subscriptions.map(({ id, merchant, amountCents }) => (
        <ListRow
          key={id}
          icon="repeat-outline"
          title={merchant}
          caption={`${money(amountCents)} · Dismissed`}
          action={
            <Button
              small
              kind="quiet"
              text="Bring back"
              label={`Bring back ${merchant}`}
              onPress={() => void act('bank.answerSubscription', { id, state: 'new' })}
            />
          }
        />
      ))}
    </ListCard>
  );
}
