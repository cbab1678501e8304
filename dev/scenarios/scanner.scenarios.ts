import { createPreviewCamera } from '@/dev/camera/createPreviewCamera';
import { type FakeCamera, LIGHT_LEVELS_EV100 } from '@/dev/fakes/FakeCamera';
import { LOGGER_LABEL } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';

import type { Scenario, ScenarioStep } from './scenario';

function createScenario(
  name: string,
  steps: ScenarioStep[],
  setUp?: (camera: FakeCamera) => void,
): Scenario {
  return {
    name: `scanner-${name}`,
    steps: [{ press: 'Register logger' }, { press: 'Scan shipment label' }, ...steps],
    async prepare(services) {
      await addSignedInUser(services);
      services.camera = createPreviewCamera(() => [LOGGER_LABEL]);
      setUp?.(services.camera);
      return '/';
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('low-light', [{ waitFor: 'Low light' }], (camera) =>
    camera.light.setState({ ev100: LIGHT_LEVELS_EV100.dark }),
  ),
  createScenario('wrong-label', [{ press: 'Logger D6:A6' }]),
  createScenario('second-label', [{ press: 'SHP-20418' }]),
  createScenario('denied', [], (camera) => {
    camera.permission = 'denied';
  }),
  createScenario('blocked', [], (camera) => {
    camera.permission = 'blocked';
  }),
  createScenario('unavailable', [], (camera) => {
    camera.isAvailable = false;
  }),
];
