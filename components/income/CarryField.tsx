import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/Chips';
import type { Cents } from '@/core/money/formatMoney';
import type { CarryAnswer, LeftoverChoice } from '@/core/period/carryChoices';
import { useMoney } from '@/src/store/profile';
import { carryQuestion } from './carryQuestion';

interface CarryFieldProps {
  cents: Cents;
  chosen: LeftoverChoice | null;
  onAnswer: (answer: CarryAnswer) => void;
}

export function CarryField({ cents, chosen, onAnswer }: CarryFieldProps): ReactElement | null {
  const { title, question, options } = carryQuestion(cents, useMoney());
  if (cents === 0) return null;
  return (
    <ChipField
      label={title}
      hint={chosen ? undefined : question}
      options={options.map(({ answer, label }) => ({ value: answer, label }))}
      value={options.find(({ value }) => value === chosen)?.answer}
      onChange={onAnswer}
    />
  );
}
