import { type ReactElement, useState } from 'react';
import { MoveMoneySheet } from '@/components/buckets/MoveMoneySheet';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { Shortfall } from '@/core/features/bills/spreading';
import { balances } from '@/core/features/buckets/balances';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

const SOURCES: Bucket[] = ['save', 'goals', 'invest'];

export function ShortfallNotice({ billsCents, shareCents }: Shortfall): ReactElement {
  const money = useMoney();
  const held = balances(useLedger());
  const source = SOURCES.find((bucket) => held[bucket] > 0);
  const [from, setFrom] = useState<Bucket | null>(null);
  return (
    <>
      <Notice
        icon="alert-circle-outline"
        title="Bills cost more than Spend gets"
        body={`They come to ${money(billsCents, formatMoneyShort)} a month, and Spend gets about ${money(shareCents, formatMoneyShort)}.`}
      >
        <Button small label="Change split" onPress={() => router.navigate('/split')} />
        {source && <Button small kind="secondary" label="Move money" onPress={() => setFrom(source)} />}
      </Notice>
      {from && <MoveMoneySheet from={from} onClose={() => setFrom(null)} />}
    </>
  );
}

async function stopSpreading(): Promise<void> {
  if (!(await act('bills.choose', { spreadsBills: false }))) return;
  showToast('Bills now count only when they’re due.', () => act('bills.choose', { spreadsBills: true }));
}

export function SpreadingNotice({ title }: TodoOf<'spreading'>): ReactElement {
  return (
    <Notice
      icon="lock-closed-outline"
      title={title}
      body="A share is set aside from every paycheck, so the money is there when a big bill is due."
    >
      <Button small label="Sounds good" onPress={() => void act('bills.choose', { spreadsBills: true })} />
      <Button small kind="secondary" label="Turn it off" onPress={() => void stopSpreading()} />
    </Notice>
  );
}

export function BillsOffer({ title }: TodoOf<'billsOffer'>): ReactElement {
  return (
    <Notice
      icon="receipt-outline"
      title={title}
      body="Add your phone, car or rent, and Safe to Spend will leave room for it."
    >
      <Button small label="Add a bill" onPress={() => router.navigate('/bill-form')} />
      <Button
        small
        kind="secondary"
        label="No bills"
        onPress={() => void act('bills.choose', { hasNoBills: true })}
      />
    </Notice>
  );
}
