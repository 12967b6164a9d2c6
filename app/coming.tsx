import type { ReactElement } from 'react';
import { ComingPeriodCard } from '@/components/bills/ComingPeriodCard';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { whatsComing } from '@/core/features/period/whatsComing';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function Coming(): ReactElement {
  const periods = whatsComing(useLedger(), useToday());
  return (
    <Screen title="What’s coming">
      {periods.map((period) => (
        <ComingPeriodCard key={period.start} period={period} />
      ))}
      <Footnote>
        {periods.length > 1
          ? 'The next five weeks. Later amounts are estimates from your usual pay, and none of that pay is in Safe to Spend yet.'
          : 'Your bills for the next five weeks. Paydays show here once you have one to expect.'}
      </Footnote>
      <Button kind="secondary" icon="add" label="Add a bill" onPress={() => router.navigate('/bill-form')} />
    </Screen>
  );
}
