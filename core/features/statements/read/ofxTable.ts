import { remembered } from '@/core/basics/remembered';
import { isState } from '@/core/features/bank/merchants/places';
import { MAX_FILE_ROWS } from './fileText';
import type { Table } from './reading';
import { unescaped } from './unescaped';

const TOP_CHARACTERS = 5000;
const NAME_WIDTH = 32;
const TAGS = 'DTPOSTED DTUSER DTTRAN NAME MEMO TRNTYPE TRNAMT ORG CURDEF ACCTTYPE ACCTID'.split(' ');
const [ORG, CURDEF, ACCTTYPE, ACCTID] = [7, 8, 9, 10];
const HEADINGS = ['Date', 'Description', 'Memo', 'Type', 'Amount', 'Status', 'Currency', 'Account'];

export const isOfx = (text: string): boolean => /<OFX[\s>]/i.test(text.slice(0, TOP_CHARACTERS));

/** A tag that matters, and its value. OFX 1 leaves values unclosed, so one is whatever follows its tag. */
const TAG = new RegExp(
  `<(/?STMTTRNP?|(?:CC|INV)?STMTRS|${TAGS.join('|')})>\\s*(?:<!\\[CDATA\\[([^]{0,1000}?)\\]\\]>|([^<]*))`,
  'gi',
);

/** The first value of each of `TAGS`, in a statement or a transaction. */
type Values = string[];
const NO_VALUES = TAGS.map(() => '');

/** A name is cut at 32 characters, even in the middle of a word, and runs on in the memo. */
function wholeName(name: string, memo: string): string {
  if (memo.startsWith(name)) return memo;
  if (name.length < NAME_WIDTH - 1 || name.length > NAME_WIDTH) return name;
  const isBetweenWords =
    name.length < NAME_WIDTH || isState(name.split(' ').at(-1)!) || isState(memo.split(' ')[0]!);
  return isBetweenWords ? `${name} ${memo}` : name + memo;
}

function rowOf(values: Values, currency: string, account: string): string[] {
  const [posted = '', made = '', pendingSince = '', name = '', memo = '', type = '', amount = ''] = values;
  const moment = made || posted || pendingSince;
  const day = /^\d{9}/.test(moment) ? moment.slice(0, 8) : moment;
  const status = pendingSince && !posted ? 'Pending' : '';
  return [day, wholeName(name, memo), memo, type, amount, status, currency, account];
}

function labelOf(statement: Values): string {
  const kind = statement[ACCTTYPE]!;
  const type = /^CC/i.test(kind) ? 'Card' : /SAVINGS|MONEYMRKT/i.test(kind) ? 'Savings' : 'Checking';
  return `${type} ${statement[ACCTID]!.replace(/\D/g, '')}`;
}

/** An OFX or QFX file as a table, so that one reader serves every kind. Undefined when it has too many rows. */
export function ofxTable(text: string): Table | undefined {
  const placeOf = remembered((tag: string) => TAGS.indexOf(tag.toUpperCase()));
  const signOn = NO_VALUES.slice();
  const transactions: { values: Values; statement: Values }[] = [];
  let [statement, open] = [signOn, signOn];
  TAG.lastIndex = 0;
  for (let match; (match = TAG.exec(text));) {
    const tag = match[1]!;
    const place = placeOf(tag);
    if (place >= 0) open[place] ||= (match[2] ?? unescaped(match[3]!)).trim();
    else if (tag[0] === '/') open = statement;
    else if (/RS$/i.test(tag)) {
      open = statement = NO_VALUES.slice();
      // A card's statement has a tag of its own in place of a type.
      if (/^CC/i.test(tag)) statement[ACCTTYPE] = tag;
    } else if (transactions.push({ values: (open = NO_VALUES.slice()), statement }) > MAX_FILE_ROWS)
      return undefined;
  }
  const accountOf = remembered(labelOf);
  const rows = transactions.map((each) =>
    rowOf(each.values, each.statement[CURDEF]!, accountOf(each.statement)),
  );
  return { headings: HEADINGS, rows, titles: [], bankName: signOn[ORG]! };
}
