import { type ReactElement, useState } from 'react';
import { RothContributions } from '@/components/roth/RothContributions';
import { RothHero } from '@/components/roth/RothHero';
import { RothLimits } from '@/components/roth/RothLimits';
import { useAnnualLimits } from '@/components/roth/useAnnualLimits';
import { yearOptions } from '@/components/roth/yearOptions';
import { Button } from '@/components/ui/Button';
import { SegmentField } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Footnote, NoAdviceNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { rothYear, yearsToShow } from '@/core/features/roth/rothYear';
import { yearOf } from '@/core/basics/time/day';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function Roth(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const [chosen, setChosen] = useState<number>();
  const years = yearsToShow(ledger, today);
  const taxYear = years.find((year) => year === chosen) ?? yearOf(today);
  const year = rothYear(ledger, useAnnualLimits(), taxYear);
  const add = (): void => router.navigate('/roth-contribution', { taxYear: String(taxYear) });

  return (
    <Screen title="Roth IRA" footer={<Button icon="add" label="Add contribution" onPress={add} />}>
      {years.length > 1 && (
        <SegmentField
          hideLabel
          label="Tax year"
          options={yearOptions(years)}
          value={taxYear}
          onChange={setChosen}
        />
      )}
      <RothHero year={year} />
      <RothLimits year={year} />
      <RothContributions year={year} />
      <Column gap="sm">
        <Footnote icon="leaf-outline">
          A Roth IRA is a retirement account for money you earn. This screen only keeps count: the app moves
          no money.
        </Footnote>
        <NoAdviceNotice />
      </Column>
    </Screen>
  );
}
