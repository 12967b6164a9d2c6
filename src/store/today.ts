import { AppState } from 'react-native';
import { create } from 'zustand';
import { type Day, dayOf } from '@/core/basics/time/day';

const CHECK_EVERY_MS = 5_000;

export const useToday = create<Day>(() => dayOf(new Date()));

export function refreshToday(): void {
  useToday.setState(dayOf(new Date()), true);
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
