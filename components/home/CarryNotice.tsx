import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { carryQuestion } from '@/components/income/carryQuestion';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { saveShortfall } from '@/core/features/period/saveShortfall';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** Keeps what was left or overspent at payday in view until it is answered. */
export function CarryNotice(): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const { start, carriedCents, carriedTo } = safeToSpend(ledger, today).period;
  const money = useMoney();
  if (start === null || carriedCents === 0 || carriedTo) return null;

  const shortCents = saveShortfall(ledger, { payday: start, cents: carriedCents });
  const { title, question, warning, options } = carryQuestion(carriedCents, shortCents, money);
  const body = [carriedCents > 0 && 'It’s in Spend, but not in your figure.', question, warning]
    .filter(Boolean)
    .join(' ');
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
