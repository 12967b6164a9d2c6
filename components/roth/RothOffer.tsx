import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { Income } from '@/core/features/income/records';
import { rothOfferFor } from '@/core/features/roth/offer';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

/** Under a checklist whose Invest move is checked, until that is recorded. */
export function RothOffer({ incomes }: { incomes: Income[] }): ReactElement | null {
  const ledger = useLedger();
  const incomeId = incomes.find(({ id }) => rothOfferFor(ledger, id))?.id;
  if (!incomeId) return null;
  return (
    <Button
      small
      kind="quiet"
      icon="leaf-outline"
      label="Invested it in a Roth IRA? Record it"
      onPress={() => router.navigate('/roth-contribution', { incomeId })}
    />
  );
}
