import * as indexedDb from 'idb-keyval';

import { createPreviewCamera } from '@/dev/camera/createPreviewCamera';
import { type DevPhone, getDevServerAddress } from '@/dev/devPhone';
import { saveOnChange } from '@/dev/panel/saveOnChange';
import {
  getSimulationFingerprint,
  getSimulationSnapshot,
  listLoggerLabels,
  restoreSimulation,
  type SimulationSnapshot,
} from '@/dev/panel/simulation';

import { browserLogoPicker, createBrowserFileViewer } from './browserFiles';
import { openStoredPhone } from './phoneStorage';
import { createScenarioServices } from './scenarioEntry';

const PHONE_NAME_KEY = 'phoneName';
const SIMULATION_KEY = 'simulation';

function switchPhone(phoneName: string): void {
  sessionStorage.setItem(PHONE_NAME_KEY, phoneName);
  location.assign('/');
}

async function deleteBrowserData(): Promise<void> {
  await indexedDb.clear();
  location.assign('/');
}

/** The preview has two phones with separate data. They share the loggers and the clock. */
export async function createBrowserDevPhone(): Promise<DevPhone> {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  if (scenarioName !== null) {
    return { services: await createScenarioServices(scenarioName), panel: null };
  }

  const phoneName = sessionStorage.getItem(PHONE_NAME_KEY) ?? 'origin';
  const otherPhoneName = phoneName === 'origin' ? 'destination' : 'origin';
  const phone = await openStoredPhone(phoneName);
  phone.http.connectToServer(getDevServerAddress());
  phone.device.localeTag = navigator.language;

  restoreSimulation(phone, await indexedDb.get<SimulationSnapshot>(SIMULATION_KEY));
  saveOnChange(
    () => getSimulationFingerprint(phone),
    () => indexedDb.set(SIMULATION_KEY, getSimulationSnapshot(phone)),
  );

  return {
    // Assigned in place, because runtime state is keyed by the services object.
    services: Object.assign(phone, {
      camera: createPreviewCamera(() => listLoggerLabels(phone)),
      fileViewer: createBrowserFileViewer(phone.files),
      logoPicker: browserLogoPicker,
    }),
    panel: {
      simulation: phone,
      actions: [
        {
          label: `Switch to the ${otherPhoneName} phone`,
          onPress: () => switchPhone(otherPhoneName),
        },
        { label: 'Delete both phones and all trips', onPress: () => void deleteBrowserData() },
      ],
    },
  };
}
