export function OpenMoves(): null {
  return null;
}
