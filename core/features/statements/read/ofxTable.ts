import { remembered } from '@/core/basics/remembered';
import { isState } from '@/core/features/bank/merchants/places';
import { MAX_FILE_ROWS } from './fileText';
import type { FileAccount, Table } from './reading';
import { unescaped } from './unescaped';

const TOP_CHARACTERS = 5000;
const NAME_WIDTH = 32;
const ACCOUNT_TAGS = ['CURDEF', 'ACCTTYPE', 'ACCTID', 'ORG'];
const TRANSACTION_TAGS = ['DTPOSTED', 'DTUSER', 'DTTRAN', 'NAME', 'MEMO', 'TRNTYPE', 'TRNAMT'];

export const isOfx = (text: string): boolean => /<OFX[\s>]/i.test(text.slice(0, TOP_CHARACTERS));

/** A tag and its value. OFX 1 leaves values unclosed, so one is whatever follows its tag. */
const VALUE = /<([\w.]+)>(?:\s*<!\[CDATA\[([^]{0,1000}?)\]\]>|([^<]*))/g;

/** Gives the first value of each of these tags. */
function valueReader(tags: readonly string[]): (markup: string) => string[] {
  const placeOf = remembered((name: string) => tags.indexOf(name.toUpperCase()));
  return (markup) => {
    const values = tags.map(() => '');
    const top = markup.slice(0, TOP_CHARACTERS);
    for (let match; (match = VALUE.exec(top));) {
      const place = placeOf(match[1]!);
      if (place >= 0) values[place] ||= (match[2] ?? unescaped(match[3]!)).trim();
    }
    return values;
  };
}

/** A name is cut at 32 characters, even in the middle of a word, and runs on in the memo. */
function wholeName(name: string, memo: string): string {
  if (memo.startsWith(name)) return memo;
  if (name.length < NAME_WIDTH - 1 || name.length > NAME_WIDTH) return name;
  const isBetweenWords =
    name.length < NAME_WIDTH || isState(name.split(' ').at(-1)!) || isState(memo.split(' ')[0]!);
  return isBetweenWords ? `${name} ${memo}` : name + memo;
}

/** An OFX or QFX file as a table, so that one reader serves every kind. Undefined when it has too many rows. */
export function ofxTable(text: string): Table | undefined {
  const [start = '', ...transactions] = text.split(/<STMTTRNP?>/i, MAX_FILE_ROWS + 2);
  if (transactions.length > MAX_FILE_ROWS) return undefined;
  const [currency = '', kind = '', number = '', bankName = ''] = valueReader(ACCOUNT_TAGS)(start);
  const valuesIn = valueReader(TRANSACTION_TAGS);
  const rows = transactions.map((markup) => {
    const end = markup.search(/<\/STMTTRN/i);
    const [posted = '', made = '', pendingSince = '', name = '', memo = '', type = '', amount = ''] =
      valuesIn(end < 0 ? markup : markup.slice(0, end));
    const status = pendingSince && !posted ? 'Pending' : '';
    return [made || posted || pendingSince, wholeName(name, memo), memo, type, amount, status, currency];
  });
  const account: FileAccount = {
    type: /<CCSTMTRS>/i.test(start) ? 'card' : /SAVINGS|MONEYMRKT/i.test(kind) ? 'savings' : 'checking',
    mask: number.replace(/\D/g, '').slice(-4),
    bankName,
  };
  return { headings: ['Date', 'Description', 'Memo', 'Type', 'Amount', 'Status', 'Currency'], rows, account };
}
