import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { uncountedRows } from '@/core/features/bank/figures';
import type { BankRow } from '@/core/features/bank/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** The deposits that the user left out and the latest transfers, each of which can be counted after all. */
export function UncountedList(): ReactElement | null {
  const today = useToday();
  const money = useMoney();
  const rows = uncountedRows(useLedger(), today);
  if (rows.length === 0) return null;

  const bringBack = ({ id, direction }: BankRow): Promise<boolean> =>
    direction === 'credit'
      ? act('bank.leaveOut', { id, leftOut: false })
      : act('bank.answerTransfer', { rowIds: [id], treatAs: 'spending' });

  return (
    <Section title="Not counted">
      <ListCard>
        {rows.map((row) => {
          const isIn = row.direction === 'credit';
          const why = row.outcome === 'left_out' ? 'Left out' : row.move ? 'Payday move' : 'Transfer';
          const text = isIn ? 'Bring back' : 'Count it';
          return (
            <ListRow
              key={row.id}
              icon={isIn ? 'arrow-down-outline' : 'swap-horizontal-outline'}
              title={row.merchant}
              caption={`${money(row.amountCents)} · ${why} · ${shortDate(row.date, today)}`}
              action={
                <Button
                  small
                  kind="quiet"
                  text={text}
                  label={`${text}: ${money(row.amountCents)}, ${row.merchant}`}
                  onPress={() => void bringBack(row)}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
