import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { CarryField } from '@/components/income/CarryField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Divider } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatMoney, formatMoneyShort, formatMoneySigned } from '@/core/basics/money/formatMoney';
import { arithmeticOf } from '@/core/features/period/arithmetic';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import type { PlainRoute } from '@/src/navigation/routes';

export default function ArithmeticSheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const ledger = useLedger();
  const figure = safeToSpend(ledger, today);
  const money = useMoney();
  const { cents, perDayCents, perDayDays, daysToPayday, paydayBills } = figure;
  const { start, carriedCents, carriedTo } = figure.period;
  const jobCount = activeJobs(ledger).length;
  const open = (route: PlainRoute) => (): void => {
    onClose();
    router.navigate(route);
  };

  return (
    <Sheet title="How it adds up" onClose={onClose}>
      <Card>
        {arithmeticOf(figure, today).map((line, index) => (
          <Row key={index}>
            <Text style={layout.grow}>
              {line.ofCents
                ? `${line.label}: ${money(-line.cents, formatMoneyShort)} of ${money(line.ofCents, formatMoneyShort)}`
                : line.label}
            </Text>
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
      {perDayCents !== null && perDayDays !== null && (
        <Footnote icon="calendar-outline">
          {perDayDays === daysToPayday
            ? `That’s ${money(perDayCents)} a day for the ${countOf(perDayDays, 'day')} until payday.`
            : `${money(perDayCents)} a day lasts the next ${countOf(perDayDays, 'day')}${jobCount > 1 ? ', counting your usual pay on the way' : ''}.`}
        </Footnote>
      )}
      {paydayBills.length > 0 && (
        <Footnote icon="receipt-outline">{`Due on payday: ${paydayBills.map(({ bill }) => bill.name).join(', ')}.`}</Footnote>
      )}
      {start !== null && (
        <CarryField
          cents={carriedCents}
          payday={start}
          chosen={carriedTo}
          onAnswer={(answer) => void act('period.answerCarry', { periodStart: start, ...answer })}
        />
      )}
      <Column gap="sm">
        {(jobCount > 1 || ledger.all('bills').length > 0) && (
          <Button label="What’s coming" onPress={open('/coming')} />
        )}
        <Button kind="secondary" label="Check against my bank balance" onPress={open('/balance-check')} />
        {!isPayIrregular(ledger) && (
          <Button kind="secondary" label="Change next payday" onPress={open('/next-payday')} />
        )}
      </Column>
    </Sheet>
  );
}
