import { z } from 'zod';
import { type CommandContext, refuse } from '@/core/basics/commands/command';
import { amountField, amountOrZeroField, idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { type Cents, formatMoney } from '@/core/basics/money/formatMoney';
import type { Share, TabItem } from './records';

export const MAX_PARTICIPANTS = 50;

/** A total, divided between the user and the others. */
export interface Division {
  totalCents: Cents;
  ownCents: Cents;
  shares: Share[];
}

export const divisionFields = {
  totalCents: amountField,
  ownCents: amountOrZeroField,
  shares: z
    .array(z.object({ personId: idField, cents: z.int().min(1, 'Give everyone else at least 1 cent.') }))
    .min(1, 'Pick at least one person to split with.')
    .max(MAX_PARTICIPANTS, `Split with up to ${MAX_PARTICIPANTS} people at a time.`)
    .refine(
      (shares) => new Set(shares.map(({ personId }) => personId)).size === shares.length,
      'Pick each person once.',
    ),
};

/** What the others' shares leave of the total. */
export function ownShareOf({ totalCents, shares }: Omit<Division, 'ownCents'>): Cents {
  return shares.reduce((left, { cents }) => left - cents, totalCents);
}

/** Everyone pays the same, and the odd cents fall to the user. */
export function divideEqually(totalCents: Cents, personIds: readonly Id[]): Division {
  const cents = Math.floor(totalCents / (personIds.length + 1));
  const shares = personIds.map((personId) => ({ personId, cents }));
  return { totalCents, shares, ownCents: ownShareOf({ totalCents, shares }) };
}

export function isDividedEqually({ totalCents, shares }: Omit<Division, 'ownCents'>): boolean {
  return shares.every(({ cents }) => cents === Math.floor(totalCents / (shares.length + 1)));
}

/** The same shares of a new total. Equal ones stay equal, others keep their proportion, and none falls to nothing. */
export function rescaledShares(division: Omit<Division, 'ownCents'>, toCents: Cents): Share[] {
  const { totalCents, shares } = division;
  if (totalCents === toCents) return shares;
  const isEqual = isDividedEqually(division);
  return shares.map(({ personId, cents }) => {
    const exact = isEqual
      ? toCents / (shares.length + 1)
      : (Math.min(cents, totalCents) * toCents) / totalCents;
    return { personId, cents: Math.max(1, Math.floor(exact)) };
  });
}

/** A split expense's items, were its amount to change. */
export function rescaled(items: readonly TabItem[], fromCents: Cents, toCents: Cents): TabItem[] {
  const shares = items.map(({ personId, amountCents }) => ({ personId, cents: amountCents }));
  return rescaledShares({ totalCents: fromCents, shares }, toCents).map(({ cents }, index) => ({
    ...items[index]!,
    amountCents: cents,
  }));
}

/** How far the shares are from the total, or null when they meet it. */
export function gapMessage(division: Division): string | null {
  const gap = ownShareOf(division) - division.ownCents;
  if (gap === 0) return null;
  return gap > 0 ? `${formatMoney(gap)} left to share out.` : `${formatMoney(-gap)} more than the total.`;
}

export function refuseBadDivision(context: CommandContext, division: Division): void {
  const gap = gapMessage(division);
  if (gap) refuse('shares', gap);
  // All are looked up before any is judged, so that the server loads them in one query.
  const people = division.shares.map(({ personId }) => context.get('people', personId));
  if (people.includes(undefined)) refuse('shares', 'Someone in this split was deleted. Pick people again.');
}
