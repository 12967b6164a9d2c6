import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/Chips';
import { Divider } from '@/components/ui/List';
import { Pair } from '@/components/ui/Pair';
import { Text } from '@/components/ui/Text';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Expected } from '@/core/features/balanceCheck/expected';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export type Surplus = 'correction' | 'paycheck' | 'gift';

const SURPLUSES: { value: Surplus; label: string }[] = [
  { value: 'correction', label: 'Just a correction' },
  { value: 'paycheck', label: 'A paycheck' },
  { value: 'gift', label: 'Extra Money' },
];

interface GapPreviewProps {
  expected: Expected;
  /** Null until an amount is typed. */
  gapCents: Cents | null;
  surplus: { value: Surplus; onChange: (surplus: Surplus) => void };
}

function Line({ label, amount, strong }: { label: string; amount: string; strong?: boolean }): ReactElement {
  return (
    <Pair>
      <Text variant={strong ? 'row' : undefined} tone={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={strong ? 'section' : 'amount'}>{amount}</Text>
    </Pair>
  );
}

/** What the account should hold, and what the typed amount does to the figure. */
export function GapPreview({ expected, gapCents, surplus }: GapPreviewProps): ReactElement {
  const money = useMoney();
  const { billsCents } = safeToSpend(useLedger(), useToday());
  const parts: [string, Cents][] = [
    ['Moves you haven’t checked off', expected.unmovedCents],
    ['Owed on a card', expected.onCardsCents],
    ['Your other buckets', expected.alsoHeldCents],
  ];
  const afterCents = expected.spendCents + (gapCents ?? 0) - billsCents;
  const isIncome = gapCents !== null && gapCents > 0 && surplus.value !== 'correction';
  return (
    <>
      <Card>
        <Line label="In Spend, by your entries" amount={money(expected.spendCents)} />
        {parts.map(
          ([label, cents]) => cents !== 0 && <Line key={label} label={label} amount={money(cents)} />,
        )}
        {gapCents !== null && (
          <>
            <Divider />
            <Line
              label={
                gapCents < 0
                  ? 'Unlogged spending'
                  : gapCents > 0
                    ? 'More than expected'
                    : 'It matches. Difference'
              }
              amount={money(Math.abs(gapCents))}
            />
            {!isIncome && (
              <Line
                strong
                label={afterCents < 0 ? 'You’ll be over by' : 'Safe to Spend will be'}
                amount={money(Math.abs(afterCents))}
              />
            )}
          </>
        )}
      </Card>
      {gapCents !== null && gapCents > 0 && (
        <ChipField label="What was the extra?" options={SURPLUSES} {...surplus} />
      )}
    </>
  );
}
