export function GameLayer(): null {
  return null;
}
