import type { Option } from '@/components/ui/Chips';

export const yearOptions = (years: number[]): Option<number>[] =>
  years.map((value) => ({ value, label: String(value) }));
