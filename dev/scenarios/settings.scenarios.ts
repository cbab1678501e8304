import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { createLogoPng } from '@/dev/fixtures/logoPng';
import { addQueuedFile } from '@/dev/fixtures/queuedFile';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';

import type { Scenario } from './scenario';

async function prepareSettings(services: FakeServices): Promise<string> {
  await addSignedInUser(services);
  return '/settings';
}

export const scenarios: Scenario[] = [
  { name: 'settings', prepare: prepareSettings },
  { name: 'settings-account', prepare: prepareSettings, steps: [{ scrollTo: 'Sign out' }] },
  {
    name: 'settings-own-branding',
    prepare(services) {
      services.logoPicker.logo = createLogoPng(240, 96, (x, y) => (x + y) % 64 >= 44);
      return prepareSettings(services);
    },
    steps: [
      { press: 'Choose logo' },
      { waitFor: 'Change logo' },
      { fill: 'Report title', value: 'Pharmaceutical transport record, northern depot' },
    ],
  },
  {
    name: 'settings-title-error',
    prepare: prepareSettings,
    steps: [
      { fill: 'Report title', value: 'Cold chain 冷链' },
      { press: 'Save title' },
      { waitFor: 'The report cannot print “冷”. Remove or replace it.' },
    ],
  },
  { name: 'settings-interval', prepare: prepareSettings, steps: [{ press: 'Default interval' }] },
  { name: 'settings-limits', prepare: prepareSettings, steps: [{ press: 'Temperature limits' }] },
  {
    name: 'settings-limits-error',
    prepare: prepareSettings,
    steps: [
      { press: 'Temperature limits' },
      { fill: 'Lower limit, temperature', value: '8,5' },
      { press: 'Save' },
    ],
  },
  { name: 'settings-language', prepare: prepareSettings, steps: [{ press: 'Language' }] },
  {
    name: 'settings-sign-out-unsent',
    async prepare(services) {
      services.network.setConnected(false);
      await addQueuedFile(services);
      await addQueuedFile(services, { kind: 'PDF' });
      return '/settings';
    },
    steps: [{ press: 'Sign out' }],
  },
];
