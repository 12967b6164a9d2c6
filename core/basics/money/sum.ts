import type { Cents } from './formatMoney';

export function sumCents(rows: readonly { amountCents: Cents }[]): Cents {
  return rows.reduce((total, row) => total + row.amountCents, 0);
}

/** `part / whole` held between 0 and 1, for bars and rings. */
export function shareOf(part: number, whole: number): number {
  return whole > 0 ? Math.min(1, Math.max(0, part / whole)) : 0;
}
