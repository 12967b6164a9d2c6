import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { type Checklist, checklistOf, isPayday, uncheckedCount } from '@/core/features/game/moves';
import type { Income } from '@/core/features/income/records';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { BillShares } from '@/components/bills/BillShares';
import { billSharesOf } from '@/core/features/period/billShares';
import { useContentWidth, useIsCramped } from '@/src/theme/useIsCramped';
import { fitFigure } from '@/src/theme/fitFigure';
import { space } from '@/src/theme/scales';

const isForStreak = (checklist: Checklist): boolean => isPayday(checklist) && checklist.status === 'open';

function adviceFor(checklist: Checklist, today: Day): string {
  if (isForStreak(checklist)) return `Finish by ${weekdayDate(checklist.deadline, today)} for your streak.`;
  return isPayday(checklist) && checklist.status === 'history'
    ? 'This pay is over a week old, so your streak stays as it is.'
    : 'Check them off once the money is moved.';
}

/** Where an income's celebration ends: the new Safe to Spend, and the moves to make. */
export function Landing({ income }: { income: Income }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const isCramped = useIsCramped();
  const room = useContentWidth() - 2 * space.card;
  const { cents, period } = safeToSpend(ledger, today);
  const checklist = checklistOf(ledger, income.id, today);
  const count = checklist ? uncheckedCount([checklist]) : 0;
  return (
    <Card>
      <Column center gap="xs">
        <Text variant="overline" tone="link" center>
          Now safe to spend
        </Text>
        <Text
          {...fitFigure('figure', money(cents).length, room, 1.3)}
          tone={cents < 0 ? 'danger' : 'text'}
          center
        >
          {cents < 0 ? `over by ${money(Math.abs(cents))}` : money(cents)}
        </Text>
      </Column>
      {income.kind === 'paycheck' && income.date === period.start && (
        <BillShares shares={billSharesOf(ledger, today)} />
      )}
      {checklist && count > 0 && (
        <>
          <Divider />
          <Row>
            {!isCramped && (
              <IconBadge name={isForStreak(checklist) ? 'flame-outline' : 'checkmark-done-outline'} />
            )}
            <Column grow gap="xs">
              <Text variant="row">{countOf(count, 'move')} to make</Text>
              <Text variant="caption" tone="muted">
                {adviceFor(checklist, today)}
              </Text>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}
