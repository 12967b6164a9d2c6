import { boolean, index, jsonb, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import {
  type Cover,
  type LinkedTeen,
  type PlanRequest,
  STORES,
  type Subscription,
} from '@/core/features/plans/records';
import type { StoreReport } from '@/core/features/plans/reports';
import type { Shopper } from '@/core/features/plans/testStore';
import type { Signer } from '../../plans/testStore/signer';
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
  /** An ISO moment, kept as text to compare with those in `report`. */
  firstTrialAt: text(),
  isReplaced: boolean().notNull().default(false),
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
    /** Google Play's token, to read the subscription again when it falls due. */
    playToken: text(),
  },
  (table) => [index().on(table.userId)],
);

/** How far each store's own records have been read, for news that no notification brought. */
export const storeChecks = pgTable('store_checks', {
  name: text().primaryKey(),
  checkedUpTo: timestamp({ withTimezone: true }).notNull(),
});

/** Who last used an App Store download, which is all that names a child when a parent withdraws consent. */
export const storeDownloads = pgTable(
  'store_downloads',
  {
    /** A hash of the store's own id for it. */
    key: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** When this user was first seen on it. */
    since: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

// The test store's own books. They are empty in production, and a store keeps them when an account is deleted.

export const testStoreSigners = pgTable('test_store_signers', {
  isOnlyRow: boolean().primaryKey().default(true),
  signer: jsonb().$type<Signer>().notNull(),
});

export const testStoreShoppers = pgTable('test_store_shoppers', {
  key: text().primaryKey(),
  /** The subscription's id on its receipts. */
  id: uuid().notNull().unique().defaultRandom(),
  shopper: jsonb().$type<Shopper>().notNull(),
  signedAt: text().notNull(),
  renewsAt: instant(),
});

export const planTables = { planStatuses };
