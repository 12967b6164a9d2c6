import type { Split } from '@/core/features/buckets/split';
import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';

/** Sits among its reader's rows. The server writes it, and the reader marks it read. */
interface FromFamily {
  id: Id;
  fromId: Id;
  /** Empty once the sender's account is deleted. */
  fromName: string;
  sentAt: Instant;
  read: boolean;
}

export const REACTIONS = ['heart', 'thanks', 'party', 'strong'] as const;
export type Reaction = (typeof REACTIONS)[number];

export interface Encouragement extends FromFamily {
  message: string;
  /** The teen's answer, which the sender sees. */
  reaction: Reaction | null;
}

/** `teenLeft` goes to a parent, and the others to a teen. */
export const FAMILY_NEWS_KINDS = ['joined', 'left', 'split', 'teenLeft', 'covered', 'declinedToPay'] as const;
export type NewsKind = (typeof FAMILY_NEWS_KINDS)[number];

export interface FamilyNews extends FromFamily {
  kind: NewsKind;
  change: { before: Split; after: Split } | null;
}

export interface FamilyTables {
  encouragements: Encouragement;
  familyNews: FamilyNews;
}

export const FAMILY_TABLES = ['encouragements', 'familyNews'] as const;
