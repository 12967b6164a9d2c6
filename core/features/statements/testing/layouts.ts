import Papa from 'papaparse';
import { formatDecimal, formatMoney } from '@/core/basics/money/formatMoney';

/** One invented month, newest last, that every layout below writes in its own way. */
export const MONTH = [
  ['2026-12-01', 'CORNER MARKET PAYROLL', 41260],
  ['2026-12-02', 'SQ *BOBA BARN AUSTIN TX', -645],
  ['2026-12-02', 'SQ *BOBA BARN AUSTIN TX', -645],
  ['2026-12-05', 'PAGES, INC #12', -2000],
  ['2026-12-09', 'BYTE DEPOT 114', -103450],
  ['2026-12-14', 'CAFÉ OLÉ #3', -7],
  ['2026-12-18', 'BYTE DEPOT REFUND', 2550],
  ['2026-12-27', 'TUNEBOX.COM', -999],
].map(([date, descriptor, amountCents]) => ({ date, descriptor, amountCents }));

const us = ({ date }) => date.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');
const iso = ({ date }) => date;
const name = ({ descriptor }) => descriptor;
const signed = ({ amountCents }) => formatDecimal(amountCents);
const reversed = ({ amountCents }) => formatDecimal(-amountCents);
const plain = ({ amountCents }) => formatDecimal(Math.abs(amountCents));
const dollars = ({ amountCents }) => formatMoney(Math.abs(amountCents));
const balance = (line) => formatDecimal(line.balanceCents);
const blank = () => '';
const way = (out, into) => (line) => {
  const cell = line.amountCents < 0 ? out : into;
  return typeof cell === 'function' ? cell(line) : cell;
};

/** Each is its columns, by heading. */
// prettier-ignore
export const LAYOUTS = {
  'signed amounts': { Date: us, Description: name, Amount: signed },
  'a card with positive purchases': { 'Trans. Date': us, 'Post Date': us, Description: name, Amount: reversed, Category: () => 'Merchandise' },
  'a card that names its holder': { Date: us, Name: () => 'SAM LEE', Details: name, 'Card Member': () => 'SAM LEE', Amount: reversed },
  'debit and credit columns': { 'Transaction Date': iso, 'Posted Date': iso, 'Card No.': () => '1180', Description: name, Debit: way(plain, ''), Credit: way('', plain) },
  'zeros in the unused column': { Date: us, 'Transaction Type': way('Debit', 'Credit'), Description: name, Debit: way(dollars, '0'), Credit: way('0', dollars), Balance: balance },
  'a negative debit column': { Date: us, Memo: name, 'Amount Debit': way(signed, ''), 'Amount Credit': way('', signed), Fees: () => '0.00' },
  'deposits before withdrawals': { Date: us, Status: () => 'Posted', CheckNumber: blank, Description: name, 'Deposit (+)': way('', dollars), 'Withdrawal (-)': way(dollars, ''), RunningBalance: balance },
  'money in and money out': { When: iso, Narrative: name, 'Money In': way('-', plain), 'Money Out': way(plain, '-') },
  'charges and payments': { Date: us, Merchant: name, Charges: way(plain, ''), Payments: way('', plain) },
  'an indicator': { 'Posting Date': us, Amount: plain, 'Credit Debit Indicator': way('Debit', 'Credit'), type: () => 'POS', Description: name },
  'DR and CR': { 'Value Dt': us, Particulars: name, Amt: plain, 'Dr/Cr': way('DR', 'CR') },
  'CR after the amount': { Date: us, Payee: name, Amount: way(plain, (line) => `${plain(line)} CR`) },
  'a minus after the amount': { Date: us, Payee: name, Amount: way((line) => `${plain(line)}-`, plain) },
  brackets: { 'Posted Date': us, 'Check/Serial #': blank, Description: name, Amount: way((line) => `(${dollars(line)})`, dollars) },
  'a spaced sign': { 'Transaction Date': iso, 'Transaction Description': name, Amount: way((line) => `- ${dollars(line)}`, (line) => `+ ${dollars(line)}`) },
  'decimal commas': { Date: us, Text: name, Amount: (line) => signed(line).replace('.', ',') },
  'five decimals': { 'Transaction ID': () => '20261201 77', 'Effective Date': us, Amount: (line) => `${signed(line)}000`, Description: name },
  'only a balance to go by': { Date: us, Description: name, Amount: plain, Balance: balance },
  'a label where the name should be': { Date: us, Transaction: way('DEBIT', 'CREDIT'), Name: name, Memo: () => 'Download from bank', Amount: signed },
  'the shop in the memo': { Date: us, Description: way('POS Withdrawal', 'Deposit'), Memo: name, Amount: signed },
  'a time and a state': { Type: way('CARD_PAYMENT', 'TOPUP'), 'Started Date': (line) => `${iso(line)} 23:59:01`, Description: name, Amount: signed, Fee: () => '0.00', Currency: () => 'USD', State: () => 'COMPLETED' },
  'gross, fee and net': { Date: us, TimeZone: () => 'PST', Name: name, Gross: (line) => formatDecimal(line.amountCents + 30), Fee: () => '-0.30', Net: signed },
  'from and to': { Datetime: (line) => `${iso(line)}T23:59:01`, Type: () => 'Payment', Note: () => 'refund for pizza', From: way('Sam Lee', name), To: way(name, 'Sam Lee'), 'Amount (total)': signed },
  snake_case: { posted_at: (line) => `${iso(line)}T01:00:00.000Z`, merchant_name: name, amount_usd: signed, is_pending: () => 'false' },
  'headings in Spanish': { Fecha: us, Concepto: name, Importe: signed, Saldo: balance },
  'no headings, and two columns beside a balance': { _1: us, _2: name, _3: way(plain, ''), _4: way('', plain), _5: balance },
  'no headings': { _1: us, _2: signed, _3: () => '*', _4: blank, _5: name },
};

export function rowsIn(layout, lines = MONTH) {
  let balanceCents = 250000;
  const rows = lines.map((line) => {
    balanceCents += line.amountCents;
    return Object.values(layout).map((cell) => cell({ ...line, balanceCents }));
  });
  return { headings: '_1' in layout ? [] : [Object.keys(layout)], rows };
}

export const bytesOf = (text) => new TextEncoder().encode(text);

export function csvOf(lines = MONTH, layout = LAYOUTS['signed amounts']) {
  const { headings, rows } = rowsIn(layout, lines);
  return Papa.unparse([...headings, ...rows]);
}

export const ofxOf = (lines = MONTH) =>
  'OFXHEADER:100\n\n<OFX><FI><ORG>Test Bank</FI><STMTRS><CURDEF>USD<ACCTID>55501180<ACCTTYPE>SAVINGS\n' +
  lines
    .map(
      (line) =>
        `<STMTTRN>\n<TRNTYPE>OTHER\n<DTPOSTED>${line.date.replaceAll('-', '')}230000[-5:EST]\n` +
        `<TRNAMT>${signed(line)}\n<FITID>1\n<NAME>${line.descriptor}\n<MEMO>\n</STMTTRN>\n`,
    )
    .join('') +
  '<LEDGERBAL><BALAMT>1.00</LEDGERBAL></STMTRS></OFX>';
