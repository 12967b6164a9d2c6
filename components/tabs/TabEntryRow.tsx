import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { TabItem } from '@/core/features/tabs/records';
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

function iconOf({ isPayback, amountCents, recurringBillId, sourceTxnId }: TabItem): IconName {
  if (isPayback) return 'arrow-redo-outline';
  if (amountCents < 0) return 'hand-left-outline';
  return recurringBillId ? 'home-outline' : sourceTxnId ? 'people-outline' : 'receipt-outline';
}

export function TabEntryRow({ entry }: { entry: TabEntry }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const date = friendlyDate(entry.date, useToday());
  const params = { id: entry.id };

  if (isRepayment(entry)) {
    return (
      <ListRow
        icon="cash-outline"
        title="Paid you back"
        caption={date + destinationNote(destinationOf(ledger, entry.id))}
        value={`−${money(entry.amountCents)}`}
        valueTone="good"
        onPress={() => router.navigate('/repayment', params)}
      />
    );
  }
  const paidWith = entry.isPayback ? ledger.get('transactions', entry.sourceTxnId ?? '') : undefined;
  const note = paidWith
    ? ` · From ${BUCKET_NAMES[paidWith.bucket]}`
    : entry.amountCents < 0
      ? ' · You owe'
      : '';
  return (
    <ListRow
      icon={iconOf(entry)}
      title={entry.description}
      caption={date + note}
      value={money(Math.abs(entry.amountCents))}
      valueTone={entry.isPayback ? 'good' : entry.amountCents < 0 ? 'danger' : 'text'}
      onPress={() =>
        paidWith ? router.navigate('/expense/:id', { id: paidWith.id }) : router.navigate('/tab-item', params)
      }
    />
  );
}
