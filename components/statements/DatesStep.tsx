import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { dayOfMonth, yearOf } from '@/core/basics/time/day';
import { monthName } from '@/core/basics/time/monthNames';
import type { DateOrder } from '@/core/basics/time/parseDay';
import type { Problem } from '@/core/features/statements/read/reading';
import { IMPORT_TITLE } from './importWords';

interface DatesStepProps {
  problem: Extract<Problem, { kind: 'dates' }>;
  onBack: () => void;
  onAnswer: (order: DateOrder) => void;
}

export function DatesStep({ problem, onBack, onAnswer }: DatesStepProps): ReactElement {
  return (
    <Screen title={IMPORT_TITLE} onBack={onBack}>
      <Notice icon="calendar-outline" title="One question about dates" body={problem.message}>
        {problem.choices.map(({ order, day }) => (
          <Button
            key={order}
            small
            kind="secondary"
            label={`${monthName(day)} ${dayOfMonth(day)}, ${yearOf(day)}`}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Notice>
    </Screen>
  );
}
