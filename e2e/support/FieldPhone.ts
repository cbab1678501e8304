import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { TEST_LOGINS } from '@/dev/testLogins';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { MS_PER_SECOND } from '@/src/domain/units';
import { signIn } from '@/src/features/auth/services/signIn';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { recoverInterruptedWork } from '@/src/features/extraction/services/recovery';
import { registerLogger } from '@/src/features/loggers/services/registerLogger';
import { syncRecords } from '@/src/features/uploads/services/recordSync';

const INTERVAL_SEC = 300;

let loggerCount = 0;

/**
 * A phone with simulated loggers and a real server. Bluetooth runs on the virtual clock. That clock
 * stands still during HTTP requests, so a slow machine causes no timeout.
 */
export class FieldPhone {
  constructor(public services) {}

  static async signIn(server, login = TEST_LOGINS.operator) {
    const services = await createNodeServices(new FakeClock());
    services.http.connectToServer(server.baseUrl);
    await signIn(services, login);
    return new FieldPhone(services);
  }

  /** Places a logger nearby. Its MAC is unique, because the tests of a file share one server. */
  addLogger() {
    loggerCount += 1;
    const suffix = loggerCount.toString(16).toUpperCase().padStart(4, '0');
    const mac = `BC:57:29:1C:${suffix.slice(0, 2)}:${suffix.slice(2)}`;
    return this.services.gatt.addLogger({ mac });
  }

  runUntilSettled(promise) {
    return this.services.clock.runUntilSettled(promise);
  }

  async restart() {
    this.services = restartApp(this.services);
    await this.runUntilSettled(recoverInterruptedWork(this.services));
  }

  register(logger, shipmentLabel = 'SHP-1', overrides = {}) {
    const request = {
      shipmentLabel,
      macLabel: logger.options.mac,
      intervalSec: INTERVAL_SEC,
      limits: LIMIT_PRESETS.chilled,
      ...overrides,
    };
    const { signal } = new AbortController();
    return this.runUntilSettled(registerLogger(this.services, request, { signal }));
  }

  /** Lets `logger` record `readingCount` readings, and lets that much time pass. */
  async recordTrip(logger, readingCount = 12) {
    logger.recordTrip(readingCount);
    await this.services.clock.advance(readingCount * INTERVAL_SEC * MS_PER_SECOND);
  }

  extract(loggerRow, signal = new AbortController().signal) {
    return this.runUntilSettled(extractLogger(this.services, loggerRow.id, { signal }));
  }

  /** Registers a new logger, lets it record and extracts it. Returns the session. */
  async completeTrip(shipmentLabel) {
    const logger = this.addLogger();
    const loggerRow = await this.register(logger, shipmentLabel);
    await this.recordTrip(logger);
    return this.extract(loggerRow);
  }

  /** Unlike the worker, this rejects on failure. */
  syncRecords() {
    return syncRecords(this.services, new AbortController().signal);
  }

  /** Returns an array that collects the path of each further request. */
  recordRequestPaths() {
    const { http } = this.services;
    const { handleRequest } = http;
    const paths = [];
    http.handleRequest = (request) => {
      paths.push(new URL(request.url).pathname);
      return handleRequest(request);
    };
    return paths;
  }
}
