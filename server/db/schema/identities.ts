import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { PROVIDERS } from '@/core/features/auth/storeSignIn';
import { users } from './accounts';

export const identityProvider = pgEnum('identity_provider', PROVIDERS);

/** An Apple or Google account that signs in as a user. */
export const identities = pgTable(
  'identities',
  {
    provider: identityProvider().notNull(),
    /** The token's `sub`. Unlike the address, it never changes or passes to someone else. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Apple's, kept only to revoke the grant. It is of no use without the team's private key. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
