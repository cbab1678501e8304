import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeUploadServer } from '@/dev/fakes/FakeUploadServer';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { getExportFile } from '@/src/features/exports/services/exportFileRows';
import { auditEvents } from '@/src/services/db/schema/auditEvents';

/** A signed-in phone with one queued file, and a server that accepts it. */
export async function setUpQueue(fileOverrides = {}) {
  const clock = new FakeClock();
  const services = await createNodeServices(clock);
  const server = new FakeUploadServer(services.http);
  const file = await addQueuedFile(services, { sizeBytes: 100, ...fileOverrides });
  return { clock, services, server, file, getFile: () => getExportFile(services, file.id) };
}

export function listUploadEvents(services) {
  return services.database
    .select()
    .from(auditEvents)
    .all()
    .filter((event) => event.type === 'upload')
    .map((event) => ({ outcome: event.outcome, ...JSON.parse(event.detail) }));
}
