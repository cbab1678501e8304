import { v4 as createUuid } from 'uuid';

import { AppError } from '@/src/domain/errors';
import { type LoggerLabel, parseMacLabel, parseShipmentLabel } from '@/src/domain/labels';
import { areLimitsEqual, type Limits } from '@/src/domain/limits';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { runTransaction } from '@/src/services/db/transactions';
import type { LoggerInfo } from '@/src/services/logger/logger';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { toAuditFailure } from './auditFailure';
import { lookUpRegistration } from './knownRegistration';
import { type ConnectionOptions, connectToLogger } from './loggerConnection';
import { runWithLoggerLock } from './loggerLock';
import { findActiveLogger } from './loggerRows';
import { replaceLogger } from './removeLogger';

export interface ReceiveRequest {
  /** Both labels are the raw text, as it was scanned or typed. */
  macLabel: string;
  shipmentLabel: string;
  /** Required unless a registration is known, whose limits then apply. */
  limits?: Limits;
}

type ReceiveOptions = Omit<ConnectionOptions, 'shouldSetClock'>;

/**
 * Returns the row to extract for a logger that has arrived. It writes nothing to the logger.
 * If Devices lists the same trip already, that row is returned, so that its session can resume.
 */
export async function receiveLogger(
  services: PlatformServices,
  request: ReceiveRequest,
  options: ReceiveOptions,
): Promise<LoggerRow> {
  const label = parseMacLabel(request.macLabel);
  const shipmentId = parseShipmentLabel(request.shipmentLabel, label.mac);
  const { registration } = lookUpRegistration(services, label.mac, shipmentId);
  const limits = registration?.limits ?? request.limits;
  if (limits === undefined) {
    throw new AppError('limitsRequired', `No limits given or known for shipment ${shipmentId}`);
  }

  const deployedAt = registration?.registeredAt ?? null;
  const listedLogger = findListedTrip(services, label.mac, { shipmentId, deployedAt, limits });
  const actor = requireCurrentUser(services);
  const event = {
    type: 'receive',
    actor,
    subject: { loggerId: listedLogger?.id ?? createUuid(), shipmentId, mac: label.mac },
    detail: {
      rawShipmentLabel: request.shipmentLabel,
      rawMacLabel: request.macLabel,
      limits,
      isRegistrationKnown: registration !== null,
    },
  } as const;
  if (listedLogger !== null) {
    recordAuditEvent(services, { ...event, outcome: 'success' });
    return listedLogger;
  }

  return runWithLoggerLock(services, label.mac, async () => {
    try {
      const { info, reportedIntervalSec } = await readLogger(services, label, options);
      const intervalSec = reportedIntervalSec ?? registration?.intervalSec;
      if (intervalSec === undefined) {
        throw new AppError('loggerIntervalUnknown', `Logger ${label.mac} reports no interval`);
      }
      return runTransaction(services, () => {
        const logger = replaceLogger(services, actor, {
          id: event.subject.loggerId,
          ...label,
          shipmentId,
          intervalSec,
          limits,
          status: 'Registered',
          source: 'receive',
          registeredAt: getIsoTime(services.clock),
          userId: actor.id,
          deployedAt,
          deployedByEmail: registration?.registeredByEmail,
          model: info.model,
          firmware: info.firmware,
        });
        recordAuditEvent(services, { ...event, outcome: 'success' });
        return logger;
      });
    } catch (error) {
      const { outcome, errorDetail } = toAuditFailure(error);
      recordAuditEvent(services, {
        ...event,
        outcome,
        detail: { ...event.detail, ...errorDetail },
      });
      throw error;
    }
  });
}

function findListedTrip(
  services: PlatformServices,
  mac: string,
  trip: Pick<LoggerRow, 'shipmentId' | 'deployedAt' | 'limits'>,
): LoggerRow | null {
  const logger = findActiveLogger(services, mac);
  const isSameTrip =
    logger?.shipmentId === trip.shipmentId &&
    logger.deployedAt === trip.deployedAt &&
    areLimitsEqual(logger.limits, trip.limits);
  // Without a registration, nothing tells an extracted trip from the next one with the same ID.
  const mayBeNextTrip = logger?.deployedAt === null && logger.lastExtractedAt !== null;
  return isSameTrip && !mayBeNextTrip ? logger : null;
}

async function readLogger(
  services: PlatformServices,
  label: LoggerLabel,
  options: ReceiveOptions,
): Promise<{ info: LoggerInfo; reportedIntervalSec: number | null }> {
  const logger = await connectToLogger(services, label, options);
  try {
    return { info: logger.info, reportedIntervalSec: await logger.readIntervalSec() };
  } finally {
    await logger.disconnect();
  }
}
