import { z } from 'zod';

import type { PlatformServices } from '@/src/services/platform/platformServices';

import { readSecureValue, writeSecureValue } from './secureValues';

const TOKEN_KEY = 'auth.token';

/** Names its user, so that a crash during a shift change cannot hand it to the next one. */
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

export async function readToken(
  services: PlatformServices,
  userId: string,
): Promise<string | null> {
  const storedToken = await readSecureValue(services, TOKEN_KEY, storedTokenSchema);
  return storedToken?.userId === userId ? storedToken.token : null;
}

export function writeToken(
  services: PlatformServices,
  userId: string,
  token: string,
): Promise<void> {
  return writeSecureValue(services, TOKEN_KEY, { userId, token });
}

export function deleteToken({ secureStore }: PlatformServices): Promise<void> {
  return secureStore.removeItem(TOKEN_KEY);
}
