import { parseDay } from '@/core/basics/time/parseDay';
import { type Span, spanOn, usualSpan } from '@/core/features/insights/spans';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export interface SpanParams {
  unit?: string;
  /** Any day in the span. */
  from?: string;
}

/** The span that an address names, or the current one. */
export function useSpan({ unit, from = '' }: SpanParams): Span {
  const ledger = useLedger();
  const today = useToday();
  const day = parseDay(from, 'ymd');
  if (!day) return usualSpan(ledger, today);
  return spanOn(ledger, unit === 'month' ? unit : 'period', day < today ? day : today, today);
}
