import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { INVITE_LENGTH, MESSAGE_LIMIT } from '@/core/features/family/api';
import type { Past } from '@/core/features/family/past';
import { FAMILY_NEWS_KINDS, type FamilyNews, REACTIONS } from '@/core/features/family/records';
import type { SharedExtras } from '@/core/features/family/sharedTotals';
import { users } from './accounts';
import { instant, lookUpBy, syncedColumns, syncedKeys } from './synced';

export const linkStatus = pgEnum('link_status', ['pending', 'active', 'revoked']);
export const familyNewsKind = pgEnum('family_news_kind', FAMILY_NEWS_KINDS);
export const reaction = pgEnum('reaction', REACTIONS);

/** An invite, and then the link that it became. */
export const familyLinks = pgTable(
  'family_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    teenId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    parentId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    status: linkStatus().notNull(),
    inviteCode: varchar({ length: INVITE_LENGTH }).notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    linkedAt: timestamp({ withTimezone: true }),
    /** What the parent calls a teen who has given no name. */
    teenName: text(),
    /** Set while the teen waits to hear whether this parent will pay for Family. */
    askedToPayAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index().on(table.teenId),
    index().on(table.parentId),
    uniqueIndex('family_links_one_active')
      .on(table.teenId, table.parentId)
      .where(sql`status = 'active'`),
    check(
      'family_links_active_parent',
      sql`status <> 'active' or (parent_id is not null and parent_id <> teen_id)`,
    ),
  ],
);

/** The gifts and side gigs that a teen's parents' totals hold during one month. */
export const sharedExtras = pgTable('shared_extras', {
  teenId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  month: text().notNull(),
  extras: jsonb().$type<SharedExtras>().notNull(),
  /** The teen's older history in sum, and their version when it was read. */
  past: jsonb().$type<Past & { version: number }>(),
});

const fromFamilyColumns = () => ({
  ...syncedColumns(),
  fromId: uuid().notNull(),
  fromName: text().notNull(),
  sentAt: instant().notNull(),
  read: boolean().notNull(),
});

export const encouragements = pgTable(
  'encouragements',
  { ...fromFamilyColumns(), message: varchar({ length: MESSAGE_LIMIT }).notNull(), reaction: reaction() },
  (table) => [
    ...syncedKeys('encouragements', table),
    index('encouragements_from_index').on(table.userId, table.fromId, table.sentAt),
  ],
);

export const familyNews = pgTable(
  'family_news',
  { ...fromFamilyColumns(), kind: familyNewsKind().notNull(), change: jsonb().$type<FamilyNews['change']>() },
  (table) => [...syncedKeys('family_news', table), lookUpBy('family_news_from', table, table.fromId)],
);

export const familyTables = { encouragements, familyNews };
