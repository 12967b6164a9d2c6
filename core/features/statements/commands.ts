import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { amountField, dayField, idField, optionalTextField, textField } from '@/core/basics/commands/fields';
import { fileAccount } from '@/core/features/bank/accounts';
import { keyOf } from '@/core/features/bank/merchant';
import { ACCOUNT_TYPES, DIRECTIONS, PURPOSES } from '@/core/features/bank/records';
import type { Line } from '@/core/features/bank/statement';
import { takeBackLines } from '@/core/features/bank/takeBack';
import { takeInLines } from '@/core/features/bank/takeIn';
import { CATEGORIES } from '@/core/features/spending/records';
import { fileFeed, LINES_PER_COMMAND, MOST_BILLS } from './feed';

const importName = z.object({ importId: idField, startedAt: z.iso.datetime({ precision: 3 }) });
const direction = z.enum(DIRECTIONS);

/** Only what the budget keeps leaves the device, and never the bank's own text, with its card numbers. */
const sentLine = z.object({
  date: dayField,
  direction,
  amountCents: amountField,
  merchant: textField('A line has no name.'),
  formerKey: optionalTextField().optional(),
  category: z.enum(CATEGORIES),
  purpose: z.enum(PURPOSES),
});

const importArgs = importName.extend({
  account: z.object({
    id: idField,
    type: z.enum(ACCOUNT_TYPES),
    bankName: optionalTextField(),
    mask: optionalTextField(4),
  }),
  covers: z.object({ from: dayField, to: dayField }),
  countsFrom: dayField,
  billIds: z.array(idField).max(MOST_BILLS),
  /** How many lines the earlier batches held. */
  offset: z.int().min(0).max(1_000_000),
  lines: z.array(sentLine).min(1).max(LINES_PER_COMMAND),
});
export type ImportArgs = z.input<typeof importArgs>;

const undoArgs = importName.extend({
  accountId: idField,
  lines: z
    .array(z.object({ date: dayField, direction, merchantKey: optionalTextField(200) }))
    .max(LINES_PER_COMMAND),
  /** Those that the import showed only in history, and whose names were not kept. */
  payeeIds: z.array(idField).max(LINES_PER_COMMAND),
});
export type UndoArgs = z.input<typeof undoArgs>;

export const statementCommands = {
  'statement.import': command('Import a statement', importArgs, (args, context) => {
    const { importId, covers, countsFrom, billIds, offset } = args;
    const lines = args.lines.map(({ date, formerKey, ...line }, index): Line => {
      const merchantKey = keyOf(line.merchant) || line.merchant;
      return {
        ...line,
        bankTxnId: `${importId}:${offset + index}`,
        date: date > context.today ? context.today : date,
        merchantKey,
        formerKey: formerKey ?? merchantKey,
        pending: false,
        replacesTxnId: null,
      };
    });
    const account = context.get('bankAccounts', args.account.id) ?? fileAccount(args.account, context);
    takeInLines(context, { account, feed: fileFeed(args), covers, countsFrom, billIds, lines });
  }),

  'statement.undo': command('Undo an import', undoArgs, (args, context) => {
    const feed = fileFeed(args);
    takeBackLines(context, { account: { id: args.accountId }, feed, lines: args.lines });
    for (const payee of args.payeeIds.flatMap((id) => context.get('bankPayees', id) ?? [])) {
      context.update('bankPayees', payee.id, {
        sightings: payee.sightings.filter((each) => each.feed !== feed),
      });
    }
  }),
};
