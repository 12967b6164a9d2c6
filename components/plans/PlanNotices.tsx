export function PlanNotices(): null {
  return null;
}
