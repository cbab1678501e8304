import { v4 as createUuid } from 'uuid';

import { DEVICE_STEPS, type DeviceStep } from '@/src/domain/deviceSteps';
import { AppError } from '@/src/domain/errors';
import { INTERVALS_SEC } from '@/src/domain/intervals';
import { parseMacLabel, parseShipmentLabel } from '@/src/domain/labels';
import type { Limits } from '@/src/domain/limits';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { toAuditFailure } from './auditFailure';
import { runWithLoggerLock } from './loggerLock';
import { findActiveLogger } from './loggerRows';
import { prepareLogger, type RegisterProgress } from './prepareLogger';
import { replaceLogger } from './removeLogger';

export interface RegisterRequest {
  /** Both labels are the raw text, as it was scanned or typed. */
  shipmentLabel: string;
  macLabel: string;
  intervalSec: number;
  limits: Limits;
  /** Replaces an active logger with the same MAC, instead of rejecting with `alreadyRegistered`. */
  shouldReplace?: boolean;
  /** Goes on despite unsaved readings or a low battery, instead of an `EraseWarningError`. */
  isEraseConfirmed?: boolean;
}

interface RegisterOptions {
  signal: AbortSignal;
  onProgress?: (progress: RegisterProgress) => void;
}

/** Prepares the logger and saves it as Deployed. On failure only audit events are saved. */
export async function registerLogger(
  services: PlatformServices,
  request: RegisterRequest,
  { signal, onProgress }: RegisterOptions,
): Promise<LoggerRow> {
  const { shipmentLabel, macLabel, intervalSec, limits, isEraseConfirmed = false } = request;
  const shipmentId = parseShipmentLabel(shipmentLabel);
  const label = parseMacLabel(macLabel, shipmentId);
  assertSupportedInterval(intervalSec);
  if (!request.shouldReplace && findActiveLogger(services, label.mac) !== null) {
    throw new AppError('alreadyRegistered', `An active logger row has MAC ${label.mac}`);
  }

  const actor = requireCurrentUser(services);
  const subject = { loggerId: createUuid(), shipmentId, mac: label.mac };
  const detail = { rawShipmentLabel: shipmentLabel, rawMacLabel: macLabel, intervalSec, limits };
  let completedSteps: DeviceStep[] = [];

  function reportProgress(progress: RegisterProgress): void {
    completedSteps = DEVICE_STEPS.slice(0, DEVICE_STEPS.indexOf(progress.step));
    onProgress?.(progress);
  }

  return runWithLoggerLock(services, label.mac, async () => {
    try {
      const { model, firmware } = await prepareLogger(services, {
        label,
        intervalSec,
        isEraseConfirmed,
        actor,
        subject,
        signal,
        onProgress: reportProgress,
      });
      const registeredAt = getIsoTime(services.clock);
      return runTransaction(services, () => {
        const logger = replaceLogger(services, actor, {
          id: subject.loggerId,
          ...label,
          shipmentId,
          intervalSec,
          limits,
          status: 'Deployed',
          source: 'register',
          registeredAt,
          userId: actor.id,
          deployedAt: registeredAt,
          deployedByEmail: actor.email,
          model,
          firmware,
        });
        recordAuditEvent(services, {
          type: 'register',
          outcome: 'success',
          actor,
          subject,
          detail,
        });
        return logger;
      });
    } catch (error) {
      const { outcome, errorDetail } = toAuditFailure(error);
      recordAuditEvent(services, {
        type: 'register',
        outcome,
        actor,
        subject,
        detail: { ...detail, ...errorDetail, completedSteps },
      });
      throw error;
    }
  });
}

function assertSupportedInterval(intervalSec: number): void {
  if (!INTERVALS_SEC.some((supportedSec) => supportedSec === intervalSec)) {
    throw new AppError(
      'intervalUnsupported',
      `intervalSec ${intervalSec} is not one of ${INTERVALS_SEC.join(', ')}`,
    );
  }
}
