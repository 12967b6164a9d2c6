/** By code unit, which is the same on every device. Days and instants sort this way too. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
