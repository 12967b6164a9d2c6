import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { shortDate } from '@/core/basics/time/dayLabels';
import { reachedOn } from '@/core/features/goals/forecast';
import { paceLabel, paceOf, type PaceStatus, RECENT_DAYS } from '@/core/features/goals/pace';
import { neededPerPayday } from '@/core/features/goals/perPayday';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import { countOf } from '@/core/basics/text/countOf';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { FigureLine } from './FigureLine';
import { PACE_LOOKS } from './goalLook';

const WORDS: Record<PaceStatus, string> = {
  just_started: 'Your pace shows after your first payday.',
  on_pace: 'Keep this up and you’ll get there on time.',
  behind: 'At this speed it lands after your date. You can move the date any time.',
  no_date: 'No rush. Add a date to see what each payday needs.',
  due_today: 'Today’s the day you picked. You can finish it or move the date.',
  overdue: 'Your savings are all still here. Pick a new date to see your pace.',
};

export function PaceCard({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const pace = paceOf(ledger, goal, today);
  const perPayday = neededPerPayday(ledger, goal, today);
  const day = reachedOn(ledger, goal, today);
  const isCatchingUp = pace.status === 'behind' && day !== null && day <= (goal.targetDate ?? '');
  const { icon, tone } = PACE_LOOKS[pace.status];
  return (
    <Card testID="goal-pace">
      <Row gap="sm">
        <Icon name={icon} tone={tone} />
        <Text variant="row" tone={tone} style={layout.grow}>
          {paceLabel(pace)}
        </Text>
      </Row>
      <Text tone="muted">
        {isCatchingUp
          ? `Pace looks back ${RECENT_DAYS} days. With your usual pay from here on, you’ll still make your date.`
          : WORDS[pace.status]}
      </Text>
      <Divider />
      {day && <FigureLine label="Should get there" value={shortDate(day, today)} />}
      <FigureLine label="Left to save" value={money(goalProgress(ledger, goal).leftCents)} />
      {perPayday && (
        <FigureLine
          label={`Needed each payday (${countOf(perPayday.paydays, 'payday')})`}
          value={money(perPayday.cents)}
        />
      )}
      {pace.requiredPerDayCents !== null && (
        <FigureLine label="Needed a day" value={money(pace.requiredPerDayCents)} />
      )}
      {pace.status !== 'just_started' && (
        <FigureLine label={`Saved a day, last ${RECENT_DAYS} days`} value={money(pace.actualPerDayCents)} />
      )}
    </Card>
  );
}
