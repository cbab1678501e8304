import type { z } from 'zod';

import { AppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Returns null for a missing value. Throws `secureStoreUnavailable`, as on a locked iPhone. */
export async function readSecureValue<Value>(
  { secureStore }: PlatformServices,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await secureStore.getItem(key).catch((cause: unknown) => {
    throw new AppError('secureStoreUnavailable', `Reading key ${key} failed`, { cause });
  });
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}

export async function writeSecureValue(
  { secureStore }: PlatformServices,
  key: string,
  value: object,
): Promise<void> {
  await secureStore.setItem(key, JSON.stringify(value)).catch((cause: unknown) => {
    throw new AppError('secureStoreUnavailable', `Writing key ${key} failed`, { cause });
  });
}
