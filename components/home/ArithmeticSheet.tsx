import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { CarryField } from '@/components/income/CarryField';
import { Card } from '@/components/ui/Card';
import { Divider, ListCard, ListRow } from '@/components/ui/List';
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
import { Pair } from '@/components/ui/Pair';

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
          <Pair key={index}>
            <Text>
              {line.ofCents ? `${line.label} (${money(line.ofCents, formatMoneyShort)})` : line.label}
            </Text>
            <Text variant="amount">{money(line.cents, formatMoneySigned)}</Text>
          </Pair>
        ))}
        <Divider />
        <Pair>
          <Text variant="row">Safe to Spend</Text>
          <Text variant="section" tone={cents < 0 ? 'danger' : 'text'}>
            {money(cents, formatMoney)}
          </Text>
        </Pair>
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
      <ListCard>
        {(jobCount > 1 || ledger.all('bills').length > 0) && (
          <ListRow icon="calendar-outline" title="What’s coming" onPress={open('/coming')} />
        )}
        <ListRow
          icon="refresh-outline"
          title="Check against my bank balance"
          onPress={open('/balance-check')}
        />
        {!isPayIrregular(ledger) && (
          <ListRow icon="cash-outline" title="Change next payday" onPress={open('/next-payday')} />
        )}
      </ListCard>
    </Sheet>
  );
}
