import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { sumCents } from '@/core/basics/money/sum';
import { readMerchant } from '@/core/features/bank/merchant';
import type { FileLine } from '@/core/features/statements/read/reading';
import { useMoney } from '@/src/store/profile';

const EXAMPLES = 2;

function examplesOf(lines: FileLine[]): string {
  const names = [...new Set(lines.slice(0, 10).map(({ descriptor }) => readMerchant(descriptor).name))];
  return names.length > 0 ? `Like ${names.slice(0, EXAMPLES).join(' and ')}` : 'None';
}

/** Banks disagree on which sign is money out, so the reading is shown with names that the user will know. */
export function Directions({ lines, onSwap }: { lines: FileLine[]; onSwap: () => void }): ReactElement {
  const money = useMoney();
  const sides = [
    { title: 'Money out', own: lines.filter(({ amountCents }) => amountCents < 0) },
    { title: 'Money in', own: lines.filter(({ amountCents }) => amountCents > 0) },
  ];
  return (
    <Card tinted>
      <Row wrap style={styles.sides}>
        {sides.map(({ title, own }) => (
          <Column key={title} gap="xs" style={styles.side}>
            <Text variant="overline" tone="muted">
              {title}
            </Text>
            <Text variant="section">{money(Math.abs(sumCents(own)))}</Text>
            <Text variant="caption" tone="muted">
              {examplesOf(own)}
            </Text>
          </Column>
        ))}
      </Row>
      <Button
        small
        kind="secondary"
        icon="swap-horizontal-outline"
        label="Wrong way round? Swap them"
        onPress={onSwap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'flex-start' },
  side: { flexGrow: 1, flexBasis: 120 },
});
