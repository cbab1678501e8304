import { z } from 'zod';

import { hasErrorCode } from '@/src/domain/errors';
import type { LoggerLabel } from '@/src/domain/labels';
import { readSecureValue, writeSecureValue } from '@/src/features/auth/services/secureValues';
import { connectLogger } from '@/src/services/logger/connectLogger';
import type { ConnectLoggerOptions, Logger } from '@/src/services/logger/logger';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export type ConnectionOptions = Omit<ConnectLoggerOptions, keyof LoggerLabel | 'password'>;

const storedPasswordSchema = z.object({ password: z.string() });

/** Connects with the password that is stored for this logger, or else the factory password. */
export async function connectToLogger(
  services: PlatformServices,
  { mac, serial }: LoggerLabel,
  options: ConnectionOptions,
): Promise<Logger> {
  const stored = await readSecureValue(services, getPasswordKey(mac), storedPasswordSchema);
  try {
    return await connectLogger(services, { ...options, mac, serial, password: stored?.password });
  } catch (error) {
    if (stored === null || !hasErrorCode(error, 'loggerPasswordWrong')) {
      throw error;
    }
    // The stored password was mistyped, or a factory reset has restored the default.
    await services.secureStore.removeItem(getPasswordKey(mac));
    return connectLogger(services, { ...options, mac, serial });
  }
}

export function saveLoggerPassword(
  services: PlatformServices,
  mac: string,
  password: string,
): Promise<void> {
  return writeSecureValue(services, getPasswordKey(mac), { password });
}

/** The secure store allows no colon in a key. */
function getPasswordKey(mac: string): string {
  return `loggerPassword.${mac.replaceAll(':', '')}`;
}
