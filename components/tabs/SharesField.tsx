import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SegmentField } from '@/components/ui/Chips';
import { type FieldProps, Problem } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Pair } from '@/components/ui/Pair';
import { Text } from '@/components/ui/Text';
import { MoneyField } from '@/components/ui/TextField';
import { formatMoney } from '@/core/basics/money/formatMoney';
import { gapMessage } from '@/core/features/tabs/shares';
import { useLedger } from '@/src/store/budget';
import { PeopleField } from './PeopleField';
import { OWN, parseShare, previewDivision, type ShareDraft, typedShares } from './shareDraft';

const MODES = [
  { value: false, label: 'Equal' },
  { value: true, label: 'Custom' },
];

interface SharesFieldProps extends Omit<FieldProps<ShareDraft>, 'label'> {
  /** The total, as typed. */
  total: string;
}

export function SharesField({ total, value, onChange, error }: SharesFieldProps): ReactElement {
  const ledger = useLedger();
  const { personIds, typed } = value;
  const division = previewDivision(total, value);
  const gap = gapMessage(division);
  const shares = [
    { id: OWN, label: 'Your share', cents: division.ownCents },
    ...division.shares.map(({ personId, cents }) => ({
      id: personId,
      label: `${ledger.peek('people', personId)?.row.name}’s share`,
      cents,
    })),
  ];

  return (
    <Column gap="card">
      <PeopleField
        label="Split with"
        value={value}
        error={personIds.length === 0 ? error : undefined}
        onChange={onChange}
      />
      {personIds.length > 0 && (
        <Column>
          <SegmentField
            label="Shares"
            options={MODES}
            value={typed !== null}
            onChange={(custom) =>
              onChange({ ...value, typed: custom ? (typed ?? typedShares(division)) : null })
            }
          />
          <Card>
            {shares.map(({ id, label, cents }) => {
              const parsed = parseShare(typed?.[id]);
              return typed ? (
                <MoneyField
                  key={id}
                  label={label}
                  value={typed[id] ?? ''}
                  error={error && !parsed.ok ? parsed.message : undefined}
                  onChange={(text) => onChange({ ...value, typed: { ...typed, [id]: text } })}
                />
              ) : (
                <Pair key={id}>
                  <Text>{label}</Text>
                  <Text variant="amount">{formatMoney(cents)}</Text>
                </Pair>
              );
            })}
          </Card>
          <Problem>{error}</Problem>
          {typed && !error && (
            <Text variant="label" tone={gap ? 'danger' : 'good'} aria-live="polite">
              {gap ?? 'The shares add up.'}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}
