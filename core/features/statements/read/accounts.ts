import { groupBy } from '@/core/basics/groupBy';
import { cleanText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { cellAt, type Columns } from './columns';
import type { FileAccount, FileLine } from './reading';
import type { Settled, SortedRows } from './settled';

// A row's account is a label: the cells or the title that name it, or blank.

/** A column with more is of the people who were paid. */
const MOST_ACCOUNTS = 20;
const LONGEST_TITLE = 80;

const TYPES: [FileAccount['type'], RegExp][] = [
  ['wallet', /venmo|paypal|cash ?app/i],
  ['checking', /\b(checking|chk|share draft|spending|debit)\b/i],
  ['savings', /savings?\b|\b(sav|ira|money ?(market|mrkt)|(regular|primary|prime) share)/i],
  ['card', /card\b|\b(visa|amex)\b|\bcredit\b(?! union)/i],
];

export const typeIn = (label: string): FileAccount['type'] | undefined =>
  TYPES.find(([, words]) => words.test(label))?.[0];

const maskIn = (text: string): string => /(\d{4})\D*$/.exec(text.slice(-20))?.[1] ?? '';

const NAMED = /^(?:account|acct)(?: name| number| no\.?| type| ?#)? ?:(.*\w.*)/i;
const NO_TITLE = /\b(total|balance|rate)s?\b/i;
/** "Debit card purchases" is a part of one account's statement. */
const NO_ACCOUNT =
  /\b(debit|credit(?! (card|union))|purchase|withdrawal|deposit|transfer|payment|interest|fee|to|from)s?\b/i;
const DATES = /\d+[/-]\d+[/-]\d+|\b20\d\d\b/g;

/** The label that a row gives to the rows under it: "Account: Savings", or just "Checking ...4821". */
export function accountTitleIn(row: string[]): string | undefined {
  const cells = row.map((cell) => cell.trim()).filter(Boolean);
  const title = cells.join(':');
  if (cells.length > 2 || title.length > LONGEST_TITLE || NO_TITLE.test(title)) return undefined;
  const named = NAMED.exec(title)?.[1];
  if (named || cells.length > 1) return named?.replaceAll(':', '').trim();
  // Its other words may be "continued" or "pending".
  const type = NO_ACCOUNT.test(title) ? undefined : typeIn(title);
  return type && `${type} ${maskIn(title.replace(DATES, ''))}`.trim();
}

/** The rows of each account. Those of an account in which no money moved go with the first. */
export function byAccount(rows: SortedRows): SortedRows[] {
  const first = rows.settled[0]?.account;
  if (rows.settled.every(({ account }) => account === first)) return [rows];
  const groups = groupBy(rows.settled, ({ account }) => account);
  if (groups.size > MOST_ACCOUNTS) return [rows];
  return [...groups].map(([label, settled]) => {
    const isOwn = ({ account }: { account: string }): boolean =>
      (groups.has(account) ? account : first) === label;
    return { settled, skipped: rows.skipped.filter(isOwn), topUps: rows.topUps.filter(isOwn) };
  });
}

const THANKED =
  /thank you|^(autopay|payment)( received)?$|\b(mobile|online|autopay|internet) (pymt|payment)$/i;

/** Unless its label says what it is, a card counts purchases as positive, or thanks its holder for paying. */
export function accountOf(lines: FileLine[], rows: Settled[], columns: Columns): FileAccount {
  const isCard = lines.some(
    (line, at) =>
      line.amountCents > 0 &&
      ((columns.amount !== undefined && rows[at]!.cents < 0) || THANKED.test(line.descriptor)),
  );
  const { cells = [], account = '' } = rows[0] ?? {};
  const named = account === rows.at(-1)?.account ? typeIn(account) : undefined;
  const type = columns.isWallet ? 'wallet' : (named ?? (isCard ? 'card' : 'checking'));
  return { type, mask: maskIn(cellAt(cells, columns.account)), bankName: '' };
}

/** One of a file's several accounts goes by the number in its label, or else by the label. */
export function toldApart(account: FileAccount, label: string): FileAccount {
  const mask = maskIn(label);
  if (mask) return { ...account, mask };
  const name = cleanText(
    label.replace(/\d{5,}|\b(checking|savings|card|wallet)\b/gi, '').slice(0, NAME_LIMIT),
  );
  return { ...account, bankName: account.bankName || name };
}
