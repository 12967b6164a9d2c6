export function StoreSignIn(): null {
  return null;
}
