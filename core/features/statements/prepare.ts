import { groupBy } from '@/core/basics/groupBy';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { remembered } from '@/core/basics/remembered';
import { addDays, type Day } from '@/core/basics/time/day';
import { labelledAs } from '@/core/features/bank/purpose';
import { JOIN_DAYS } from '@/core/features/bank/sameMoney';
import type { Line, Statement } from '@/core/features/bank/statement';
import { historyKeptFrom } from '@/core/features/bank/takeIn';
import { budgetStart } from './budgetStart';
import type { FileLine, Reading } from './read/reading';
import { wordingReader } from './wording';

/** A file's lines, oldest first, set against the budget's own dates. */
export interface Prepared extends Required<Pick<Statement, 'covers' | 'countsFrom'>> {
  /** Too old to match any entry. Their names are read only if they are imported. */
  old: FileLine[];
  recent: FileLine[];
  /** `recent`, as the bank rules take them. */
  lines: Line[];
  /** Payments that are scheduled, and have not happened. */
  future: FileLine[];
}

/** Gives lines as the bank rules take them, with no id or category yet. */
export function lineReader(ledger: Ledger, reading: Reading, today: Day): (line: FileLine) => Line {
  const masks = [reading.account, ...ledger.all('bankAccounts')].map(({ mask }) => mask).filter(Boolean);
  const wordingOf = wordingReader();
  const labelOf = remembered((kind: string) => remembered((category: string) => labelledAs(kind, category)));
  return (line) => {
    const { name, key, purposeOf } = wordingOf(line.descriptor);
    return {
      bankTxnId: '',
      replacesTxnId: null,
      direction: line.amountCents < 0 ? 'debit' : 'credit',
      amountCents: Math.abs(line.amountCents),
      // Banks date weekend charges on the Monday after.
      date: line.date > today ? today : line.date,
      merchant: name,
      merchantKey: key,
      formerKey: key,
      category: 'other',
      purpose: purposeOf(line, masks, labelOf(line.kind)(line.category)),
      pending: false,
    };
  };
}

export function prepare(ledger: Ledger, reading: Reading, today: Day): Prepared {
  const countsFrom = budgetStart(ledger, today);
  const [keptFrom, lastDay] = [historyKeptFrom({ countsFrom }), addDays(today, JOIN_DAYS)];
  const byDay = groupBy(reading.lines.concat(reading.topUps), ({ date }) => date);
  const days = [...byDay.keys()].sort();
  const old: FileLine[] = [];
  const recent: FileLine[] = [];
  const future: FileLine[] = [];
  for (const day of days) {
    const part = day < keptFrom ? old : day <= lastDay ? recent : future;
    byDay.get(day)!.forEach((line) => part.push(line));
  }
  const lines = recent.map(lineReader(ledger, reading, today));
  const from = days[0] && days[0] < today ? days[0] : today;
  return {
    countsFrom,
    covers: { from, to: (lines.at(-1) ?? old.at(-1))?.date ?? today },
    old,
    recent,
    lines,
    future,
  };
}
