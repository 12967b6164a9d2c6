import type { Cents } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';

/** For live hints: 0 until the field holds an amount. */
export function typedCents(typed = ''): Cents {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.cents : 0;
}
