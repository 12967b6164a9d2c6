import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { balances } from '@/core/features/buckets/balances';
import { allocationId, movedCents } from '@/core/features/income/moved';
import type { Income } from '@/core/features/income/records';
import { profileOf } from '@/core/features/profile/profile';
import { isAllowance } from './earned';

export interface RothOffer {
  /** For the contribution, so that two devices record one. */
  id: Id;
  amountCents: Cents;
  date: Day;
}

/** A Roth IRA takes earned money, so a gift or an allowance raises the question only for someone who has one. */
function mayGoInRoth(ledger: Ledger, income: Income | undefined): boolean {
  const isPay =
    income?.kind === 'paycheck' &&
    !isAllowance(income, ledger.get('jobs', income.jobId ?? profileOf(ledger)?.id ?? ''));
  return isPay || income?.kind === 'side_gig' || ledger.all('rothContributions').length > 0;
}

/** The contribution that an income's checked Invest move may have been, until it is recorded or the money is gone. */
export function rothOfferFor(ledger: Ledger, incomeId: Id): RothOffer | undefined {
  const share = ledger.get('allocations', allocationId(incomeId, 'invest'));
  const id = nameId('roth contribution', incomeId);
  if (!share?.movedOn || ledger.peek('rothContributions', id)) return undefined;
  if (!mayGoInRoth(ledger, ledger.get('incomes', incomeId))) return undefined;
  const amountCents = Math.min(movedCents(share), balances(ledger).invest);
  return amountCents > 0 ? { id, amountCents, date: share.movedOn } : undefined;
}
