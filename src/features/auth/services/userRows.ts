import { and, eq, ne } from 'drizzle-orm';

import { type UserRow, users } from '@/src/services/db/schema/users';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export const NO_TOKEN = { tokenIssuedAt: null, expiresAt: null } as const;

export function findUserByEmail({ database }: PlatformServices, email: string): UserRow | null {
  return database.select().from(users).where(eq(users.email, email)).get() ?? null;
}

export function updateUser(services: PlatformServices, id: string, patch: Partial<UserRow>): void {
  runTransaction(services, () => {
    services.database.update(users).set(patch).where(eq(users.id, id)).run();
  });
}

/** Makes `user` the only signed-in user. */
export function saveSignedInUser(
  services: PlatformServices,
  user: Omit<UserRow, 'isSignedIn'>,
): UserRow {
  const { database } = services;
  const row = { ...user, isSignedIn: true };
  runTransaction(services, () => {
    database
      .update(users)
      .set({ isSignedIn: false, ...NO_TOKEN })
      .run();
    // An administrator may have created the account again, under a new id.
    database
      .delete(users)
      .where(and(eq(users.email, row.email), ne(users.id, row.id)))
      .run();
    database.insert(users).values(row).onConflictDoUpdate({ target: users.id, set: row }).run();
  });
  return row;
}

/** Returns the address of everyone who has signed in on this phone, in alphabetical order. */
export function listUserEmails({ database }: PlatformServices): string[] {
  const rows = database.select({ email: users.email }).from(users).orderBy(users.email).all();
  return rows.map(({ email }) => email);
}
