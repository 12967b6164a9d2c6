import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { foundSubscriptions } from '@/core/features/bank/figures';
import { MONTHLY } from '@/core/features/bank/patterns';
import type { DetectedSubscription } from '@/core/features/bank/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const INTERVAL_NAMES: Record<number, string> = {
  7: 'Weekly',
  14: 'Every two weeks',
  [MONTHLY]: 'Monthly',
  365: 'Yearly',
};

function Found({ subscription }: { subscription: DetectedSubscription }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { id, merchant, amountCents, intervalDays, lastSeen } = subscription;

  const answer = async (state: 'kept' | 'dismissed'): Promise<void> => {
    if (!(await act('bank.answerSubscription', { id, state }))) return;
    showToast(state === 'kept' ? `${merchant} is now one of your bills.` : `Dismissed ${merchant}.`, () =>
      act('bank.answerSubscription', { id, state: 'new' }),
    );
  };

  return (
    <Card testID="found-subscription">
      <Row>
        <IconBadge name="repeat-outline" />
        <Column grow gap="xs">
          <Text variant="row">{merchant}</Text>
          <Text variant="caption" tone="muted">
            {INTERVAL_NAMES[intervalDays]} · last charged {shortDate(lastSeen, today)}
          </Text>
        </Column>
        <Text variant="amount">{money(amountCents)}</Text>
      </Row>
      <Row gap="sm">
        <Button
          small
          label={`Keep ${merchant}`}
          text="Keep"
          style={layout.grow}
          onPress={() => void answer('kept')}
        />
        <Button
          small
          kind="secondary"
          label={`Dismiss ${merchant}`}
          text="Dismiss"
          style={layout.grow}
          onPress={() => void answer('dismissed')}
        />
      </Row>
    </Card>
  );
}

export function FoundSubscriptions(): ReactElement | null {
  const found = foundSubscriptions(useLedger());
  if (found.length === 0) return null;
  return (
    <Section title="Found subscriptions">
      {found.map((subscription) => (
        <Found key={subscription.id} subscription={subscription} />
      ))}
      <Footnote>
        Keep adds it to your bills. Dismiss only hides it here, and doesn’t cancel anything.
      </Footnote>
    </Section>
  );
}
