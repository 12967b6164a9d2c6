import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { formatMoneySigned } from '@/core/basics/money/formatMoney';
import { addDays, type Day } from '@/core/basics/time/day';
import { shortDate, weekdayDate } from '@/core/basics/time/dayLabels';
import { dueLabel } from '@/core/features/bills/labels';
import { activeJobs } from '@/core/features/jobs/standings';
import type { ComingPeriod } from '@/core/features/period/whatsComing';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { radius } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { openBill } from './billActions';

function titleOf({ start, until }: ComingPeriod, today: Day): string {
  if (!start) return until && until > today ? 'Until payday' : 'Now';
  const last = until && addDays(until, -1);
  return shortDate(start, today) + (last && last > start ? ` to ${shortDate(last, today)}` : '');
}

export function ComingPeriodCard({ period }: { period: ComingPeriod }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const colors = useColors();
  const hasJobs = activeJobs(useLedger()).length > 1;
  const { start, paydays, bills, repaidCents, forBillsCents, leavesCents } = period;
  const isKnown = !start || paydays.some(({ usualCents }) => usualCents > 0);
  const amount = money(Math.abs(leavesCents));
  const isShort = leavesCents < 0;
  const isAlone = paydays.length + bills.length === 0;
  const estimate = isShort ? `About ${amount} short` : `About ${amount} to spend`;
  return (
    <Section title={titleOf(period, today)}>
      <ListCard>
        {paydays.map(({ standing, expectedOn, usualCents }) => (
          <ListRow
            key={standing.job.id}
            icon="cash-outline"
            title={hasJobs ? standing.name : 'Payday'}
            caption={weekdayDate(expectedOn, today)}
            value={usualCents > 0 ? money(usualCents, formatMoneySigned) : undefined}
            valueTone="good"
          />
        ))}
        {repaidCents > 0 && (
          <ListRow
            icon="people-outline"
            title="Roommates pay you back"
            value={money(repaidCents, formatMoneySigned)}
            valueTone="good"
          />
        )}
        {bills.map(({ bill, dueOn, amountCents }) => (
          <ListRow
            key={`${bill.id} ${dueOn}`}
            icon="receipt-outline"
            title={bill.name}
            caption={dueLabel(dueOn, today)}
            captionTone={dueOn < today ? 'danger' : 'muted'}
            value={money(-amountCents, formatMoneySigned)}
            onPress={() => openBill(bill)}
          />
        ))}
        {isKnown && (
          <View
            style={[
              styles.outcome,
              isAlone && styles.alone,
              { backgroundColor: isShort ? colors.dangerTint : colors.tint },
            ]}
          >
            <ListRow
              icon={
                <IconBadge
                  name={isShort ? 'alert-circle-outline' : 'wallet-outline'}
                  ink={isShort ? colors.danger : undefined}
                  tint={colors.card}
                />
              }
              title={start ? estimate : isShort ? `Over by ${amount}` : `${amount} safe to spend`}
              caption={
                [start && 'Estimate', forBillsCents > 0 && `${money(forBillsCents)} set aside for bills`]
                  .filter(Boolean)
                  .join(' · ') || undefined
              }
            />
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  outcome: { borderBottomLeftRadius: radius.card - 1, borderBottomRightRadius: radius.card - 1 },
  alone: { borderRadius: radius.card - 1 },
});
