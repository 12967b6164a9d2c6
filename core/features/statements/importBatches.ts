import type { Ledger } from '@/core/basics/ledger/ledger';
import { payeeId } from '@/core/features/bank/records';
import { remembered } from '@/core/basics/remembered';
import { cleanText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { addMonths, type Day } from '@/core/basics/time/day';
import { payableBillIds } from '@/core/features/bank/figures';
import { formerKeyOf } from '@/core/features/bank/merchants/formerKey';
import { guessCategory } from '@/core/features/spending/guessCategory';
import { rememberedCategory } from '@/core/features/spending/merchants';
import type { ImportArgs } from './commands';
import { type ImportName, inBatches, LINES_PER_COMMAND, MOST_BILLS } from './feed';
import { lineReader, type Prepared } from './prepare';
import type { Reading } from './read/reading';

/** History only feeds detection. Three charges of a yearly subscription fit in these months. */
const HISTORY = { months: 26, lines: 2000 };

export interface ImportChoices extends ImportName {
  account: ImportArgs['account'];
  today: Day;
}

/** The commands that bring a file in, oldest lines first. */
export function importBatches(
  ledger: Ledger,
  reading: Reading,
  { covers, countsFrom, old, recent }: Prepared,
  { account: { id, type, mask, bankName }, today, ...name }: ImportChoices,
): ImportArgs[] {
  const lineOf = lineReader(ledger, reading, today);
  const guess = remembered(guessCategory);
  const chosenBefore = remembered((merchant: string) => {
    const category = rememberedCategory(ledger, merchant);
    return category === 'other' ? undefined : category;
  });
  const usefulFrom = addMonths(today, -HISTORY.months);
  const history = old.filter(({ date }) => date >= usefulFrom).slice(-HISTORY.lines);

  const lines = [...history, ...recent].map((fileLine) => {
    const { date, direction, amountCents, merchant, merchantKey, purpose } = lineOf(fileLine);
    const category = chosenBefore(merchant) ?? guess(fileLine.category) ?? guess(merchant) ?? 'other';
    const formerKey = formerKeyOf(fileLine.descriptor).slice(0, NAME_LIMIT);
    const line = { date, direction, amountCents, merchant, category, purpose };
    const isRenamed = formerKey !== merchantKey && ledger.get('bankPayees', payeeId(direction, formerKey));
    return isRenamed ? { ...line, formerKey } : line;
  });
  const shared = {
    ...name,
    account: { id, type, mask, bankName: cleanText(bankName.slice(0, NAME_LIMIT)) },
    covers,
    countsFrom,
    billIds: payableBillIds(ledger, today).slice(0, MOST_BILLS),
  };
  return inBatches(lines).map((batch, index) => ({
    ...shared,
    offset: index * LINES_PER_COMMAND,
    lines: batch,
  }));
}
