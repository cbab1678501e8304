import type { FakeBluetoothAccess } from '@/dev/fakes/FakeBluetoothAccess';
import type { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import type { OffsetClock } from '@/dev/fakes/OffsetClock';
import type { FakeGattTransport } from '@/dev/simulator/FakeGattTransport';
import type { FakeLogger } from '@/dev/simulator/FakeLogger';
import type { LoggerMemory } from '@/dev/simulator/loggerMemory';
import type { TripOptions } from '@/dev/simulator/tripReadings';
import { MS_PER_SECOND } from '@/src/domain/units';

/** The stand-ins that the dev panel controls. */
export interface Simulation {
  bluetooth: FakeBluetoothAccess;
  clock: OffsetClock;
  gatt: FakeGattTransport;
  network: FakeNetwork;
}

/** What outlasts a reload. It is plain JSON. */
export interface SimulationSnapshot {
  clockOffsetMs: number;
  isNetworkConnected: boolean;
  memoryByMac: Record<string, LoggerMemory>;
}

const SIMULATED_DEVICES = [
  { mac: 'BC:57:29:1C:D6:A6', serial: '633640' },
  { mac: 'BC:57:29:1C:D2:0F', serial: '632465', rssiDbm: -71 },
  { mac: 'BC:57:29:0A:41:7C', serial: '591204', rssiDbm: -80, batteryPercent: 12 },
  { mac: 'BC:57:29:0B:19:B2', serial: '818669', rssiDbm: -66, kind: 'beacon' as const },
];

export function restoreSimulation(simulation: Simulation, snapshot?: SimulationSnapshot): void {
  simulation.clock.offsetMs = snapshot?.clockOffsetMs ?? 0;
  simulation.network.setConnected(snapshot?.isNetworkConnected ?? true);
  for (const device of SIMULATED_DEVICES) {
    simulation.gatt.addLogger({ ...device, memory: snapshot?.memoryByMac[device.mac] });
  }
}

export function getSimulationSnapshot({ clock, gatt, network }: Simulation): SimulationSnapshot {
  return {
    clockOffsetMs: clock.offsetMs,
    isNetworkConnected: network.store.getState(),
    memoryByMac: Object.fromEntries(
      gatt.loggers.map(({ options, memory }) => [options.mac, memory]),
    ),
  };
}

/** Changes whenever the snapshot does, without serialising the records. */
export function getSimulationFingerprint(simulation: Simulation): string {
  return JSON.stringify(getSimulationSnapshot(simulation), (_key, value: unknown) =>
    Array.isArray(value) ? value.length : value,
  );
}

/** The text of the QR code on each device. */
export function listLoggerLabels({ gatt }: Simulation): string[] {
  return gatt.loggers.map(
    ({ options }) => `MAC:${options.mac.replaceAll(':', '')},SERIAL:${options.serial};`,
  );
}

/** Records the readings, and moves the phone's and the loggers' clocks to the last one. */
export function simulateTrip(
  { clock }: Simulation,
  logger: FakeLogger,
  readingCount: number,
  tripOptions?: TripOptions,
): void {
  logger.recordTrip(readingCount, tripOptions);
  const [lastTimeSec = 0] = logger.memory.records.at(-1) ?? [];
  clock.offsetMs += Math.max(0, lastTimeSec - logger.getClockSec()) * MS_PER_SECOND;
}
