export function AccountSettings(): null {
  return null;
}
