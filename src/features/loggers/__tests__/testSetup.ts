import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { LOGGER_LABEL, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import type { FakeLoggerSetup } from '@/dev/simulator/FakeLogger';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import { loggers } from '@/src/services/db/schema/loggers';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { registerLogger, type RegisterRequest } from '../services/registerLogger';

/** Builds a signed-in phone with one simulated logger in range. */
export async function createPhoneWithLogger(setup: Partial<FakeLoggerSetup> = {}) {
  const clock = new FakeClock();
  const services = await createNodeServices(clock);
  const user = await addSignedInUser(services);
  const device = services.gatt.addLogger({ mac: LOGGER_MAC, ...setup });

  function runRegister(
    request: Partial<RegisterRequest> = {},
    options: Partial<Parameters<typeof registerLogger>[2]> = {},
  ) {
    const defaults = {
      shipmentLabel: SHIPMENT_ID,
      macLabel: LOGGER_LABEL,
      intervalSec: 300,
      limits: LIMIT_PRESETS.chilled,
    };
    const { signal } = new AbortController();
    return clock.runUntilSettled(
      registerLogger(services, { ...defaults, ...request }, { signal, ...options }),
    );
  }

  /** Records `count` readings, and moves the clock to the time at which the next is due. */
  async function recordReadings(count: number) {
    device.recordTrip(count);
    await clock.advance(count * device.memory.intervalSec * 1000);
  }

  return { clock, services, user, device, runRegister, recordReadings };
}

export function listLoggerRows({ database }: PlatformServices) {
  return database.select().from(loggers).all();
}

export function listEvents({ database }: PlatformServices) {
  const rows = database.select().from(auditEvents).orderBy(auditEvents.position).all();
  return rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) }));
}

/** Returns texts such as "erase started" and "register success". */
export function summarizeEvents(services: PlatformServices) {
  return listEvents(services).map(
    ({ type, outcome, detail }) => `${detail.command ?? type} ${outcome}`,
  );
}
