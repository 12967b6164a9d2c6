import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';
import type { AnnualLimit } from '@/core/features/roth/limits';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { listLimits, seedLimits, setLimit } from './annualLimits';

function readLimit([year = '', dollars, ...extra]: string[]): AnnualLimit {
  if (!/^20\d\d$/.test(year) || dollars === undefined || extra.length > 0) {
    throw new OperatorError('Give a tax year and its limit in dollars, such as: roth-limit 2028 8000');
  }
  const amount = parseAmount(dollars);
  if (!amount.ok) throw new OperatorError(amount.message);
  return { taxYear: Number(year), rothLimitCents: amount.cents };
}

/** Sets one year's limit when given one, then prints them all. */
export async function runLimitCommand({ db }: Services, args: string[]): Promise<void> {
  await seedLimits(db);
  if (args.length > 0) await setLimit(db, readLimit(args));
  for (const { taxYear, rothLimitCents } of await listLimits(db)) {
    console.log(`${taxYear}  ${formatMoneyShort(rothLimitCents)}`);
  }
}
