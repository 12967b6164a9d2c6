import { Parser } from 'htmlparser2';
import { isState } from '@/core/features/bank/merchants/places';
import { MAX_FILE_ROWS } from './fileText';
import type { FileAccount, Table } from './reading';

const TOP_CHARACTERS = 5000;
const NAME_WIDTH = 32;

export const isOfx = (text: string): boolean => /<OFX[\s>]/i.test(text.slice(0, TOP_CHARACTERS));

/** The first value of each tag. OFX 1 leaves its values unclosed, so a value is whatever follows its tag. */
function valuesIn(markup: string): Map<string, string> {
  const values = new Map<string, string>();
  let tag: string | null = null;
  const parser = new Parser(
    {
      onopentagname(name) {
        tag = values.has(name.toUpperCase()) ? null : name.toUpperCase();
        if (tag) values.set(tag, '');
      },
      ontext: (text) => tag && values.set(tag, values.get(tag) + text),
      onclosetag: () => (tag = null),
    },
    { xmlMode: true },
  );
  parser.end(markup.slice(0, TOP_CHARACTERS));
  return values;
}

/** A name is cut at 32 characters, even in the middle of a word, and runs on in the memo. */
function wholeName(name: string, memo: string): string {
  if (memo.startsWith(name)) return memo;
  if (name.length < NAME_WIDTH - 1 || name.length > NAME_WIDTH) return name;
  const isBetweenWords =
    name.length < NAME_WIDTH || isState(name.split(' ').at(-1)!) || isState(memo.split(' ')[0]!);
  return isBetweenWords ? `${name} ${memo}` : name + memo;
}

function accountIn(top: Map<string, string>): FileAccount {
  const isSavings = /SAVINGS|MONEYMRKT/i.test(top.get('ACCTTYPE') ?? '');
  return {
    type: top.has('CCSTMTRS') ? 'card' : isSavings ? 'savings' : 'checking',
    mask: (top.get('ACCTID') ?? '').replace(/\D/g, '').slice(-4),
    bankName: top.get('ORG')?.trim() ?? '',
  };
}

/** An OFX or QFX file as a table, so that one reader serves every kind. Undefined when it has too many rows. */
export function ofxTable(text: string): Table | undefined {
  const [start = '', ...transactions] = text.split(/<STMTTRNP?>/i, MAX_FILE_ROWS + 2);
  if (transactions.length > MAX_FILE_ROWS) return undefined;
  const top = valuesIn(start);
  const currency = top.get('CURDEF')?.trim() ?? '';
  const rows = transactions.map((markup) => {
    const values = valuesIn(markup.split(/<\/STMTTRN/i, 1)[0]!);
    const [posted, made, pendingSince, name, memo, type, amount] = [
      ...['DTPOSTED', 'DTUSER', 'DTTRAN', 'NAME', 'MEMO', 'TRNTYPE', 'TRNAMT'],
    ].map((tag) => values.get(tag)?.trim() ?? '') as [string, string, string, string, string, string, string];
    const status = pendingSince && !posted ? 'Pending' : '';
    return [made || posted || pendingSince, wholeName(name, memo), memo, type, amount, status, currency];
  });
  const headings = ['Date', 'Description', 'Memo', 'Type', 'Amount', 'Status', 'Currency'];
  return { headings, rows, account: accountIn(top) };
}
