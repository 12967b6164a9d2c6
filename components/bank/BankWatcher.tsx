export function BankWatcher(): null {
  return null;
}
