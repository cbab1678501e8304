import { createNativeServices } from '@/src/services/platform/createNativeServices';

import { type DevPhone, getDevServerAddress } from './devPhone';
import { FakeBluetoothAccess } from './fakes/FakeBluetoothAccess';
import { FakeHttp } from './fakes/FakeHttp';
import { FakeNetwork } from './fakes/FakeNetwork';
import { OffsetClock } from './fakes/OffsetClock';
import { saveOnChange } from './panel/saveOnChange';
import {
  getSimulationFingerprint,
  getSimulationSnapshot,
  restoreSimulation,
  type SimulationSnapshot,
} from './panel/simulation';
import { FakeGattTransport } from './simulator/FakeGattTransport';

const SNAPSHOT_PATH = 'dev/simulation.json';

/** A development build: the phone's own storage and camera, with simulated loggers. */
export async function createNativeDevPhone(): Promise<DevPhone> {
  const nativeServices = await createNativeServices(getDevServerAddress(), {
    reportError: console.error,
  });
  const { files } = nativeServices;
  const clock = new OffsetClock();
  const simulation = {
    bluetooth: new FakeBluetoothAccess(),
    clock,
    gatt: new FakeGattTransport(clock),
    network: new FakeNetwork(),
  };

  const snapshot = files.getSizeBytes(SNAPSHOT_PATH)
    ? (JSON.parse(
        new TextDecoder().decode(await files.readBytes(SNAPSHOT_PATH)),
      ) as SimulationSnapshot)
    : undefined;
  restoreSimulation(simulation, snapshot);
  saveOnChange(
    () => getSimulationFingerprint(simulation),
    () =>
      files.writeBytes(
        SNAPSHOT_PATH,
        new TextEncoder().encode(JSON.stringify(getSimulationSnapshot(simulation))),
      ),
  );

  const http = new FakeHttp(simulation.network);
  http.connectToServer(getDevServerAddress());
  return {
    services: { ...nativeServices, ...simulation, http },
    panel: { simulation, actions: [] },
  };
}
