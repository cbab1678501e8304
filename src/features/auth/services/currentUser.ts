import { eq } from 'drizzle-orm';

import { AppError } from '@/src/domain/errors';
import { type UserRow, users } from '@/src/services/db/schema/users';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export function getCurrentUser({ database }: PlatformServices): UserRow | null {
  return database.select().from(users).where(eq(users.isSignedIn, true)).get() ?? null;
}

export function requireCurrentUser(services: PlatformServices): UserRow {
  const user = getCurrentUser(services);
  if (user === null) {
    throw new AppError('notSignedIn', 'No row in users has isSignedIn set');
  }
  return user;
}

/**
 * Whether the signed-in user has no usable token, so that nothing can be sent.
 * The phone's clock may be wrong, so `expiresAt` is never compared with it: only a 401 proves expiry.
 */
export function isSignInRequired(services: PlatformServices): boolean {
  return getCurrentUser(services)?.expiresAt === null;
}
