import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import type { FieldProps } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { MoneyField } from '@/components/ui/TextField';

/** The amount as typed, or null for someone who has no card. */
export function CardDebtField({
  value,
  onChange,
  error,
}: Omit<FieldProps<string | null>, 'label'>): ReactElement {
  const hasCard = value !== null;
  return (
    <Column gap="sm">
      <Row>
        <Chip
          icon={hasCard ? 'checkmark' : 'card-outline'}
          label="I use a credit card too"
          role="checkbox"
          aria-checked={hasCard}
          chosen={hasCard}
          onPress={() => onChange(hasCard ? null : '')}
        />
      </Row>
      {hasCard && (
        <MoneyField label="What do you owe on it now?" value={value} error={error} onChange={onChange} />
      )}
    </Column>
  );
}
