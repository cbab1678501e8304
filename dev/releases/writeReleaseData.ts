// Run once per release: node dev/tools/runTypeScript.mjs dev/releases/writeReleaseData.ts
// Works through a short shift and keeps the phone's data in dev/releases/<version>/.
import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { handleLogins, OPERATOR } from '@/dev/fixtures/loginHandler';
import { createLogoPng } from '@/dev/fixtures/logoPng';
import type { FakeLogger } from '@/dev/simulator/FakeLogger';
import { version } from '@/package.json';
import { hasErrorCode } from '@/src/domain/errors';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_SECOND } from '@/src/domain/units';
import { signIn } from '@/src/features/auth/services/signIn';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { registerLogger } from '@/src/features/loggers/services/registerLogger';
import { storeLogo } from '@/src/features/settings/services/logoStore';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { savePhone } from './storedPhone';

const INTERVAL_SEC = 300;
const READING_COUNT = 600;

const clock = new FakeClock(Date.parse('2027-01-04T08:00:00Z'));
const services = await createNodeServices(clock);
const { signal } = new AbortController();

async function runTrip(shipmentLabel: string, logger: FakeLogger): Promise<void> {
  const request = {
    shipmentLabel,
    macLabel: logger.options.mac,
    intervalSec: INTERVAL_SEC,
    limits: LIMIT_PRESETS.chilled,
  };
  const { id } = await registerLogger(services, request, { signal });
  logger.recordTrip(READING_COUNT, { hasExcursion: true });
  clock.setTimeMs(clock.getTimeMs() + READING_COUNT * INTERVAL_SEC * MS_PER_SECOND);
  await extractLogger(services, id, { signal });
}

async function runShift(): Promise<void> {
  handleLogins(services);
  await signIn(services, OPERATOR);
  const logoPath = await storeLogo(services, createLogoPng(60, 20));
  await saveSettings(services, { reportTitle: 'Kühlkette Łódź', logoPath, tempHighC: 7.5 });

  await runTrip('SHP-COMPLETE', services.gatt.addLogger({ mac: 'BC:57:29:1C:D6:A6' }));

  const lostLogger = services.gatt.addLogger({ mac: 'BC:57:29:1C:D2:0F' });
  Object.assign(lostLogger.faults, { disconnectAtFraction: 0.7, outageMs: Infinity });
  await runTrip('SHP-INTERRUPTED', lostLogger).catch((error: unknown) => {
    if (!hasErrorCode(error, 'loggerNotFound')) {
      throw error;
    }
  });
}

await clock.runUntilSettled(runShift());
savePhone(services, `dev/releases/${version}`);
