import { AppError, toAppError } from '@/src/domain/errors';
import { MS_PER_DAY, SECONDS_PER_MINUTE } from '@/src/domain/units';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { type ApiSchemas, createApiClient, getResponseData } from '@/src/services/api/apiClient';
import { isServerUnavailable } from '@/src/services/api/apiErrors';
import type { UserRow } from '@/src/services/db/schema/users';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { discardPendingAuthResponses, watchUserChange } from './authRevision';
import type { Credentials } from './credentials';
import { getCurrentUser } from './currentUser';
import { revokePassword, saveVerifier, verifyPassword } from './passwordVerifier';
import { deleteUnusedToken } from './token';
import { writeToken } from './tokenStore';
import { findUserByEmail, NO_TOKEN, saveSignedInUser } from './userRows';

const OFFLINE_SIGN_IN_PERIOD_MS = 30 * MS_PER_DAY;
const LOGIN_TIMEOUT_MS = 20_000;
/** Applies where the offline verifier can take over, so that a hanging server delays no shift. */
const SHORT_LOGIN_TIMEOUT_MS = 5000;

interface Authentication {
  user: Omit<UserRow, 'isSignedIn'>;
  /** Null after an offline sign-in. */
  token: string | null;
}

function isWithinOfflinePeriod({ clock }: PlatformServices, user: UserRow): boolean {
  return clock.getTimeMs() - Date.parse(user.onlineSignInAt) <= OFFLINE_SIGN_IN_PERIOD_MS;
}

async function requestLogin(
  services: PlatformServices,
  credentials: Credentials,
  knownUser: UserRow | null,
): Promise<ApiSchemas['LoginResponse']> {
  const canSignInOffline =
    knownUser !== null && !knownUser.isSignedIn && isWithinOfflinePeriod(services, knownUser);
  const timeoutMs = canSignInOffline ? SHORT_LOGIN_TIMEOUT_MS : LOGIN_TIMEOUT_MS;
  const client = createApiClient(services, null, timeoutMs);
  const result = await client.POST('/auth/login', { body: credentials });

  if (result.response.status === 401) {
    if (knownUser !== null) {
      await revokePassword(services, knownUser.id, credentials.password);
    }
    throw new AppError('invalidCredentials', 'POST /auth/login returned 401');
  }
  if (result.response.status === 429) {
    const delaySec = Number(result.response.headers.get('Retry-After')) || SECONDS_PER_MINUTE;
    throw new AppError('tooManySignInAttempts', 'POST /auth/login returned 429', {
      parameters: { minutes: Math.ceil(delaySec / SECONDS_PER_MINUTE) },
    });
  }
  return getResponseData(result);
}

async function authenticateOffline(
  services: PlatformServices,
  password: string,
  knownUser: UserRow | null,
  cause: AppError,
): Promise<Authentication> {
  if (knownUser === null) {
    throw cause.code === 'serverError'
      ? cause
      : new AppError('firstSignInOffline', 'The e-mail address has no row in users', { cause });
  }
  if (knownUser.isSignedIn) {
    throw new AppError('tokenNeedsNetwork', 'Only the server can issue a token', { cause });
  }
  if (!isWithinOfflinePeriod(services, knownUser)) {
    throw new AppError('offlineSignInExpired', `onlineSignInAt is ${knownUser.onlineSignInAt}`);
  }
  await verifyPassword(services, knownUser.id, password);
  return { user: { ...knownUser, ...NO_TOKEN }, token: null };
}

/** Sends the request even if the phone reports no network, because that report can be stale. */
async function authenticate(
  services: PlatformServices,
  credentials: Credentials,
): Promise<Authentication> {
  const knownUser = findUserByEmail(services, credentials.email);
  try {
    const { token, id, role, team, expiresAt } = await requestLogin(
      services,
      credentials,
      knownUser,
    );
    await saveVerifier(services, id, credentials.password);
    const now = getIsoTime(services.clock);
    const times = { onlineSignInAt: now, tokenIssuedAt: now, expiresAt };
    return { user: { id, email: credentials.email, role, team, ...times }, token };
  } catch (error) {
    if (isServerUnavailable(error)) {
      return authenticateOffline(services, credentials.password, knownUser, error);
    }
    throw error;
  }
}

function commitSignIn(services: PlatformServices, { user, token }: Authentication): UserRow {
  discardPendingAuthResponses(services);
  return runTransaction(services, () => {
    const previousUser = getCurrentUser(services);
    if (previousUser !== null && previousUser.id !== user.id) {
      recordAuditEvent(services, {
        type: 'signOut',
        outcome: 'success',
        actor: previousUser,
        detail: {},
      });
    }
    recordAuditEvent(services, {
      type: 'signIn',
      outcome: 'success',
      actor: user,
      detail: { method: token === null ? 'offline' : 'online' },
    });
    return saveSignedInUser(services, user);
  });
}

/** Signs in against the server or, if that is unavailable, against the offline verifier. */
export async function signIn(
  services: PlatformServices,
  { email, password }: Credentials,
): Promise<UserRow> {
  const credentials = { email: email.trim().toLowerCase(), password };
  // The id stays empty until the password has proved who this is.
  const actor = { id: '', email: credentials.email };
  recordAuditEvent(services, { type: 'signIn', outcome: 'started', actor, detail: {} });

  const hasUserChanged = watchUserChange(services);
  try {
    const authentication = await authenticate(services, credentials);
    if (authentication.token !== null && !hasUserChanged()) {
      await writeToken(services, authentication.user.id, authentication.token);
    }
    if (hasUserChanged()) {
      throw new AppError('requestCancelled', 'The user changed while the sign-in was pending');
    }
    return commitSignIn(services, authentication);
  } catch (error) {
    const { code, parameters } = toAppError(error);
    recordAuditEvent(services, {
      type: 'signIn',
      outcome: code === 'requestCancelled' ? 'cancelled' : 'failure',
      actor,
      detail: { errorCode: code, errorParameters: parameters },
    });
    throw error;
  } finally {
    await deleteUnusedToken(services);
  }
}
