import { type ReactElement, useState } from 'react';
import { ChipField, SegmentField } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { isComplete } from '@/core/features/statements/read/columns';
import type { Layout, MainColumns } from '@/core/features/statements/read/reading';
import { Step } from './Step';

const LABELS: Record<keyof MainColumns, string> = {
  date: 'Date',
  description: 'Shop or person',
  amount: 'Amount',
  out: 'Money out',
  in: 'Money in',
};
const SHAPES = [
  { value: false, label: 'One column' },
  { value: true, label: 'Out and in apart' },
];
const EXAMPLE_LENGTH = 24;

interface ColumnsStepProps {
  layout: Layout;
  /** What was unclear, unless the user came by choice. */
  message?: string;
  onBack: () => void;
  onAnswer: (columns: MainColumns) => void;
}

export function ColumnsStep({ layout, message, onBack, onAnswer }: ColumnsStepProps): ReactElement {
  const [chosen, setChosen] = useState(layout.chosen);
  const [isPair, setPair] = useState(chosen.out !== undefined);
  const options = layout.columns.flatMap(({ heading, example }, value) =>
    example
      ? { value, label: `${heading || `Column ${value + 1}`}: ${example.slice(0, EXAMPLE_LENGTH)}` }
      : [],
  );
  const money: (keyof MainColumns)[] = isPair ? ['out', 'in'] : ['amount'];
  const columns: MainColumns = Object.fromEntries(
    (['date', 'description', ...money] as const).map((role) => [role, chosen[role]]),
  );
  const field = (role: keyof MainColumns): ReactElement => (
    <ChipField
      key={role}
      label={LABELS[role]}
      options={options}
      value={chosen[role]}
      onChange={(column) => {
        const others = Object.entries(chosen).filter(([, other]) => other !== column);
        setChosen({ ...Object.fromEntries(others), [role]: column });
      }}
    />
  );

  return (
    <Step
      label="See the preview"
      isReady={isComplete(columns)}
      onNext={() => onAnswer(columns)}
      onBack={onBack}
    >
      <Notice
        icon="grid-outline"
        title="Which column is which?"
        body={`${message ?? ''} Your answer is kept for the next file like this one.`.trim()}
      />
      {field('date')}
      {field('description')}
      <SegmentField
        label="How are the amounts laid out?"
        options={SHAPES}
        value={isPair}
        onChange={setPair}
      />
      {money.map(field)}
    </Step>
  );
}
