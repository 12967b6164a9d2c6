export function GameSettings(): null {
  return null;
}
