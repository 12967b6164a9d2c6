import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Day } from '@/core/basics/time/day';
import { dayHere } from '@/src/platform/localTime';

const CHECK_EVERY_MS = 5_000;

export const useToday = create<Day>(() => dayHere(new Date()));

export function refreshToday(): void {
  useToday.setState(dayHere(new Date()), true);
}

/** Polled, because one timer set for midnight would miss a change of clock or time zone. */
export function watchToday(): () => void {
  refreshToday();
  const timer = setInterval(refreshToday, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', refreshToday);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
