import { unwrap } from '@/core/features/bank/merchants/wrappers';
import { cellAt, type Columns } from './columns';
import type { FileLine } from './reading';
import { unescaped } from './unescaped';
import type { Settled } from './settled';

const DESCRIPTOR_LIMIT = 200;
const NO_NAME = /^(no\sdescription|n\/a|none|null|-*)$/i;
const WALLET_TRANSFER = /^(add cash|cash (in|out))$/i;
const CARD_PAYMENT = /\b(payment|pymt|pmt|autopay)\b/i;
const REWARD = /cash ?back|reward|redemption/i;

/** "POS Debit" alone names nobody, and the shop is then in another column. */
const isName = (cell: string): boolean => !NO_NAME.test(cell) && (cell.length > 30 || unwrap(cell) !== '');

function nameIn({ cells, labels }: Settled, columns: Columns, isIn: boolean): string {
  const other = cellAt(cells, isIn !== labels.isRequest ? columns.from : columns.to);
  let name = other || cellAt(cells, columns.description);
  for (const column of other ? [columns.description, ...columns.otherNames] : columns.otherNames) {
    const next = cellAt(cells, column);
    if (next && name && isName(name)) break;
    if (!name || (next && isName(next))) name = next;
  }
  return name || labels.kind;
}

export function fileLine(row: Settled, way: number, columns: Columns): FileLine {
  const name = nameIn(row, columns, way > 0).slice(0, DESCRIPTOR_LIMIT);
  const descriptor = unescaped(name);
  return {
    date: row.date,
    descriptor,
    amountCents: way * Math.abs(row.cents),
    // A wallet calls its payments transfers.
    kind: columns.isWallet ? '' : row.labels.kind,
    category: cellAt(row.cells, columns.category),
    isOwnTransfer: row.labels.isOwnTransfer || (columns.isWallet && WALLET_TRANSFER.test(descriptor)),
  };
}

/** On a card, money in that is called a payment came from the user's own account. */
export const paysCard = (line: FileLine, { labels }: Settled): boolean =>
  line.amountCents > 0 &&
  !REWARD.test(line.descriptor) &&
  CARD_PAYMENT.test(`${line.descriptor} ${labels.kind} ${line.category}`);
