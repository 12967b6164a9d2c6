import { fundedWords } from '@/components/goals/fundedWords';
import { showToast } from '@/components/ui/Toast';
import type { Bucket } from '@/core/features/buckets/buckets';
import { leftoverSourceId } from '@/core/features/goals/funding';
import type { Allocation } from '@/core/features/income/records';
import { rothOfferFor } from '@/core/features/roth/offer';
import { router } from '@/src/navigation/router';
import { useBudget } from '@/src/store/budget';

/** After moves are checked: which goals they filled, and an offer to count the Invest one toward the Roth IRA. */
export function sayWhatFollowed(shares: Allocation[]): void {
  const { ledger } = useBudget.getState();
  const incomesOf = (bucket: Bucket): string[] =>
    shares.filter((share) => share.bucket === bucket).map(({ incomeId }) => incomeId);
  const funded = fundedWords(incomesOf('goals').flatMap((id) => [id, leftoverSourceId(id)]));
  const incomeId = incomesOf('invest').find((id) => rothOfferFor(ledger, id));
  // There is room for one, and the question comes first only for someone who has a Roth IRA.
  if (incomeId && (!funded || ledger.all('rothContributions').length > 0))
    showToast(
      'Did that go into a Roth IRA?',
      () => router.navigate('/roth-contribution', { incomeId }),
      'Record it',
    );
  else if (funded) showToast(funded);
}
