import type { ReactElement } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { HeroCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { transferEntry } from '@/core/features/activity/entries';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export default function TransferDetails({ id }: { id: string }): ReactElement {
  const transfer = useOpenedRow('transfers', id);
  const today = useToday();
  const money = useMoney();
  const ledger = useLedger();
  const entry = transfer && transferEntry(ledger, transfer, null);
  if (!entry) return <Gone title="Moved money" />;
  return (
    <Screen title={entry.title}>
      <HeroCard
        overline={entry.caption}
        figure={money(entry.cents)}
        caption={friendlyDate(entry.date, today)}
      />
      <DeleteButton kind="transfer" id={entry.id} />
    </Screen>
  );
}
