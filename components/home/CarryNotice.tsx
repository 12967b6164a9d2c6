import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { carryQuestion } from '@/components/income/carryQuestion';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { safeToSpend } from '@/core/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Keeps what was left or overspent at payday in view until it is answered. */
export function CarryNotice(): ReactElement | null {
  const { start, carriedCents, carriedTo } = safeToSpend(useLedger(), useToday()).period;
  const money = useMoney();
  if (start === null || carriedCents === 0 || carriedTo) return null;

  const { title, question, options } = carryQuestion(carriedCents, money);
  return (
    <Notice icon="swap-horizontal-outline" title={title} body={`${question} We’ll do the same next payday.`}>
      {options.map(({ label, answer }) => (
        <Button
          key={label}
          small
          kind="secondary"
          label={label}
          onPress={() => void act('period.answerCarry', { periodStart: start, ...answer })}
        />
      ))}
    </Notice>
  );
}
