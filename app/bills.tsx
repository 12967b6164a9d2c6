import type { ReactElement } from 'react';
import { FoundSubscriptions } from '@/components/bank/FoundSubscriptions';
import { BillRow } from '@/components/bills/BillRow';
import { Button, IconButton } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { billLists, type BillStanding } from '@/core/features/bills/standings';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const addBill = (): void => router.navigate('/bill-form');
const row = (standing: BillStanding): ReactElement => <BillRow key={standing.bill.id} standing={standing} />;

export default function BillsScreen(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { toPay, settled, monthlyCents } = billLists(ledger, today);
  const { billsCents } = safeToSpend(ledger, today);
  const hasBills = toPay.length + settled.length > 0;

  return (
    <Screen
      title="Bills & Subscriptions"
      action={hasBills && <IconButton icon="add" label="Add a bill" onPress={addBill} />}
    >
      {hasBills ? (
        <HeroCard
          overline="Due before payday"
          figure={money(billsCents)}
          caption={
            (billsCents > 0 ? 'Already taken out of Safe to Spend.' : 'Nothing to set aside right now.') +
            (monthlyCents > 0 ? `\nMonthly bills add up to ${money(monthlyCents)}.` : '')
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
      {toPay.length > 0 && (
        <Section title="To pay">
          <LongList items={toPay} row={row} />
        </Section>
      )}
      <FoundSubscriptions />
      {settled.length > 0 && (
        <Section title="Done for now">
          <LongList items={settled} row={row} />
        </Section>
      )}
    </Screen>
  );
}
