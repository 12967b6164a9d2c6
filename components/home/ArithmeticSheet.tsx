import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { CarryField } from '@/components/income/CarryField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatMoney, formatMoneySigned } from '@/core/basics/money/formatMoney';
import { arithmeticOf } from '@/core/features/period/arithmetic';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export default function ArithmeticSheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const figure = safeToSpend(useLedger(), today);
  const money = useMoney();
  const { cents, perDayCents, daysToPayday } = figure;
  const { start, carriedCents, carriedTo } = figure.period;

  return (
    <Sheet title="How it adds up" onClose={onClose}>
      <Card>
        {arithmeticOf(figure, today).map((line, index) => (
          <Row key={index}>
            <Text style={layout.grow}>{line.label}</Text>
            <Text variant="amount">{money(line.cents, formatMoneySigned)}</Text>
          </Row>
        ))}
        <Divider />
        <Row>
          <Text variant="row" style={layout.grow}>
            Safe to Spend
          </Text>
          <Text variant="section" tone={cents < 0 ? 'danger' : 'text'}>
            {money(cents, formatMoney)}
          </Text>
        </Row>
      </Card>
      {perDayCents !== null && daysToPayday !== null && (
        <Footnote icon="calendar-outline">{`That’s ${money(perDayCents)} a day for the ${countOf(daysToPayday, 'day')} until payday.`}</Footnote>
      )}
      {start !== null && (
        <CarryField
          cents={carriedCents}
          payday={start}
          chosen={carriedTo}
          onAnswer={(answer) => void act('period.answerCarry', { periodStart: start, ...answer })}
        />
      )}
      <Button
        kind="secondary"
        label="Change next payday"
        onPress={() => {
          onClose();
          router.navigate('/next-payday');
        }}
      />
    </Sheet>
  );
}
