import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { AppError } from '@/src/domain/errors';
import { MS_PER_MINUTE } from '@/src/domain/units';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { readSecureValue, writeSecureValue } from './secureValues';

/**
 * Hermes has no JIT compiler, and this count takes about 0.6 s without one. That is far below what
 * a server uses, so the protection comes from the secure store and from the limits below.
 */
const ITERATION_COUNT = 10_000;
const FAILURE_COUNT_BEFORE_DELAY = 5;
/** Changing the clock skips a delay, so the total is limited as well. */
const MAX_FAILURE_COUNT = 10;

const verifierSchema = z.object({
  salt: z.string(),
  iterationCount: z.number(),
  hash: z.string(),
  failureCount: z.number(),
  lastFailureTimeMs: z.number(),
});
type Verifier = z.infer<typeof verifierSchema>;

function getVerifierKey(userId: string): string {
  return `auth.verifier.${userId}`;
}

function readVerifier(services: PlatformServices, userId: string): Promise<Verifier | null> {
  return readSecureValue(services, getVerifierKey(userId), verifierSchema);
}

async function hashPassword(
  password: string,
  { salt, iterationCount }: Pick<Verifier, 'salt' | 'iterationCount'>,
): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, password, salt, { c: iterationCount }));
}

/** The delay is one minute after the fifth failure and doubles with each further one. */
function getRemainingDelayMs(verifier: Verifier, timeMs: number): number {
  if (verifier.failureCount < FAILURE_COUNT_BEFORE_DELAY) {
    return 0;
  }
  const delayMs = 2 ** (verifier.failureCount - FAILURE_COUNT_BEFORE_DELAY) * MS_PER_MINUTE;
  return delayMs - Math.abs(timeMs - verifier.lastFailureTimeMs);
}

export async function saveVerifier(
  services: PlatformServices,
  userId: string,
  password: string,
): Promise<void> {
  const parameters = { salt: createUuid(), iterationCount: ITERATION_COUNT };
  const hash = await hashPassword(password, parameters);
  const verifier: Verifier = { ...parameters, hash, failureCount: 0, lastFailureTimeMs: 0 };
  await writeSecureValue(services, getVerifierKey(userId), verifier);
}

/** Deletes the verifier if it accepts `password`, which the server has just refused. */
export async function revokePassword(
  services: PlatformServices,
  userId: string,
  password: string,
): Promise<void> {
  const verifier = await readVerifier(services, userId);
  if (verifier !== null && (await hashPassword(password, verifier)) === verifier.hash) {
    await services.secureStore.removeItem(getVerifierKey(userId));
  }
}

/** Resolves if `password` is the one that the server last accepted for `userId` on this phone. */
export async function verifyPassword(
  services: PlatformServices,
  userId: string,
  password: string,
): Promise<void> {
  const verifier = await readVerifier(services, userId);
  if (verifier === null) {
    throw new AppError('firstSignInOffline', `User ${userId} has no verifier`);
  }
  const { failureCount } = verifier;
  if (failureCount >= MAX_FAILURE_COUNT) {
    throw new AppError('offlineSignInLocked', `failureCount is ${failureCount}`);
  }
  const timeMs = services.clock.getTimeMs();
  const remainingDelayMs = getRemainingDelayMs(verifier, timeMs);
  if (remainingDelayMs > 0) {
    throw new AppError('tooManySignInAttempts', `failureCount is ${failureCount}`, {
      parameters: { minutes: Math.ceil(remainingDelayMs / MS_PER_MINUTE) },
    });
  }

  // Counted before the check, so that killing the app does not give a free attempt.
  const key = getVerifierKey(userId);
  await writeSecureValue(services, key, {
    ...verifier,
    failureCount: failureCount + 1,
    lastFailureTimeMs: timeMs,
  });
  if ((await hashPassword(password, verifier)) !== verifier.hash) {
    throw new AppError('invalidCredentials', `The verifier of user ${userId} does not match`);
  }
  await writeSecureValue(services, key, { ...verifier, failureCount: 0 });
}
