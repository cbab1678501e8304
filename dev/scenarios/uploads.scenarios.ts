import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeUploadServer, respondWithError, stallUpload } from '@/dev/fakes/FakeUploadServer';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { MS_PER_MINUTE } from '@/src/domain/units';
import { markLoggerSynced } from '@/src/features/loggers/services/loggerRows';
import { syncRefusals } from '@/src/services/db/schema/syncRefusals';

import type { Scenario } from './scenario';

const ROUTE = '/upload-queue';

async function addWaitingFiles(services: FakeServices): Promise<void> {
  await addQueuedFile(services, { shipmentId: 'SHP-20377', sizeBytes: 138_000 });
  await addQueuedFile(services, { shipmentId: 'SHP-20377', kind: 'PDF', sizeBytes: 96_000 });
}

async function addFailedFile(services: FakeServices, shipmentId: string): Promise<void> {
  await addQueuedFile(services, {
    shipmentId,
    kind: 'PDF',
    uploadState: 'Failed',
    attempts: 10,
    lastError: 'requestRefused',
    lastErrorParameters: { message: 'The file does not match its SHA-256.' },
  });
}

async function addDelayedFile(services: FakeServices, shipmentId: string): Promise<void> {
  await addQueuedFile(services, {
    shipmentId,
    kind: 'PDF',
    attempts: 2,
    lastError: 'transferTimeout',
    nextAttemptAt: new Date(services.clock.getTimeMs() + 4 * MS_PER_MINUTE).toISOString(),
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'upload-queue-empty',
    async prepare(services) {
      await addSignedInUser(services);
      return ROUTE;
    },
  },
  {
    name: 'upload-queue-busy',
    async prepare(services) {
      new FakeUploadServer(services.http).handleUpload = stallUpload;
      await addFailedFile(services, 'SHP-20299');
      await addQueuedFile(services, { shipmentId: 'SHP-20377' });
      await addDelayedFile(services, 'SHP-20377');
      return ROUTE;
    },
    steps: [
      { waitFor: 'Uploading · 0 %' },
      { run: ({ fileTransfer }) => fileTransfer.lastUpload?.onProgress?.(72, 100) },
    ],
  },
  {
    name: 'upload-queue-offline',
    async prepare(services) {
      await addWaitingFiles(services);
      services.network.setConnected(false);
      return ROUTE;
    },
  },
  {
    name: 'upload-queue-sign-in-required',
    async prepare(services) {
      new FakeUploadServer(services.http).handleUpload = respondWithError(401);
      await addWaitingFiles(services);
      return ROUTE;
    },
    steps: [{ waitFor: '96 kB · Waiting for sign-in' }],
  },
  {
    name: 'upload-queue-refused-record',
    async prepare(services) {
      await addSignedInUser(services);
      const { id } = addLoggerRow(services);
      markLoggerSynced(services, id, 1);
      const message = 'invalid: firmware: String should have at most 320 characters';
      services.database.insert(syncRefusals).values({ recordId: id, message }).run();
      return ROUTE;
    },
  },
  {
    name: 'upload-queue-long-shipment-id',
    async prepare(services) {
      await addFailedFile(services, 'W'.repeat(40));
      await addDelayedFile(services, 'W'.repeat(40));
      return ROUTE;
    },
  },
];
