import type { Split } from '@/core/features/buckets/split';
import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';

/** Sits among the teen's rows. Only the server writes one; the teen marks it read. */
interface FromParent {
  id: Id;
  fromId: Id;
  fromName: string;
  sentAt: Instant;
  read: boolean;
}

export interface Encouragement extends FromParent {
  message: string;
}

export const FAMILY_NEWS_KINDS = ['joined', 'left', 'split'] as const;

export interface FamilyNews extends FromParent {
  kind: (typeof FAMILY_NEWS_KINDS)[number];
  change: { before: Split; after: Split } | null;
}

export interface FamilyTables {
  encouragements: Encouragement;
  familyNews: FamilyNews;
}

export const FAMILY_TABLES = ['encouragements', 'familyNews'] as const;
