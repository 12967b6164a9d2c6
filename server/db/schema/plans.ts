import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  type Cover,
  type LinkedTeen,
  type PlanRequest,
  STORES,
  type Subscription,
} from '@/core/plans/records';
import type { StoreReport } from '@/core/plans/reports';
import { users } from './accounts';
import { instant, syncedColumns, syncedKeys } from './synced';

export const billingStore = pgEnum('billing_store', STORES);

export const planStatuses = pgTable(
  'plan_statuses',
  {
    ...syncedColumns(),
    subscription: jsonb().$type<Subscription>(),
    request: jsonb().$type<PlanRequest>(),
    trialUsed: boolean().notNull(),
    covers: jsonb().$type<Cover[]>().notNull(),
    teens: jsonb().$type<LinkedTeen[]>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => syncedKeys('plan_statuses', table),
);

/** Names no one, and outlives an account, so that a refund or a used trial is not forgotten with it. */
export const storeSubscriptions = pgTable('store_subscriptions', {
  /** A hash of the store's own id for it. */
  key: text().primaryKey(),
  store: billingStore().notNull(),
  report: jsonb().$type<StoreReport>().notNull(),
  hadTrial: boolean().notNull(),
});

export const subscriptionOwners = pgTable(
  'subscription_owners',
  {
    key: text()
      .primaryKey()
      .references(() => storeSubscriptions.key, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** False when the account had used its trial before this subscription came. */
    trialCounts: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const planTables = { planStatuses };
