import { inArray } from 'drizzle-orm';

import { hasErrorCode } from '@/src/domain/errors';
import { ensureInstallation } from '@/src/features/audit/services/installations';
import { sendAuthorizedRequest } from '@/src/features/auth/services/token';
import type { ApiClient, ApiResult, ApiSchemas } from '@/src/services/api/apiClient';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export const BATCH_SIZE = 100;
const PAYLOAD_TOO_LARGE_STATUS = 413;

type Credentials = ApiSchemas['InstallationCredentials'];
type ItemResult = Omit<ApiSchemas['ItemResult'], 'id'>;

interface Batch<Item> {
  items: Item[];
  post(
    client: ApiClient,
    body: Credentials & { items: Item[] },
  ): Promise<ApiResult<ApiSchemas['BatchResponse']>>;
  /** Runs for each item in order, inside one transaction per response. */
  applyResult(item: Item, result: ItemResult): void;
}

export function getCredentials(services: PlatformServices): Credentials {
  const { id, key } = ensureInstallation(services);
  return { installationId: id, installationKey: key };
}

function saveRefusal(services: PlatformServices, recordId: string, result: ItemResult): void {
  const message = `${result.reason}: ${result.message}`;
  services.database
    .insert(syncRefusals)
    .values({ recordId, message })
    .onConflictDoUpdate({ target: syncRefusals.recordId, set: { message } })
    .run();
  if (result.reason === 'invalid') {
    services.crashReporter.reportError(new Error(`The server refused ${recordId}: ${message}`));
  }
}

function applyResults<Item extends { id: string }>(
  services: PlatformServices,
  { items, applyResult }: Batch<Item>,
  results: ItemResult[],
): void {
  const ids = items.map(({ id }) => id);
  runTransaction(services, () => {
    services.database.delete(syncRefusals).where(inArray(syncRefusals.recordId, ids)).run();
    items.forEach((item, index) => {
      const result = results[index];
      if (result === undefined) {
        throw new Error(`The response has ${results.length} results for ${items.length} items`);
      }
      if (result.status === 'refused') {
        saveRefusal(services, item.id, result);
      }
      applyResult(item, result);
    });
  });
}

/**
 * Sends `batch`, in halves if it is too large. A refused item is noted and leaves the queue like a
 * stored one, so that it holds up nothing else.
 */
export async function sendBatch<Item extends { id: string }>(
  services: PlatformServices,
  batch: Batch<Item>,
): Promise<void> {
  const { items } = batch;
  try {
    const { results } = await sendAuthorizedRequest(services, (client) =>
      batch.post(client, { ...getCredentials(services), items }),
    );
    applyResults(services, batch, results);
  } catch (error) {
    const isTooLarge =
      hasErrorCode(error, 'requestRefused') && error.parameters.status === PAYLOAD_TOO_LARGE_STATUS;
    if (!isTooLarge) {
      throw error;
    }
    if (items.length === 1) {
      const { message } = error;
      applyResults(services, batch, [
        { status: 'refused', reason: 'invalid', message, flags: [], storedRevision: null },
      ]);
      return;
    }
    const middleIndex = Math.ceil(items.length / 2);
    await sendBatch(services, { ...batch, items: items.slice(0, middleIndex) });
    await sendBatch(services, { ...batch, items: items.slice(middleIndex) });
  }
}
