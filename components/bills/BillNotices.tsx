export function BillNotices(): null {
  return null;
}
