import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addCompletedSession } from '@/dev/fixtures/completedSession';

import type { Scenario } from './scenario';

async function addSessionRoute(services: FakeServices): Promise<string> {
  return `/session/${(await addCompletedSession(services)).id}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'session-directory-prompt',
    prepare(services) {
      services.publicDirectory.state = { status: 'notSelected' };
      return addSessionRoute(services);
    },
    steps: [{ scrollTo: 'Choose folder' }],
  },
  {
    name: 'session-directory-copy-failed',
    prepare(services) {
      services.publicDirectory.isWritable = false;
      return addSessionRoute(services);
    },
    steps: [{ scrollTo: 'Retry' }],
  },
  {
    name: 'devices-directory-revoked',
    async prepare(services) {
      services.publicDirectory.state = { status: 'revoked' };
      await addCompletedSession(services);
      return '/';
    },
    steps: [{ waitFor: 'Your folder is no longer available' }],
  },
];
