import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { carryQuestion, shortfallWords } from '@/components/income/carryQuestion';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { saveShortfall } from '@/core/period/carryPreview';
import { safeToSpend } from '@/core/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Keeps what was left or overspent at payday in view until it is answered. */
export function CarryNotice(): ReactElement | null {
  const ledger = useLedger();
  const { start, carriedCents, carriedTo } = safeToSpend(ledger, useToday()).period;
  const money = useMoney();
  if (start === null || carriedCents === 0 || carriedTo) return null;

  const { title, question, options } = carryQuestion(carriedCents, money);
  const warning = shortfallWords(saveShortfall(ledger, start, carriedCents), money);
  const body = [question, warning, 'We’ll do the same next payday.'].filter(Boolean).join(' ');
  return (
    <Notice icon="swap-horizontal-outline" title={title} body={body}>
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
