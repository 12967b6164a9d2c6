import type { ReactElement } from 'react';
import { FoundSubscriptions } from '@/components/bank/FoundSubscriptions';
import { ShortfallNotice } from '@/components/bills/BillPlanNotices';
import { BillRow } from '@/components/bills/BillRow';
import { Button, IconButton } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { billShortfall } from '@/core/features/bills/spreading';
import { billLists, type BillStanding } from '@/core/features/bills/standings';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const addBill = (): void => router.navigate('/bill-form');
const row = (standing: BillStanding): ReactElement => <BillRow key={standing.bill.id} standing={standing} />;
const section = (title: string, items: BillStanding[]): ReactElement | null =>
  items.length > 0 ? (
    <Section title={title}>
      <LongList items={items} row={row} />
    </Section>
  ) : null;

export default function BillsScreen(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { due, coming, done, monthlyCents } = billLists(ledger, today);
  const { billsCents } = safeToSpend(ledger, today);
  const hasBills = due.length + coming.length + done.length > 0;
  const shortfall = billShortfall(ledger, today);

  return (
    <Screen
      title="Bills & Subscriptions"
      action={hasBills && <IconButton icon="add" label="Add a bill" onPress={addBill} />}
    >
      {hasBills ? (
        <HeroCard
          overline="Set aside for bills"
          figure={money(billsCents)}
          caption={
            (billsCents > 0 ? 'Already taken out of Safe to Spend.' : 'Nothing to set aside right now.') +
            (monthlyCents > 0 ? `\nYour bills come to ${money(monthlyCents)} a month.` : '')
          }
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No bills yet"
          body="Add your phone plan or a subscription, and Safe to Spend will leave room for it."
        >
          <Button small label="Add a bill" onPress={addBill} />
        </EmptyState>
      )}
      {shortfall && <ShortfallNotice {...shortfall} />}
      {section('Due before payday', due)}
      {section('Coming up', coming)}
      <FoundSubscriptions />
      {section('Done for now', done)}
      {hasBills && (
        <MenuRow
          icon="calendar-outline"
          title="What’s coming"
          caption="Five weeks of paydays and bills"
          onPress={() => router.navigate('/coming')}
        />
      )}
    </Screen>
  );
}
