import { AppError, hasErrorCode } from '@/src/domain/errors';
import { MS_PER_DAY } from '@/src/domain/units';
import {
  type ApiClient,
  type ApiResult,
  createApiClient,
  getResponseData,
} from '@/src/services/api/apiClient';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { watchUserChange } from './authRevision';
import { getCurrentUser } from './currentUser';
import { deleteToken, readToken, writeToken } from './tokenStore';
import { NO_TOKEN, updateUser } from './userRows';

const RENEWAL_INTERVAL_MS = MS_PER_DAY;

/**
 * Returns the signed-in user's token, or null if there is no usable one.
 * It throws `secureStoreUnavailable` if the store cannot be read now, which changes nothing.
 */
export async function getToken(services: PlatformServices): Promise<string | null> {
  const user = getCurrentUser(services);
  if (!user?.expiresAt) {
    return null;
  }
  const hasUserChanged = watchUserChange(services);
  const token = await readToken(services, user.id);
  if (hasUserChanged()) {
    return getToken(services);
  }
  if (token === null) {
    // The secure store is not part of a backup, so a restored phone has the row but no token.
    updateUser(services, user.id, NO_TOKEN);
  }
  return token;
}

/** Call after a 401 for `token`. It does nothing if a newer token has replaced that one. */
export async function markTokenExpired(services: PlatformServices, token: string): Promise<void> {
  const isCurrentToken = (await getToken(services)) === token;
  const user = getCurrentUser(services);
  if (isCurrentToken && user !== null) {
    updateUser(services, user.id, NO_TOKEN);
  }
}

/** Sends a request as the signed-in user. Throws `signInRequired` without a token or on a 401. */
export async function sendAuthorizedRequest<Data>(
  services: PlatformServices,
  sendRequest: (client: ApiClient) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const token = await getToken(services);
  if (token === null) {
    throw new AppError('signInRequired', 'There is no usable token');
  }
  try {
    return getResponseData(await sendRequest(createApiClient(services, token)));
  } catch (error) {
    if (hasErrorCode(error, 'signInRequired')) {
      await markTokenExpired(services, token);
    }
    throw error;
  }
}

/** Exchanges the token for a new one, unless it was issued within the last day. */
export async function renewToken(services: PlatformServices, signal?: AbortSignal): Promise<void> {
  const user = getCurrentUser(services);
  if (!user?.tokenIssuedAt) {
    return;
  }
  // The absolute value keeps renewal going after the clock was set back.
  const tokenAgeMs = Math.abs(services.clock.getTimeMs() - Date.parse(user.tokenIssuedAt));
  if (tokenAgeMs < RENEWAL_INTERVAL_MS) {
    return;
  }

  const hasUserChanged = watchUserChange(services);
  const { token, expiresAt, role, team } = await sendAuthorizedRequest(services, (client) =>
    client.POST('/auth/refresh', { signal }),
  );
  if (hasUserChanged()) {
    return;
  }
  await writeToken(services, user.id, token);
  if (!hasUserChanged()) {
    const tokenIssuedAt = getIsoTime(services.clock);
    updateUser(services, user.id, { tokenIssuedAt, expiresAt, role, team });
  }
}

/**
 * Deletes a token that no signed-in user owns. The iOS keychain keeps one across a reinstall.
 * A failure is harmless, since such a token is never read, and the next app start tries again.
 */
export async function deleteUnusedToken(services: PlatformServices): Promise<void> {
  if (!getCurrentUser(services)?.expiresAt) {
    await deleteToken(services).catch((error: unknown) =>
      services.crashReporter.reportError(error),
    );
  }
}
