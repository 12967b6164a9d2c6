import type { ReactElement } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { SharedBillNote } from '@/components/tabs/SharedBillNote';
import { Button, IconButton } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { LongList } from '@/components/ui/LongList';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { repeatLabel, standingLabel } from '@/core/features/bills/labels';
import type { Bill } from '@/core/features/bills/records';
import { paymentHistory, billStandingOf } from '@/core/features/bills/standings';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { settleBill } from './billActions';
import { PaymentRow } from './PaymentRow';
import { SetAsideBar } from './SetAsideBar';

export function BillDetails({ bill }: { bill: Bill }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const standing = billStandingOf(ledger, bill, today);
  const history = paymentHistory(ledger, bill);
  const { nextDueOn, settledBy } = standing;
  const { id } = bill;

  const actions = nextDueOn && (
    <Column>
      <Row wrap>
        <Button
          kind={settledBy ? 'secondary' : 'primary'}
          label={settledBy ? `Mark ${shortDate(nextDueOn, today)} paid` : 'Mark paid'}
          style={layout.widen}
          onPress={() => void settleBill('pay', bill, nextDueOn)}
        />
        <Button kind="secondary" label="Skip" onPress={() => void settleBill('skip', bill, nextDueOn)} />
      </Row>
      <Footnote>Marking it paid logs an expense from Spend. The app doesn’t pay it for you.</Footnote>
    </Column>
  );

  return (
    <Screen
      title={bill.name}
      action={
        <IconButton
          icon="create-outline"
          label="Edit bill"
          onPress={() => router.navigate('/bill-form', { id })}
        />
      }
    >
      <HeroCard
        overline={repeatLabel(bill)}
        figure={money(bill.amountCents)}
        caption={standingLabel(standing, today)}
      >
        {standing.setAsideCents > 0 && <SetAsideBar standing={standing} onHero />}
      </HeroCard>
      {!settledBy && actions}
      <SharedBillNote billId={id} />
      {history.length > 0 && (
        <Section title="History">
          <LongList items={history} row={(payment) => <PaymentRow key={payment.id} payment={payment} />} />
        </Section>
      )}
      {/* Paying ahead sits elsewhere, so that a double tap cannot pay two months. */}
      {settledBy && actions}
      <DeleteButton kind="bill" id={id} what={bill.name} />
    </Screen>
  );
}
