import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { type Destination, destinationOf } from '@/core/features/tabs/repayments';
import { isRepayment, type TabEntry } from '@/core/features/tabs/tabs';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

function destinationNote(destination: Destination): string {
  if (destination === 'nowhere') return '';
  return destination === 'split' ? ' · Extra Money' : ` · Back to ${BUCKET_NAMES[destination]}`;
}

export function TabEntryRow({ entry }: { entry: TabEntry }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const date = friendlyDate(entry.date, useToday());
  const params = { id: entry.id };

  return isRepayment(entry) ? (
    <ListRow
      icon="cash-outline"
      title="Paid you back"
      caption={date + destinationNote(destinationOf(ledger, entry.id))}
      value={`−${money(entry.amountCents)}`}
      valueTone="good"
      onPress={() => router.navigate('/repayment', params)}
    />
  ) : (
    <ListRow
      icon={entry.recurringBillId ? 'home-outline' : entry.sourceTxnId ? 'people-outline' : 'receipt-outline'}
      title={entry.description}
      caption={date}
      value={money(entry.amountCents)}
      onPress={() => router.navigate('/tab-item', params)}
    />
  );
}
