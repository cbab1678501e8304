import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { applyFaultPreset } from '@/dev/simulator/faultPresets';
import type { SimulatedReading } from '@/dev/simulator/loggerMemory';
import { DEFAULT_OPTIONS } from '@/dev/simulator/loggerOptions';
import { parseMacLabel, parseShipmentLabel } from '@/src/domain/labels';
import { pickLimits } from '@/src/domain/limits';
import { estimateTimes } from '@/src/domain/timeEstimation';
import { MS_PER_SECOND } from '@/src/domain/units';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { registerLogger } from '@/src/features/loggers/services/registerLogger';
import { listSessions } from '@/src/features/sessions/services/listSessions';
import { loadSettings } from '@/src/features/settings/services/settingsStore';
import type { SessionRow } from '@/src/services/db/schema/sessions';

import type { CommandOptions } from './commandOptions';
import { DEFAULT_START_SEC } from './parseReadings';

type TripOptions = Omit<CommandOptions, 'readingsFile' | 'outputDirectory'> & { timeZone: string };

export interface SimulatedTrip {
  services: FakeServices;
  session: SessionRow;
}

/** A time in 1970 means that the logger's clock was unset. The phone's clock is always set. */
function getPhoneTimesSec(readings: SimulatedReading[], intervalSec: number): Float64Array {
  return estimateTimes(
    Float64Array.from(readings, ({ timeSec }) => timeSec),
    {
      intervalSec,
      expectedCount: readings.length,
      loggerClockSec: DEFAULT_START_SEC,
      phoneClockSec: DEFAULT_START_SEC,
      deployedAtSec: DEFAULT_START_SEC,
    },
  );
}

/** Registers a simulated logger at the first reading's time and extracts it at the last's. */
export async function simulateTrip(
  readings: SimulatedReading[],
  { intervalSec, shipmentLabel, macLabel, faults, timeZone }: TripOptions,
): Promise<SimulatedTrip> {
  const { mac, serial } = parseMacLabel(macLabel, parseShipmentLabel(shipmentLabel));
  const phoneTimesSec = getPhoneTimesSec(readings, intervalSec);
  const startSec = phoneTimesSec[0] ?? DEFAULT_START_SEC;
  const endSec = phoneTimesSec.at(-1) ?? startSec;
  const { signal } = new AbortController();

  const clock = new FakeClock(startSec * MS_PER_SECOND);
  clock.timeZone = timeZone;
  const services = await createNodeServices(clock);
  await addSignedInUser(services);
  const logger = services.gatt.addLogger({
    mac,
    serial: serial ?? DEFAULT_OPTIONS.serial,
    capacity: Math.max(DEFAULT_OPTIONS.capacity, readings.length),
  });

  const limits = pickLimits(await loadSettings(services));
  const { id: loggerId } = await clock.runUntilSettled(
    registerLogger(services, { shipmentLabel, macLabel, intervalSec, limits }, { signal }),
  );

  logger.loadReadings(readings);
  clock.setTimeMs(endSec * MS_PER_SECOND);
  logger.setClockSec(readings.at(-1)?.timeSec ?? endSec);
  faults.forEach((name) => applyFaultPreset(logger, name));

  try {
    const session = await clock.runUntilSettled(extractLogger(services, loggerId, { signal }));
    return { services, session };
  } catch (error) {
    const [session] = listSessions(services, { search: '', filter: 'all', limit: 1 });
    if (!session?.error || session.error === 'unexpected') {
      throw error;
    }
    return { services, session };
  }
}
