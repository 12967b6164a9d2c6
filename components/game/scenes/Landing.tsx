import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { checklistOf } from '@/core/features/game/moves';
import type { Income } from '@/core/features/income/records';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Where an income's celebration ends: the new Safe to Spend, and the moves to make. */
export function Landing({ income }: { income: Income }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const { cents } = safeToSpend(ledger, today);
  const { moves, status, deadline } = checklistOf(ledger, income, today);
  const isPayday = income.kind === 'paycheck';
  return (
    <Card>
      <Column center gap="xs">
        <Text variant="overline" tone="link">
          Now safe to spend
        </Text>
        <Text variant="figure" tone={cents < 0 ? 'danger' : 'text'} center>
          {cents < 0 ? `over by ${money(Math.abs(cents))}` : money(cents)}
        </Text>
      </Column>
      {status === 'open' && !income.returnedTo && (
        <>
          <Divider />
          <Row>
            <IconBadge name={isPayday ? 'flame-outline' : 'checkmark-done-outline'} />
            <Column grow gap="xs">
              <Text variant="row">{countOf(moves.length, 'move')} to make</Text>
              <Text variant="caption" tone="muted">
                {isPayday
                  ? `Finish by ${weekdayDate(deadline, today)} for your streak.`
                  : 'Check off on Home once the money is moved.'}
              </Text>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}
