import { eq } from 'drizzle-orm';

import { type RemoteLoggerRow, remoteLoggers } from '@/src/services/db/schema/remoteLoggers';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Replaces what is stored for each MAC in `rows`. Other MACs are kept. */
export function saveRemoteLoggers(services: PlatformServices, rows: RemoteLoggerRow[]): void {
  runTransaction(services, () => {
    for (const row of rows) {
      services.database
        .insert(remoteLoggers)
        .values(row)
        .onConflictDoUpdate({ target: remoteLoggers.mac, set: row })
        .run();
    }
  });
}

export function findRemoteLogger(services: PlatformServices, mac: string): RemoteLoggerRow | null {
  return (
    services.database.select().from(remoteLoggers).where(eq(remoteLoggers.mac, mac)).get() ?? null
  );
}
