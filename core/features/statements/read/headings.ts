/** What a column can mean. Each pattern is a better sign of it than those after. */
const MEANINGS = {
  date: [
    /^(trans\w*|txn|purchase|activity|started|created|authori\w+) (date|on|at)\b|^date of/,
    /^(date|datetime|timestamp|day|when)( time| utc)?$/,
    /\b(date|datetime|dt|posted|time)\b/,
  ],
  posted: [/^(post|clear)\w* (date|on)$|^date (post|clear)/],
  amount: [
    /^(net|total)( amount)?$|^amount (total|net)$/,
    /^((trans\w*|txn|billing|billed) )?(amount|amt)$/,
    /^(?!.*\b(fees?|tip|tax|asset|foreign|original|balance|due|rewards?|cash ?back)\b).*\b(amount|amt|gross|value|sum)\b/,
    /\b(debits?|dr|withdrawals?)\b.*\b(credits?|cr|deposits?)\b|\bcredit debit\b/,
  ],
  out: [
    /\b(debits?|debited|dr|withdraw\w*|out|outflow|outgoing|spen[dt]|charges?|purchases|expenses?|subtractions)\b/,
  ],
  in: [/\b(credits?|credited|cr|deposits?|in|inflow|incoming|received|income|additions)\b/],
  /** Money out of a bank account, and into a card. */
  payments: [/^payments?( amount)?$/],
  balance: [/^(?!.*(begin|end|impact)).*\b(balance|bal|running total)\b/],
  name: [
    /^(merchant|payee|vendor|counter ?party|recipient|store)( name)?$|\bsender\b.*\breceiver\b|^payee /,
    /^((trans\w*|simple) )?(description|desc|narrative|narration|particulars)( 1)?$/,
    /^name$/,
    /\b(description|desc|details?|appears|payee)\b/,
    /^(action|activity|transaction|memo|notes?|message|comments?|title|item title|text|remarks?|reference)$/,
  ],
  from: [/^(from|sender)$/],
  to: [/^(to|receiver)$/],
  kind: [
    /\b(debit|dr|d)\b.*\b(credit|cr|c)\b|\b(credit|cr|c)\b.*\b(debit|dr|d)\b|indicator|direction|^in out$|impact/,
    /^(?!.*\b(account|asset|card|product)\b).*\b(type|kind)\b|^(details|transaction|code)$/,
  ],
  status: [/\bstatus\b|^state$/],
  pending: [/^(is )?pending$/],
  currency: [/^(billing )?(currency|ccy)( code)?$/],
  category: [/^(category|classification)$/, /\bcategory\b(?! code)/],
  account: [/^(account|acct|card)( (number|num|no))?$/],
  /** Two cards can be of one account, so a card's number is not among these. */
  accountLabel: [/^((bank |source )?account|acct)( (name|nickname|type|number|num|no|id|suffix))?$/],
  holder: [/^card ?(member|holder)/],
  wallet: [/funding source|\bsender\b|^time ?zone$|^from email/],
} as const;

export type Meaning = keyof typeof MEANINGS;

/** "Amount (USD)", "AMOUNT_USD" and "amountUsd" are all "amount". */
export const plainHeading = (heading: string): string =>
  heading
    .slice(0, 60)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(in )?usd\b/, '')
    .trim();

/** The columns whose plain headings suggest a meaning, likeliest first. */
export function columnsMeaning(meaning: Meaning, plain: readonly string[]): number[] {
  const found = MEANINGS[meaning].flatMap((pattern: RegExp) =>
    plain.flatMap((heading, column) => (pattern.test(heading) ? column : [])),
  );
  return [...new Set(found)];
}

/** How well a row reads as headings: 0 unless it has no figures and names a date and some money. */
export function headingScore(row: readonly string[]): number {
  if (row.length > 100 || row.some((cell) => /\d\d[/.-]\d\d/.test(cell))) return 0;
  const plain = row.map(plainHeading);
  const [date] = columnsMeaning('date', plain);
  const others = (meaning: Meaning): boolean =>
    columnsMeaning(meaning, plain).some((column) => column !== date);
  if (date === undefined || !(others('amount') || others('out') || others('in'))) return 0;
  return 1 + (['name', 'kind', 'status', 'category'] as const).filter(others).length;
}
