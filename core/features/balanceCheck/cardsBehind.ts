import type { Change, RowSource } from '@/core/basics/ledger/tables';
import { LAST_DAY } from '@/core/basics/time/day';
import { type CardFlows, netOutOf, onTheWayOf } from '@/core/features/bank/cards';
import { live } from '@/core/features/bank/nearby';
import { covers } from './checks';
import { added } from './gap';
import type { BalanceCheck } from './records';

/** A check that was not told what is owed on cards goes by their statements, whenever those come. */
export function cardFlowsBehind(
  check: BalanceCheck,
  before: RowSource,
  after: RowSource,
  lines: readonly Change<'bankRows'>[],
): CardFlows {
  if (check.standing === 'start' || check.alsoHolds.includes('card')) return check.cardFlows;
  let { netOut, onTheWayCents } = check.cardFlows;
  function count(rows: RowSource, id: string, sign: 1 | -1): void {
    const line = live(rows, 'bankRows', id);
    if (!line) return;
    const isCard = rows.peek('bankAccounts', line.accountId)?.row.type === 'card';
    if (!isCard && onTheWayOf(line) === 0) return;
    // A purchase is owed from when its expense counts, which is earlier if it was typed.
    const expense = line.entryId ? rows.peek('transactions', line.entryId)?.row : undefined;
    const dated = expense ?? { date: line.date, createdAt: LAST_DAY };
    if (!covers(check, dated)) return;
    onTheWayCents += sign * onTheWayOf(line);
    if (!isCard) return;
    netOut = {
      ...netOut,
      [line.accountId]: added(netOut[line.accountId] ?? {}, dated.date, sign * netOutOf(line)),
    };
  }
  for (const { row } of lines) {
    count(before, row.id, -1);
    count(after, row.id, 1);
  }
  const isSame = netOut === check.cardFlows.netOut && onTheWayCents === check.cardFlows.onTheWayCents;
  return isSame ? check.cardFlows : { netOut, onTheWayCents };
}
