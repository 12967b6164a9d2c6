import { remembered } from '@/core/basics/remembered';
import { cellAt, type Columns } from './columns';
import type { SkipReason } from './reading';

/** 1 for money in, -1 for money out, 0 for no telling. */
export type Way = number;

/** What a row's type, status and currency say. */
export interface Labels {
  /** Its type cells, as one text. */
  kind: string;
  way: Way;
  /** Why no money has moved, or none that counts. */
  unsettled: SkipReason | undefined;
  /** A wallet drew it from a card or a bank, for a payment. */
  isTopUp: boolean;
  isOwnTransfer: boolean;
  /** A request for money, which goes from the one who is then paid. */
  isRequest: boolean;
  /** Called just that, which is money in on a card and out of a bank. */
  isPayment: boolean;
  /** In words that a bank uses and a card does not. */
  isBanks: boolean;
}

export const PENDING =
  /pending|processing|hold|authori[sz]|scheduled|in progress|unposted|uncleared|waiting/i;
const FAILED = /fail|declin|denied|cancel|void|revers|revert|reject|expired|removed/i;
const TOP_UP = /\b(card deposit|deposit to pp)\b/i;
const NOT_A_PAYMENT = new RegExp(`\\b(hold|authorization)\\b|^memo$|${TOP_UP.source}`, 'i');
const OWN_TRANSFER = /acct_xfer|(internal|standard|instant) transfer|(initiated|general) withdrawal/i;
const KIND_IN =
  /refund|return|deposit|directdep|dslip|interest|dividend|income|received|credit(?! card)|^(cr?|in|dep|int|\+)$/i;
const KIND_OUT = /debit|withdraw|purchase|sale|fee|expense|sent|^(d[rb]?|out|pos|atm|check|-)$/i;

export const wayIn = (text: string, into: RegExp, out: RegExp): Way =>
  into.test(text) ? 1 : out.test(text) ? -1 : 0;

function labelsOf(cells: string[], columns: Columns): Labels {
  const kinds = columns.kinds.map((column) => cellAt(cells, column));
  const kind = kinds.join(' ').trim();
  const isKind = (pattern: RegExp): boolean => kinds.some((each) => pattern.test(each));
  const status = cellAt(cells, columns.status);
  const reasons = {
    funding: isKind(NOT_A_PAYMENT),
    failed: FAILED.test(status),
    pending: PENDING.test(status) || /^(true|yes|y|1)$/i.test(cellAt(cells, columns.pending)),
    currency: !/^(usd?|\$|us dollars?)?$/i.test(cellAt(cells, columns.currency)),
  };
  return {
    kind,
    way: kinds.map((each) => wayIn(each, KIND_IN, KIND_OUT)).find(Boolean) ?? 0,
    unsettled: (['funding', 'failed', 'pending', 'currency'] as const).find((reason) => reasons[reason]),
    // One from a bank stays "Pending" for days after its payment has gone through.
    isTopUp: isKind(TOP_UP) && !reasons.failed && !reasons.currency,
    isOwnTransfer: OWN_TRANSFER.test(kind),
    isRequest: /\b(charge|request)\b/i.test(kind),
    isPayment: isKind(/^payment$/i),
    isBanks: isKind(/deposit|debit|withdraw/i),
  };
}

/** A file has few different labels, so each set of them is read once. */
export function labelReader(columns: Columns): (cells: string[]) => Labels {
  function readerBy([column, ...others]: number[]): (cells: string[]) => Labels {
    let labels: Labels | undefined;
    if (column === undefined) return (cells) => (labels ??= labelsOf(cells, columns));
    const readerFor = remembered((_cell?: string) => readerBy(others));
    return (cells) => readerFor(cells[column])(cells);
  }
  const { kinds, status, pending, currency } = columns;
  return readerBy([...kinds, status, pending, currency].filter((column) => column !== undefined));
}
