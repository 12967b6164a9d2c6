import type { BankTransaction } from '@/core/features/bank/statement';
import type { Category } from '@/core/features/spending/records';
import { addDays, type Day, dayOfMonth, daysBetween } from '@/core/basics/time/day';

export const SAMPLE_ACCOUNTS = [
  { accountId: 'sample-checking', type: 'checking', mask: '4821', openingCents: 18_420 },
  { accountId: 'sample-savings', type: 'savings', mask: '7730', openingCents: 64_000 },
] as const;

export const HISTORY_DAYS = 75;
const PAY_CENTS = [41_260, 38_845, 43_115];
const SAVED_CENTS = 8000;

/** Their gaps fit no subscription's, so that the sample has exactly one. */
const HABITS: { every: number; cents: number; category: Category; text: string }[] = [
  { every: 2, cents: 325, category: 'food', text: 'POS DEBIT QUICKSTOP #0412 AUSTIN TX' },
  { every: 19, cents: 1400, category: 'fun', text: 'CHECKCARD {date} STARLITE CINEMA 00{day} AUSTIN TX' },
  { every: 3, cents: 250, category: 'transport', text: 'METRO TRANSIT 512-555-0142 TX' },
  { every: 23, cents: 2199, category: 'shopping', text: 'PAYPAL *THREADLY 4025550188' },
];

type Scripted = Omit<BankTransaction, 'bankTxnId' | 'date'>;

const cycle = (count: number, length: number): number => ((count % length) + length) % length;

const isMonthlyCharge = (day: Day, start: Day): boolean =>
  dayOfMonth(day) === Math.min(dayOfMonth(addDays(start, -4)), 28);

/** What happens in checking on one day, by name. `age` counts from the first connection, which is a payday. */
function checkingOn(day: Day, start: Day): Record<string, Scripted | false> {
  const age = daysBetween(start, day);
  const stamp = day.slice(5).replace('-', '');
  const spend = (cents: number, descriptor: string, category: Category): Scripted => ({
    amountCents: -cents,
    descriptor: descriptor.replace('{date}', stamp).replace('{day}', day.slice(8)),
    category,
  });
  const habits = HABITS.map(({ every, cents, text, category }, index) => [
    `habit-${index}`,
    cycle(age, every) === every - 1 && spend(cents, text, category),
  ]);
  return {
    ...Object.fromEntries(habits),
    pay: cycle(age, 14) === 0 && {
      amountCents: PAY_CENTS[cycle(age / 14, PAY_CENTS.length)]!,
      descriptor: `CORNER MARKET DES:PAYROLL ID:77${stamp}03 INDN:SAMPLE,SAM CO ID:1234567890 PPD`,
    },
    saving:
      cycle(age, 14) === 0 && spend(SAVED_CENTS, `ONLINE TRANSFER TO SAV ...7730 REF #IB${stamp}`, 'other'),
    music:
      isMonthlyCharge(day, start) &&
      spend(999, `CHECKCARD {date} TUNEBOX.COM 888-555-0${stamp} CA RECURRING`, 'fun'),
    boba: age === 0 && spend(645, 'SQ *BOBA BARN 0231 AUSTIN TX', 'food'),
    'tacos-pending': age === 0 && { ...spend(1240, 'TST* TACO LOCO', 'food'), pending: true },
    tacos: age === 1 && {
      ...spend(1440, 'CHECKCARD {date} TST* TACO LOCO - 00218 AUSTIN TX', 'food'),
      replacesTxnId: txnId(start, 'tacos-pending'),
    },
    friend: age === 2 && { amountCents: 1500, descriptor: `ZELLE FROM JORDAN LEE REF # PP0${stamp}QX` },
    refund: age === 5 && { amountCents: 2199, descriptor: 'REFUND PAYPAL *THREADLY 4025550188' },
  };
}

function savingsOn(day: Day, start: Day): Record<string, Scripted | false> {
  const descriptor = 'ONLINE TRANSFER FROM CHK ...4821';
  return { saved: cycle(daysBetween(start, day), 14) === 0 && { amountCents: SAVED_CENTS, descriptor } };
}

const txnId = (day: Day, name: string): string => `sample-${day}-${name}`;

/** An account's statement from one day through another. The boba is sent twice, as real banks sometimes do. */
export function statement(accountId: string, start: Day, from: Day, through: Day): BankTransaction[] {
  const scriptOn = accountId === 'sample-savings' ? savingsOn : checkingOn;
  return Array.from({ length: daysBetween(from, through) + 1 }, (_, index) => addDays(from, index)).flatMap(
    (date) =>
      Object.entries(scriptOn(date, start)).flatMap(([name, scripted]) => {
        if (!scripted) return [];
        const transaction = { ...scripted, bankTxnId: txnId(date, name), date };
        return name === 'boba' ? [transaction, transaction] : [transaction];
      }),
  );
}

export function balanceOn(day: Day, account: (typeof SAMPLE_ACCOUNTS)[number], start: Day): number {
  const posted = statement(account.accountId, start, start, day).filter(({ pending }) => !pending);
  const once = new Map(posted.map(({ bankTxnId, amountCents }) => [bankTxnId, amountCents]));
  return [...once.values()].reduce((total, cents) => total + cents, account.openingCents);
}
