import { centsIn } from './amounts';
import { cellAt, type Columns } from './columns';
import { type Way, wayIn } from './labels';
import type { Settled } from './settled';

const WORDS_IN =
  /^deposit|\b(payroll|(direct|mobile|ach|atm|check) deposit|dir dep|refund|return|interest (earned|paid)|dividend|thank you|(zelle|transfer|payment|received) from)\b/i;
const WORDS_OUT =
  /\b(purchase|withdrawal|debit|checkcard|pos|(zelle|transfer|payment|sent) to)\b|\* ?[a-z]|#\d|\w [a-z]{2} *$/i;

// A wallet's notes are what friends typed, and prove nothing.
const wordedWay = ({ cells }: Settled, { description, otherNames, isWallet }: Columns): Way =>
  isWallet
    ? 0
    : wayIn([description, ...otherNames].map((at) => cellAt(cells, at)).join(' '), WORDS_IN, WORDS_OUT);

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const usualSign = (rows: Settled[]): number => Math.sign(sum(rows.map(({ cents }) => Math.sign(cents))));

/** Which way each row moved the running balance. The oldest row has nothing to go by. */
function balanceWays(rows: Settled[], { balance }: Columns): Way[] {
  if (balance === undefined) return [];
  const balances = rows.map(({ cells }) => centsIn(cellAt(cells, balance)) ?? NaN);
  const [oldestFirst, newestFirst] = [-1, 1].map((earlier) =>
    rows.map(({ cents }, index) => {
      const step = balances[index]! - (balances[index + earlier] ?? NaN);
      return Math.abs(step) === Math.abs(cents) ? Math.sign(step) : 0;
    }),
  ) as [Way[], Way[]];
  return sum(oldestFirst.map(Math.abs)) >= sum(newestFirst.map(Math.abs)) ? oldestFirst : newestFirst;
}

/** For amounts without signs: a label, a plus, the balance, and last the row's own words. */
function unsignedWays(rows: Settled[], alike: Settled[], columns: Columns): Way[] {
  // As in `+12.50` and `12.50 CR`.
  const isMarked = ({ cells }: Settled): boolean => /[+c]/i.test(cells[columns.amount!]!);
  if (alike.some(isMarked)) return rows.map((row) => (isMarked(row) ? 1 : -1));
  const labels = rows.map((row) => row.labels.way);
  if (labels.every(Boolean)) return labels;
  const isCard = !rows.some((row) => row.labels.isBanks);
  const paymentWay = (row: Settled): Way => (row.labels.isPayment ? (isCard ? 1 : -1) : 0);
  const steps = balanceWays(rows, columns);
  const ways = rows.map((row, at) => labels[at] || steps[at] || wordedWay(row, columns) || paymentWay(row));
  const isStated = labels.includes(1) || steps.includes(1);
  if (isStated) return ways;
  // Nothing came in on most cards, and nothing went out of many savings accounts.
  const rest = ways.filter((way) => way > 0).length * 2 >= ways.length ? 1 : -1;
  return ways.map((way) => way || rest);
}

const VOTING_ROWS = 200;

/** Whether purchases are the positive amounts, as on most cards. */
function arePurchasesPositive(rows: Settled[], columns: Columns): boolean {
  // On what may be a card, a row that says nothing is more likely a purchase.
  const unsaid = columns.isWallet || columns.balance !== undefined ? 0 : -0.25;
  const way = (row: Settled): Way => row.labels.way || wordedWay(row, columns) || unsaid;
  return sum(rows.map((row) => way(row) * Math.sign(row.cents))) < 0;
}

/**
 * Which way the money went in each row. The sign alone does not say, and banks disagree. `alike` holds these rows and
 * any others that the file writes in the same way.
 */
export function waysOf(rows: Settled[], alike: Settled[], columns: Columns): Way[] {
  if (columns.amount === undefined) {
    // Some banks sign a whole column. An amount against its column's habit is a reversal.
    const [out, into] = ['out', 'in'].map((side) => usualSign(alike.filter((row) => row.side === side)) || 1);
    return rows.map(({ side, cents }) => Math.sign(cents) * (side === 'out' ? -out! : into!));
  }
  const voters = alike.slice(0, VOTING_ROWS);
  const labelled = (way: Way): Settled[] => voters.filter((row) => row.labels.way === way);
  const hasSigns =
    alike.some(({ cents }) => cents < 0) && !(usualSign(labelled(1)) > 0 && usualSign(labelled(-1)) > 0);
  if (!hasSigns && !(columns.isWallet && labelled(-1).length === 0)) {
    return unsignedWays(rows, alike, columns).map((way, at) => way * Math.sign(rows[at]!.cents));
  }
  const sign = arePurchasesPositive(voters, columns) ? -1 : 1;
  return rows.map(({ cents }) => sign * Math.sign(cents));
}
