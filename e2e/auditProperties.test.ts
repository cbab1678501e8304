import * as fc from 'fast-check';

import { listAllEvents } from '@/dev/fixtures/auditTrail';
import { TEST_LOGINS } from '@/dev/testLogins';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_DAY } from '@/src/domain/units';
import { verifyChain } from '@/src/features/audit/services/chainVerification';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { signIn } from '@/src/features/auth/services/signIn';
import { signOut } from '@/src/features/auth/services/signOut';
import { findActiveLogger } from '@/src/features/loggers/services/loggerRows';
import { receiveLogger } from '@/src/features/loggers/services/receiveLogger';
import { removeLogger } from '@/src/features/loggers/services/removeLogger';
import { saveSettings } from '@/src/features/settings/services/settingsStore';
import { countUnsyncedRecords } from '@/src/features/uploads/services/recordSync';
import { runSync } from '@/src/features/uploads/services/syncWorker';

import { expectEventsForChanges, readPhoneState } from './support/auditInvariants';
import { FieldPhone } from './support/FieldPhone';
import { createKillableRun } from './support/killableRun';
import { expectSameEvents, verifyServerChains } from './support/serverData';
import { setUpTestServer } from './support/testServer';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_111);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);

const server = setUpTestServer();

function findRow(phone, logger) {
  return findActiveLogger(phone.services, logger.options.mac);
}

/** The server handles the request at `requestIndex`, but its response never arrives. */
async function syncWithLostResponse({ services }, requestIndex) {
  const { handleRequest } = services.http;
  let requestCount = 0;
  services.http.handleRequest = async (request) => {
    const response = await handleRequest(request);
    requestCount += 1;
    if (requestCount === requestIndex + 1) {
      throw new Error(`The response to ${request.url} was lost`);
    }
    return response;
  };
  await runSync(services).finally(() => (services.http.handleRequest = handleRequest));
}

/** `value` is a random integer from 0 to 7, which an action may use as it likes. */
const ACTIONS = {
  register: (phone, logger) =>
    phone.register(logger, 'SHP-1', { shouldReplace: true, isEraseConfirmed: true }),
  receive(phone, logger) {
    const labels = { macLabel: logger.options.mac, shipmentLabel: 'SHP-2' };
    const request = { ...labels, limits: LIMIT_PRESETS.frozen };
    const { signal } = new AbortController();
    return phone.runUntilSettled(receiveLogger(phone.services, request, { signal }));
  },
  async extract(phone, logger) {
    await phone.recordTrip(logger, 5);
    await phone.extract(findRow(phone, logger) ?? (await ACTIONS.register(phone, logger)));
  },
  async cancelExtract(phone, logger, value) {
    const row = findRow(phone, logger) ?? (await ACTIONS.register(phone, logger));
    const controller = new AbortController();
    phone.services.clock.setTimer(() => controller.abort(), value * 50);
    await phone.extract(row, controller.signal);
  },
  async remove(phone, logger) {
    const row = findRow(phone, logger) ?? (await ACTIONS.register(phone, logger));
    removeLogger(phone.services, row.id);
  },
  changeSetting: (phone, _logger, value) => saveSettings(phone.services, { tempHighC: 9 + value }),
  async changeShift(phone, _logger, value) {
    await signOut(phone.services, { unsentFileCount: 0 });
    await signIn(phone.services, value < 4 ? TEST_LOGINS.operator : TEST_LOGINS.destination);
  },
  sync: (phone) => runSync(phone.services),
  loseResponse: (phone, _logger, value) => syncWithLostResponse(phone, value),
  switchNetwork: (phone, _logger, value) => phone.services.network.setConnected(value > 2),
  changeClock({ services: { clock } }, _logger, value) {
    clock.setTimeMs(clock.getTimeMs() + (value - 4) ** 5 * MS_PER_DAY);
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  loggerIndex: fc.nat(1),
  value: fc.nat(7),
  killAfterCallCount: fc.oneof(
    { weight: 2, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(20) },
    { weight: 1, arbitrary: fc.nat(150) },
  ),
});

/** Runs `action` and restarts the app. Returns whether the app was killed during the action. */
async function runAction(phone, action, killAfterCallCount) {
  const run = createKillableRun(phone.services, killAfterCallCount);
  try {
    await action(new FieldPhone(run.services));
  } catch (error) {
    // An action may be refused, as a cancelled one is. Anything else is a defect.
    if (!run.wasKilled() && error.name !== 'AppError') {
      throw error;
    }
  }
  await phone.restart();
  return run.wasKilled();
}

async function signInOnline(phone) {
  phone.services.network.setConnected(true);
  await signIn(phone.services, TEST_LOGINS.operator);
}

test('random shifts leave no change without its event, and no event lost or doubled', async () => {
  const shiftArbitrary = fc.array(fc.noBias(stepArbitrary), { minLength: 20, maxLength: 30 });

  const property = fc.asyncProperty(shiftArbitrary, async (steps) => {
    const phone = await FieldPhone.signIn(server);
    const loggers = [phone.addLogger(), phone.addLogger()];

    for (const { actionName, loggerIndex, value, killAfterCallCount } of steps) {
      if (getCurrentUser(phone.services) === null) {
        await signInOnline(phone);
      }
      const stateBefore = await readPhoneState(phone.services, loggers);
      const action = (run) => ACTIONS[actionName](run, loggers[loggerIndex], value);
      await runAction(phone, action, killAfterCallCount);
      expectEventsForChanges(stateBefore, await readPhoneState(phone.services, loggers));
    }
    await signInOnline(phone);
    await runSync(phone.services);

    expect(countUnsyncedRecords(phone.services)).toBe(0);
    expectSameEvents(server, phone.services);
    expect(await verifyChain(phone.services)).toMatchObject({
      checkedCount: listAllEvents(phone.services).length,
      defect: null,
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

  const report = await verifyServerChains(server);
  expect(report.match(/: valid, \d+ events\n/g)).toHaveLength(RUN_COUNT);
}, 600_000);

test.each(['register', 'receive', 'remove', 'changeSetting'])(
  'no kill during %s leaves a change without its event',
  async (actionName) => {
    const phone = await FieldPhone.signIn(server);
    let wasKilled = true;

    for (let callCount = 0; wasKilled; callCount += 1) {
      const logger = phone.addLogger();
      const stateBefore = await readPhoneState(phone.services, [logger]);
      wasKilled = await runAction(
        phone,
        (run) => ACTIONS[actionName](run, logger, callCount),
        callCount,
      );
      expectEventsForChanges(stateBefore, await readPhoneState(phone.services, [logger]));
    }
  },
);
