export function StreakPill(): null {
  return null;
}
