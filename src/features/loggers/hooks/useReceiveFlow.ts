import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { type AppError, hasErrorCode } from '@/src/domain/errors';
import type { LabelPair } from '@/src/domain/labelPair';
import { formatLoggerLabel, parseMacLabel } from '@/src/domain/labels';
import type { SearchProgress } from '@/src/services/logger/logger';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useServices } from '@/src/shared/hooks/useServices';

import { type FlowExit, useFlowExit } from './useFlowExit';
import { type LabelSteps, useLabelSteps } from './useLabelSteps';
import { useLoggerOperation } from './useLoggerOperation';
import { findLastShipmentId } from '../services/knownRegistration';
import { receiveLogger, type ReceiveRequest } from '../services/receiveLogger';

type ReceiveParameters = { mac?: string; serial?: string };

interface ReceiveAttempt {
  request: ReceiveRequest;
  search?: SearchProgress;
}

export interface ReceiveFlow {
  steps: LabelSteps;
  exit: FlowExit;
  /** True if Register opened this screen to save readings before an erase. */
  isBeforeErase: boolean;
  /** Null until the operator confirms. */
  attempt: ReceiveAttempt | null;
  error: AppError | null;
  startReceive: (request: ReceiveRequest) => void;
}

export function useReceiveFlow(): ReceiveFlow {
  const services = useServices();
  const parameters = useLocalSearchParams<ReceiveParameters>();
  const [initialLabels] = useState(() => getInitialLabels(services, parameters));
  const isBeforeErase = initialLabels.logger !== undefined;
  const steps = useLabelSteps({ kinds: ['logger', 'shipment'], initialLabels });
  const [attempt, setAttempt] = useState<ReceiveAttempt | null>(null);
  const [receivedLoggerId, setReceivedLoggerId] = useState<string | null>(null);

  const openScannerAtStart = useEffectEvent(() => {
    if (!isBeforeErase) {
      steps.openScanner();
    }
  });
  useEffect(() => openScannerAtStart(), []);

  const operation = useLoggerOperation(async (request: ReceiveRequest, signal) => {
    const { id } = await receiveLogger(services, request, {
      signal,
      onSearchProgress: (search) => setAttempt({ request, search }),
    });
    setReceivedLoggerId(id);
  });

  function goToPreviousStep(): void {
    setAttempt(null);
    operation.clearError();
    steps.setStepIndex(steps.stepIndex - 1);
  }

  const canGoBack = steps.stepIndex > 0 && !operation.isPending;
  const exit = useFlowExit({
    hasInput: steps.hasInput,
    isComplete: receivedLoggerId !== null,
    goToPreviousStep: canGoBack ? goToPreviousStep : null,
    onComplete: () => router.replace(`/extract/${receivedLoggerId}`),
  });

  return {
    steps,
    exit,
    isBeforeErase,
    attempt,
    error: operation.error,
    startReceive(request) {
      setAttempt({ request });
      operation.run(request);
    },
  };
}

/** "Extract first" passes the logger, whose previous shipment is then suggested. */
function getInitialLabels(
  services: PlatformServices,
  { mac, serial }: ReceiveParameters,
): Partial<LabelPair> {
  try {
    const rawText = formatLoggerLabel({ mac: mac ?? '', serial: serial ?? null });
    const logger = { rawText, ...parseMacLabel(rawText) };
    const shipmentId = findLastShipmentId(services, logger.mac);
    return shipmentId === null
      ? { logger }
      : { logger, shipment: { rawText: shipmentId, shipmentId } };
  } catch (error) {
    if (hasErrorCode(error, 'macInvalid')) {
      return {};
    }
    throw error;
  }
}
