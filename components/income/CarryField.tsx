import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { CarryAnswer, LeftoverChoice } from '@/core/features/period/carryChoices';
import { type Carry, saveShortfall } from '@/core/features/period/saveShortfall';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { carryQuestion } from './carryQuestion';

interface CarryFieldProps extends Carry {
  chosen: LeftoverChoice | null;
  /** While no amount is typed, every paycheck would fall short. */
  quiet?: boolean;
  onAnswer: (answer: CarryAnswer) => void;
}

export function CarryField({ chosen, quiet, onAnswer, ...carry }: CarryFieldProps): ReactElement | null {
  const shortCents = saveShortfall(useLedger(), carry);
  const { title, question, warning, options } = carryQuestion(carry.cents, shortCents, useMoney());
  if (carry.cents === 0) return null;
  return (
    <Column gap="sm">
      <ChipField
        label={title}
        hint={chosen ? undefined : question}
        options={options.map(({ answer, label }) => ({ value: answer, label }))}
        value={options.find(({ value }) => value === chosen)?.answer}
        onChange={onAnswer}
      />
      {warning !== '' && chosen !== 'spend' && !quiet && (
        <Text variant="label" tone={chosen ? 'danger' : 'muted'}>
          {warning}
        </Text>
      )}
    </Column>
  );
}
