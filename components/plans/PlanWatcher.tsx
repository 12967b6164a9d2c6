export function PlanWatcher(): null {
  return null;
}
