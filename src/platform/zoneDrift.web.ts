/** A browser's `Date` follows the device's zone. */
export const driftAt = (_moment: Date): number => 0;
