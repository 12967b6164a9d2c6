import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { BUCKETS } from '@/core/features/buckets/buckets';
import type { Story } from '@/core/whole/sample/story';
import { challengeId } from './challenges';

/** How many days ago each was picked. The last is under way, and the one before it plays at the first check-in. */
const CHALLENGES = [
  [45, { kind: 'no_spend', target: 4, category: null }],
  [31, { kind: 'category', target: 1_000, category: 'fun' }],
  [17, { kind: 'keep', target: 4_000, category: null }],
  [3, { kind: 'category', target: 3_000, category: 'food' }],
] as const;

const CHECK_IN_DAYS = 45;

export function gameSample({ on, id, daysAgo }: Story): void {
  on(daysAgo(73), 'badges.claim', { claims: [{ code: 'first_paycheck', about: [id('paycheck', 0)] }] });

  for (const [age, challenge] of CHALLENGES) {
    const endsOn = daysAgo(age - 13);
    on(daysAgo(age), 'challenge.pick', { ...challenge, endsOn });
    if (age > 17) on(endsOn, 'celebration.markPlayed', { key: `challenge/${challengeId(endsOn)}` });
  }

  // Most days, and not yet today.
  for (let age = CHECK_IN_DAYS; age > 0; age -= 1)
    if (age % 5 !== 4) on(daysAgo(age), 'checkIn.set', { answer: 'everything' });

  // One shift's tips, which share a checklist.
  const date = daysAgo(9);
  const moves = [600, 450].flatMap((amountCents) => {
    const tip = { id: id('tip', amountCents), amountCents, date, source: 'Tip jar' };
    on(date, 'income.log', { ...tip, kind: 'side_gig', split: PRESET_SPLITS.balanced });
    return BUCKETS.map((bucket) => ({ incomeId: tip.id, bucket }));
  });
  on(date, 'moves.check', { moves, moved: true });
}
