import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { PRESET_SPLITS, splitAmount, splitOf } from '@/core/features/buckets/split';
import { incomesInOrder } from '@/core/features/income/incomes';
import { settingOf } from '@/core/features/profile/profile';
import { paychecksByJob } from './jobs';
import { DAYS_WITHOUT_PAYDAY } from './schedule';

const DAYS_AVERAGED = 56;

/** What Spend would get of this much pay, at today's split. */
export function usualSpendShare(ledger: Ledger, payCents: Cents): Cents {
  const setting = settingOf(ledger);
  return splitAmount(payCents, setting ? splitOf(setting) : PRESET_SPLITS.balanced).spend;
}

/** For pay that varies: Spend's share in an average two weeks lately, from one job or from all that came in. */
export function recentSpendShare(ledger: Ledger, today: Day, jobId?: Id): Cents {
  const all = (jobId && paychecksByJob(ledger).get(jobId)) || incomesInOrder(ledger);
  const since = addDays(today, -DAYS_AVERAGED);
  const recent = all
    .slice(countBefore(all, ({ date }) => date <= since))
    .filter(({ kind }) => kind !== 'refund');
  const days = Math.min(
    DAYS_AVERAGED,
    Math.max(DAYS_WITHOUT_PAYDAY, daysBetween(all[0]?.date ?? today, today)),
  );
  return usualSpendShare(ledger, Math.floor((sumCents(recent) * DAYS_WITHOUT_PAYDAY) / days));
}
