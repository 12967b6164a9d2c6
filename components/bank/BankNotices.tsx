export function BankNotices(): null {
  return null;
}
