import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';

export const PLAN_IDS = ['solo', 'family'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const STORES = ['app_store', 'play', 'test'] as const;
export type Store = (typeof STORES)[number];

/** The latest stretch of time that a store sold, or gave as a trial. */
export interface Term {
  plan: PlanId;
  startedAt: Instant;
  expiresAt: Instant;
  isTrial: boolean;
  isRefunded: boolean;
}

/** What the store means to do when the term ends. */
export interface Renewal {
  /** Null once cancelled. */
  renewsAs: PlanId | null;
  /** A payment failed and the store is still trying. */
  isRetrying: boolean;
  graceEndsAt: Instant | null;
}

export interface Subscription extends Term, Renewal {
  store: Store;
}

/** A purchase that waits for a parent's approval. It gives no access. */
export interface PlanRequest {
  plan: PlanId;
  expiresAt: Instant;
}

export interface Member {
  id: Id;
  name: string;
}

/** A parent's Family plan. */
export interface Cover extends Member {
  until: Instant;
}

export interface LinkedTeen extends Member {
  /** When another parent's Family plan stops covering this teen. That parent is never named. */
  coveredElsewhereUntil: Instant | null;
}

/** One per user, under the user's id. No command writes it: the server does, from store receipts. */
export interface PlanStatus {
  id: Id;
  subscription: Subscription | null;
  request: PlanRequest | null;
  trialUsed: boolean;
  covers: Cover[];
  teens: LinkedTeen[];
  updatedAt: Instant;
}

export interface PlanTables {
  planStatuses: PlanStatus;
}
