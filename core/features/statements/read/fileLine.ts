import { decodeHTMLStrict } from 'entities/decode';
import { unwrap } from '@/core/features/bank/merchants/wrappers';
import type { Columns } from './columns';
import type { FileAccount, FileLine } from './reading';
import { cellAt, type Settled } from './settled';

const DESCRIPTOR_LIMIT = 200;
const NO_NAME = /^(no description|n\/a|none|null|-*)$/i;
const OWN_TRANSFER = /acct_xfer|(internal|standard|instant) transfer|(initiated|general) withdrawal/i;
const WALLET_TRANSFER = /^(add cash|cash (in|out))$/i;
const CARD_PAYMENT = /\b(payment|pymt|pmt|autopay)\b/i;

/** "POS Debit" alone names nobody, and the shop is then in another column. */
const isName = (cell: string): boolean => !NO_NAME.test(cell) && (cell.length > 30 || unwrap(cell) !== '');

function descriptorOf(cells: string[], columns: Columns, kind: string, isIn: boolean): string {
  // A request for money goes from the one who is then paid.
  const other = isIn !== /\b(charge|request)\b/i.test(kind) ? columns.from : columns.to;
  const names = [other, columns.description, ...columns.otherNames]
    .map((at) => cellAt(cells, at))
    .filter(Boolean);
  const name = (names.length > 1 && names.find(isName)) || names[0] || kind;
  return decodeHTMLStrict(name.slice(0, DESCRIPTOR_LIMIT));
}

const kindOf = (cells: string[], { kinds }: Columns): string =>
  kinds.map((at) => cellAt(cells, at)).join(' ');

export function fileLine({ cells, date, cents }: Settled, way: number, columns: Columns): FileLine {
  const kind = kindOf(cells, columns).trim();
  const descriptor = descriptorOf(cells, columns, kind, way > 0);
  return {
    date,
    descriptor,
    amountCents: way * Math.abs(cents),
    category: cellAt(cells, columns.category),
    isOwnTransfer: OWN_TRANSFER.test(kind) || (columns.isWallet && WALLET_TRANSFER.test(descriptor)),
  };
}

/** On a card, money in that is called a payment came from the user's own account. */
export const paysCard = (line: FileLine, { cells }: Settled, columns: Columns): boolean =>
  line.amountCents > 0 && CARD_PAYMENT.test(`${line.descriptor} ${kindOf(cells, columns)} ${line.category}`);

const THANKED =
  /thank you|^(autopay|payment)( received)?$|\b(mobile|online|autopay|internet) (pymt|payment)$/i;

/** A card counts purchases as positive, or thanks its holder for paying. */
export function accountOf(lines: FileLine[], rows: Settled[], columns: Columns): FileAccount {
  const isCard = lines.some(
    (line, at) =>
      line.amountCents > 0 &&
      ((columns.amount !== undefined && rows[at]!.cents < 0) || THANKED.test(line.descriptor)),
  );
  const mask = /(\d{4})\D*$/.exec(cellAt(rows[0]?.cells ?? [], columns.account).slice(-20))?.[1] ?? '';
  return { type: columns.isWallet ? 'wallet' : isCard ? 'card' : 'checking', mask, bankName: '' };
}
