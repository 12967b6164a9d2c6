import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Change } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { type Day, LAST_DAY } from '@/core/basics/time/day';
import { covers, latestCheck } from '@/core/features/balanceCheck/checks';
import { expectedBalance } from '@/core/features/balanceCheck/expected';
import { settingOf } from '@/core/features/profile/profile';
import { runCommand } from './runCommand';

const LAST_MOMENT = `${LAST_DAY}T00:00:00.000Z`;

/** Statement lines that it places, or shows to have come before the check, do say something of the account. */
const isFromBank = ({ table, row }: Change): boolean =>
  table === 'bankRows' || (table === 'transactions' && 'bankTxnId' in row && row.bankTxnId !== null);

/**
 * News of income from before a balance check cannot change what the account holds. A leftover that follows it would
 * seem to, and a command cannot work that out, so it is tried here first.
 */
export function driftOf(
  name: string,
  args: { id: string; date?: Day; isInBalance?: boolean },
  ledger: Ledger,
  today: Day,
): { driftCents: Cents } | undefined {
  const check = latestCheck(ledger);
  const { date = LAST_DAY, isInBalance } = args;
  const income = ledger.peek('incomes', args.id)?.row ?? { date, isInBalance, createdAt: LAST_MOMENT };
  if (!check || !covers(check, income) || !covers(check, { ...income, date: args.date ?? income.date }))
    return;
  const tried = { id: args.id, name, args: { ...args, driftCents: 0 }, at: LAST_MOMENT, day: today };
  const result = runCommand(tried, settingOf(ledger)?.id ?? '', ledger);
  if (!result.ok || result.changes.some(isFromBank)) return;
  const buckets = check.alsoHolds.filter((held) => held !== 'card');
  const expectedCents = (): Cents => expectedBalance(ledger, buckets, 0).cents;
  const driftCents = ledger.supposing(result.changes, expectedCents) - expectedCents();
  return { driftCents: Math.max(-MAX_CENTS, Math.min(MAX_CENTS, driftCents)) };
}
