import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';

export const PLAN_IDS = ['solo', 'family'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PERIODS = ['month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export const STORES = ['app_store', 'play', 'test'] as const;
export type Store = (typeof STORES)[number];

/** The latest stretch of time that a store sold, or gave as a trial. */
export interface Term {
  plan: PlanId;
  /** A month when absent. */
  period?: Period;
  startedAt: Instant;
  expiresAt: Instant;
  isTrial: boolean;
  isRefunded: boolean;
}

/** What the store means to do when the term ends. */
export interface Renewal {
  /** Null once cancelled. */
  renewsAs: PlanId | null;
  /** A month when absent. */
  renewsEvery?: Period;
  /** A payment failed and the store is still trying. */
  isRetrying: boolean;
  /** Once given, it holds for the term, even after a cancellation. */
  graceEndsAt: Instant | null;
}

export interface Subscription extends Term, Renewal {
  store: Store;
}

/** A purchase that waits for a parent's approval. It gives no access. */
export interface PlanRequest {
  plan: PlanId;
  /** When it lapses, or was declined. */
  expiresAt: Instant;
  isDeclined?: boolean;
}

export interface Member {
  id: Id;
  name: string;
}

/** A parent's Family plan. */
export interface Cover extends Member {
  until: Instant;
  /** No renewal is expected to carry it past `until`. The teen is not told why. */
  isEnding?: boolean;
}

export interface LinkedTeen extends Member {
  /** When another parent's Family plan stops covering this teen. That parent is never named. */
  coveredElsewhereUntil: Instant | null;
  /** The link through which they have asked this parent to pay, until that is answered. */
  asksThrough?: Id;
}

/** One per user, under the user's id. No command writes it: the server does, from store receipts. */
export interface PlanStatus {
  id: Id;
  subscription: Subscription | null;
  request: PlanRequest | null;
  trialUsed: boolean;
  covers: Cover[];
  teens: LinkedTeen[];
  /** The server's last word. */
  updatedAt: Instant;
}

export interface PlanTables {
  planStatuses: PlanStatus;
}
