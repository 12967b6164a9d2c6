import type { Day } from '@/core/basics/time/day';

export interface DatePickerProps {
  label: string;
  /** Null while no date is chosen. */
  value: Day | null;
  onChange: (day: Day) => void;
  today: Day;
  min?: Day;
  max?: Day;
  /** Whether to draw it as the chosen one among the shortcuts beside it. */
  chosen: boolean;
}
