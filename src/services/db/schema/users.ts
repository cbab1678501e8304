import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** Everyone who has signed in online on this phone. Tokens and verifiers are in the secure store. */
export const users = sqliteTable(
  'users',
  {
    id: text('id').primaryKey(),
    /** Trimmed and in lower case. */
    email: text('email').notNull().unique(),
    role: text('role', { enum: ['operator', 'supervisor'] }).notNull(),
    team: text('team').notNull(),
    isSignedIn: integer('is_signed_in', { mode: 'boolean' }).notNull(),
    /** When the server last accepted the password. */
    onlineSignInAt: text('online_sign_in_at').notNull(),
    /** Both are null without a usable token: after an offline sign-in, a 401 or sign-out. */
    tokenIssuedAt: text('token_issued_at'),
    expiresAt: text('expires_at'),
  },
  (table) => [
    uniqueIndex('users_signed_in')
      .on(table.isSignedIn)
      .where(sql`is_signed_in = 1`),
  ],
);

export type UserRow = typeof users.$inferSelect;
