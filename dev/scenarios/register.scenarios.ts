import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addLoggerRow, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import type { FakeLogger } from '@/dev/simulator/FakeLogger';
import { SECONDS_PER_DAY } from '@/src/domain/units';
import type { BluetoothStatus } from '@/src/services/platform/bluetoothAccess';

import type { Scenario, ScenarioStep } from './scenario';
import { shortenTimers } from './shortenTimers';

const TO_LOGGER_STEP: ScenarioStep[] = [
  { fill: 'Shipment ID', value: SHIPMENT_ID },
  { press: 'Continue' },
];
const TO_INTERVAL_STEP = [
  ...TO_LOGGER_STEP,
  { fill: 'MAC address', value: LOGGER_MAC },
  { press: 'Continue' },
];
const TO_CONFIRM_STEP = [...TO_INTERVAL_STEP, { waitFor: 'Step 3 of 4' }, { press: 'Continue' }];
const TO_DEVICE_STEPS = [...TO_CONFIRM_STEP, { press: 'Erase and register' }];

const BLUETOOTH_PROBLEMS: Record<string, BluetoothStatus> = {
  'not-asked': 'permissionUndetermined',
  denied: 'permissionDenied',
  blocked: 'permissionBlocked',
  off: 'poweredOff',
  'location-off': 'locationOff',
  unsupported: 'unsupported',
};

function createScenario(
  name: string,
  steps: ScenarioStep[],
  setUp?: (logger: FakeLogger, services: FakeServices) => unknown,
): Scenario {
  return {
    name: `register-${name}`,
    steps: [{ press: 'Register logger' }, ...steps],
    async prepare(services) {
      await addSignedInUser(services);
      const logger = services.gatt.addLogger({ mac: LOGGER_MAC, rebootDurationMs: 0 });
      setUp?.(logger, services);
      return '/';
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('shipment', []),
  createScenario('logger-invalid', [
    ...TO_LOGGER_STEP,
    { fill: 'MAC address', value: 'BC:57:29:1C:D6' },
    { press: 'Continue' },
  ]),
  createScenario('duplicate', TO_INTERVAL_STEP, (_, services) =>
    addLoggerRow(services, { shipmentId: 'SHP-20377' }),
  ),
  createScenario(
    'nearby',
    [...TO_LOGGER_STEP, { press: 'Label torn or missing?' }, { waitFor: LOGGER_MAC }],
    (_, { gatt }) => gatt.addLogger({ mac: 'BC:57:29:0A:41:7C', serial: '598213', rssiDbm: -84 }),
  ),
  createScenario('interval', TO_INTERVAL_STEP),
  createScenario('confirm', TO_CONFIRM_STEP),
  createScenario('leave', [...TO_INTERVAL_STEP, { press: 'Close' }]),
  createScenario('connecting', [...TO_DEVICE_STEPS, { waitFor: 'signal' }], (logger) => {
    logger.faults.isSilent = true;
  }),
  createScenario('done', [...TO_DEVICE_STEPS, { waitFor: 'is deployed' }]),
  createScenario('not-found', [...TO_DEVICE_STEPS, { waitFor: 'Retry' }], (logger, services) => {
    logger.faults.isOutOfRange = true;
    shortenTimers(services, 50);
  }),
  createScenario('failed', [...TO_DEVICE_STEPS, { waitFor: 'Retry' }], (logger) => {
    logger.faults.rejectedCommands = ['erase'];
  }),
  createScenario('password', [...TO_DEVICE_STEPS, { press: 'Enter password' }], (logger) => {
    logger.memory.password = 'dock-4711';
  }),
  createScenario('unsaved', [...TO_DEVICE_STEPS, { waitFor: 'Extract first' }], (logger) => {
    logger.setClockSec(logger.getClockSec() - 7 * SECONDS_PER_DAY);
    logger.recordTrip(2016);
  }),
  createScenario('low-battery', [...TO_DEVICE_STEPS, { waitFor: 'Low battery' }], (logger) => {
    logger.options.batteryPercent = 12;
  }),
  ...Object.entries(BLUETOOTH_PROBLEMS).map(([name, status]) =>
    createScenario(`bluetooth-${name}`, TO_DEVICE_STEPS, (_, { bluetooth }) =>
      bluetooth.setStatus(status),
    ),
  ),
];
