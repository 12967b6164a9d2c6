export type Cents = number;

/** Not `toLocaleString`, whose first call loads the locale's data. */
export const groupThousands = (whole: number): string => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
const fraction = (cents: Cents): string => String(Math.abs(cents) % 100).padStart(2, '0');
const wholeDollars = (cents: Cents): number => Math.floor(Math.abs(cents) / 100);

/** "$1,234.50" */
export function formatMoney(cents: Cents): string {
  return `${cents < 0 ? '−' : ''}$${groupThousands(wholeDollars(cents))}.${fraction(cents)}`;
}

/** "$1,234" for whole dollars. Never rounds. */
export function formatMoneyShort(cents: Cents): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** "+$12.00" or "−$12.00" */
export function formatMoneySigned(cents: Cents): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** "1234.50", for links and spreadsheets. */
export function formatDecimal(cents: Cents): string {
  return `${cents < 0 ? '-' : ''}${wholeDollars(cents)}.${fraction(cents)}`;
}

/** What an amount field starts with: "500" or "12.50". */
export function formatForInput(cents: Cents): string {
  return formatDecimal(cents).replace(/\.00$/, '');
}
