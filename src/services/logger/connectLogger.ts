import { randomBytes } from '@noble/hashes/utils.js';

import { AppError, type ErrorCode, toAppError } from '@/src/domain/errors';
import { MS_PER_SECOND } from '@/src/domain/units';
import { sleep } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { authenticate, DEFAULT_PASSWORD, NONCE_BYTES } from './kbeacon/authentication';
import { type Candidate, findCandidates } from './kbeacon/findCandidates';
import { KBeaconLogger } from './kbeacon/KBeaconLogger';
import { PacketLink } from './kbeacon/PacketLink';
import { RequestClient } from './kbeacon/RequestClient';
import { decodeSystemId } from './kbeacon/systemId';
import type { ConnectLoggerOptions, Logger } from './logger';
import { throwIfAborted } from './loggerErrors';

/** No further attempt starts after this. It outlasts a 10 s outage and a reboot after a reset. */
const CONNECT_DEADLINE_MS = 20_000;
const LINK_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 500;
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'loggerNotFound',
  'loggerDisconnected',
  'loggerTimeout',
  'loggerMalformedReply',
];

/** Devices whose System ID was read, by MAC. A reconnect then needs no scan. */
const getKnownDeviceIds = defineRuntimeState(() => new Map<string, string>());

export async function assertBluetoothReady(services: PlatformServices): Promise<void> {
  const status = await services.bluetooth.getStatus();
  if (status !== 'ready') {
    throw new AppError('bluetoothUnavailable', `Bluetooth status is ${status}`);
  }
}

/** Finds the logger, verifies its MAC and authenticates. Retries link errors for 20 s. */
export async function connectLogger(
  services: PlatformServices,
  options: ConnectLoggerOptions,
): Promise<Logger> {
  const deadline = new AbortController();
  const cancelDeadline = services.clock.setTimer(() => deadline.abort(), CONNECT_DEADLINE_MS);
  try {
    return await connectBeforeDeadline(services, options, deadline.signal);
  } catch (error) {
    throwIfAborted(options.signal);
    getKnownDeviceIds(services).delete(options.mac);
    throw error;
  } finally {
    cancelDeadline();
  }
}

async function connectBeforeDeadline(
  services: PlatformServices,
  options: ConnectLoggerOptions,
  deadline: AbortSignal,
): Promise<Logger> {
  let lastError = new AppError('loggerNotFound', `No device with MAC ${options.mac} was found`);
  let candidates: Candidate[] = [];

  while (!deadline.aborted) {
    throwIfAborted(options.signal);
    await assertBluetoothReady(services);
    if (candidates.length === 0) {
      options.onSearchProgress?.({ stage: 'searching', rssiDbm: null });
      candidates = await listCandidates(services, options);
    }
    const [candidate] = candidates;
    if (candidate === undefined) {
      continue;
    }

    try {
      return await connectCandidate(services, candidate, options);
    } catch (error) {
      const isRequestedDevice =
        candidate.isIdentified ||
        getKnownDeviceIds(services).get(options.mac) === candidate.deviceId;
      if (!isRequestedDevice) {
        candidates.shift();
        continue;
      }
      lastError = toAppError(error);
      if (!TRANSIENT_ERROR_CODES.includes(lastError.code)) {
        throw lastError;
      }
      await sleep(services.clock, RETRY_DELAY_MS, options.signal);
    }
  }
  throw lastError;
}

async function listCandidates(
  services: PlatformServices,
  options: ConnectLoggerOptions,
): Promise<Candidate[]> {
  const knownDeviceIds = getKnownDeviceIds(services);
  const deviceId = knownDeviceIds.get(options.mac);
  if (deviceId !== undefined) {
    return [{ deviceId, isIdentified: true, rssiDbm: null }];
  }
  const otherDeviceIds = new Set(knownDeviceIds.values());
  const candidates = await findCandidates(services, options);
  return candidates.filter(
    (candidate) => candidate.isIdentified || !otherDeviceIds.has(candidate.deviceId),
  );
}

async function connectCandidate(
  services: PlatformServices,
  { deviceId, isIdentified, rssiDbm }: Candidate,
  { mac, password, shouldSetClock, signal, onSearchProgress }: ConnectLoggerOptions,
): Promise<Logger> {
  if (isIdentified && rssiDbm !== null) {
    onSearchProgress?.({ stage: 'connecting', rssiDbm });
  }
  const link = await PacketLink.open(services, deviceId, { timeoutMs: LINK_TIMEOUT_MS, signal });
  try {
    const deviceMac = decodeSystemId(await link.readSystemId());
    getKnownDeviceIds(services).set(deviceMac, deviceId);
    if (deviceMac !== mac) {
      throw new AppError('loggerMacMismatch', `Device has MAC ${deviceMac}, expected ${mac}`);
    }
    onSearchProgress?.({ stage: 'connecting', rssiDbm });

    const getTimeSec = (): number => Math.floor(services.clock.getTimeMs() / MS_PER_SECOND);
    const mtu = await authenticate(link, {
      mac,
      password: password ?? DEFAULT_PASSWORD,
      appNonce: randomBytes(NONCE_BYTES),
      getTimeSec: shouldSetClock ? getTimeSec : undefined,
    });
    return await KBeaconLogger.create(new RequestClient(link, mtu));
  } catch (error) {
    await link.disconnect();
    throw error;
  }
}
