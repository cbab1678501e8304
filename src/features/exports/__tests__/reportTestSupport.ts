import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { storeLogo } from '@/src/features/settings/services/logoStore';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { findSessionFile } from '../services/exportFileRows';

export async function createSignedInServices() {
  const services = await createNodeServices(new FakeClock());
  await addSignedInUser(services);
  return services;
}

export async function saveLogo(services, pngBytes) {
  return saveSettings(services, { logoPath: await storeLogo(services, pngBytes) });
}

export function readSessionFile(services, session, kind) {
  return services.files.readBytes(findSessionFile(services, session.id, kind).localPath);
}

/** Completes a session from `fixture` and returns its saved PDF. */
export async function buildPdf(services, fixture = { readingCount: 3 }) {
  return readSessionFile(services, await addCompletedSession(services, fixture), 'PDF');
}
