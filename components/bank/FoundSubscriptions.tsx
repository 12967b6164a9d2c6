import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { dismissedSubscriptions, foundSubscriptions } from '@/core/features/bank/figures';
import { intervalOf } from '@/core/features/bank/patterns';
import type { DetectedSubscription } from '@/core/features/bank/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { choose } from '@/components/ui/Confirm';
import { billTypedFor } from '@/core/features/bank/keep';
import { space } from '@/src/theme/scales';
import { DismissedSubscriptions } from './DismissedSubscriptions';

const INTERVAL_NAMES = { week: 'Weekly', two_weeks: 'Every two weeks', month: 'Monthly', year: 'Yearly' };

function Found({ subscription }: { subscription: DetectedSubscription }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { id, merchant, amountCents, intervalDays, lastSeen } = subscription;

  const answer = async (state: 'kept' | 'dismissed'): Promise<void> => {
    if (!(await act('bank.answerSubscription', { id, state, billId: null }))) return;
    showToast(state === 'kept' ? `${merchant} is now one of your bills.` : `Dismissed ${merchant}.`, () =>
      act('bank.answerSubscription', { id, state: 'new' }),
    );
  };

  const keep = async (): Promise<void> => {
    const bill = billTypedFor(ledger, subscription)?.bill;
    const isIt =
      bill &&
      (await choose({
        title: `Is this your ${bill.name} bill?`,
        body: `You already have it at ${money(bill.amountCents)}. ${merchant} charges ${money(amountCents)}.`,
        yes: 'Yes, same bill',
        no: 'No, add another',
      }));
    if (isIt === null) return;
    if (!bill || !isIt) return answer('kept');
    if (await act('bank.answerSubscription', { id, state: 'kept', billId: bill.id }))
      showToast(`${merchant}’s charges will check off ${bill.name}.`);
  };

  return (
    <Card testID="found-subscription" style={styles.card}>
      <ListRow
        icon="repeat-outline"
        title={merchant}
        caption={`${INTERVAL_NAMES[intervalOf(intervalDays)]} · last charged ${shortDate(lastSeen, today)}`}
        value={money(amountCents)}
      />
      <Row wrap gap="sm" style={styles.answers}>
        <Button
          small
          label={`Keep ${merchant}`}
          text="Keep"
          style={styles.answer}
          onPress={() => void keep()}
        />
        <Button
          small
          kind="secondary"
          label={`Dismiss ${merchant}`}
          text="Dismiss"
          style={styles.answer}
          onPress={() => void answer('dismissed')}
        />
      </Row>
    </Card>
  );
}

export function FoundSubscriptions(): ReactElement | null {
  const ledger = useLedger();
  const found = foundSubscriptions(ledger);
  const dismissed = dismissedSubscriptions(ledger);
  if (found.length + dismissed.length === 0) return null;
  return (
    <Section title="Found subscriptions">
      {found.map((subscription) => (
        <Found key={subscription.id} subscription={subscription} />
      ))}
      {found.length > 0 && (
        <Footnote>
          Keep adds it to your bills. Dismiss only hides it here, and doesn’t cancel anything.
        </Footnote>
      )}
      {dismissed.length > 0 && <DismissedSubscriptions subscriptions={dismissed} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  answers: { paddingHorizontal: space.card, paddingBottom: space.card },
  answer: { flexGrow: 1, minWidth: '45%' },
});
