import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/Chips';
import type { Cents } from '@/core/money/formatMoney';
import type { CarryAnswer, LeftoverChoice } from '@/core/period/carryChoices';
import { saveShortfall } from '@/core/period/carryPreview';
import type { Day } from '@/core/time/day';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { carryQuestion, shortfallWords } from './carryQuestion';

interface CarryFieldProps {
  cents: Cents;
  payday: Day;
  /** Save's share of a paycheck that is not logged yet. */
  incomingSaveCents?: Cents;
  chosen: LeftoverChoice | null;
  onAnswer: (answer: CarryAnswer) => void;
}

export function CarryField({
  cents,
  payday,
  incomingSaveCents,
  chosen,
  onAnswer,
}: CarryFieldProps): ReactElement | null {
  const money = useMoney();
  const { title, question, options } = carryQuestion(cents, money);
  const saveShortCents = saveShortfall(useLedger(), payday, cents, incomingSaveCents);
  const warning = chosen === 'spend' ? '' : shortfallWords(saveShortCents, money);
  if (cents === 0) return null;
  return (
    <ChipField
      label={title}
      hint={`${chosen ? '' : question} ${warning}`.trim() || undefined}
      options={options.map(({ answer, label }) => ({ value: answer, label }))}
      value={options.find(({ value }) => value === chosen)?.answer}
      onChange={onAnswer}
    />
  );
}
