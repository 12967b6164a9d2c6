import type { Cents } from './formatMoney';

export interface Cup {
  weight: number;
  roomCents: Cents;
}

/** Divides an amount by weight, to the cent. What a full cup cannot take goes to the others, or is left over. */
export function pour(cents: Cents, cups: readonly Cup[]): Cents[] {
  const levels = cups.map((cup) => ({ ...cup, cents: 0 }));
  let leftCents = cents;
  while (leftCents > 0) {
    const open = levels.filter((level) => level.weight > 0 && level.cents < level.roomCents);
    if (open.length === 0) break;
    const [roundCents, weights] = [leftCents, open.reduce((sum, { weight }) => sum + weight, 0)];
    const shareOf = ({ weight }: Cup): Cents => Math.floor((roundCents * weight) / weights);
    // The last few cents go one each.
    const least = open.some((level) => shareOf(level) > 0) ? 0 : 1;
    for (const level of open) {
      const poured = Math.min(Math.max(least, shareOf(level)), level.roomCents - level.cents, leftCents);
      level.cents += poured;
      leftCents -= poured;
    }
  }
  return levels.map((level) => level.cents);
}
