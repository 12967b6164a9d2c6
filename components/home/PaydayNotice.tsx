import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { hasFoundPaycheck } from '@/core/features/bank/figures';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** Asks for a paycheck: the first one, today's, or one that is late. */
export function PaydayNotice(): ReactElement | null {
  const ledger = useLedger();
  const { period, daysToPayday } = safeToSpend(ledger, useToday());
  const log = (): void => router.navigate('/log-income');

  // The bank's own notice asks for the split. Logging it by hand as well would count it twice.
  if (hasFoundPaycheck(ledger)) return null;
  if (period.start === null) {
    return (
      <Notice
        icon="sparkles-outline"
        title="Log your first paycheck"
        body="Type the amount and watch it split into your four buckets. It takes a few seconds."
      >
        <Button small label="Start now" onPress={log} />
      </Notice>
    );
  }
  if (daysToPayday === null || daysToPayday > 0) return null;
  return (
    <Notice
      icon={daysToPayday === 0 ? 'sunny-outline' : 'time-outline'}
      title={daysToPayday === 0 ? 'It’s payday' : `Payday is ${countOf(-daysToPayday, 'day')} late`}
      body="Log it when it lands. Until then, your figure keeps counting from your last paycheck."
    >
      <Button small label="I got paid" onPress={log} />
      <Button small kind="secondary" label="Change payday" onPress={() => router.navigate('/next-payday')} />
    </Notice>
  );
}
