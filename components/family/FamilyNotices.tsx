export function FamilyNotices(): null {
  return null;
}
