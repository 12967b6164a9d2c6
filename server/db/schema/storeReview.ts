import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** The sign-in that a store's reviewer is given. There is at most one. */
export const reviewSignIns = pgTable('review_sign_ins', {
  /** Of the address and the code together. */
  hash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  /** Its sample account. Null before the first sign-in, and after that account is deleted. */
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
});
