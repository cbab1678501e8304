import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoggerLabel } from '@/src/domain/labels';
import { type Limits, pickLimits } from '@/src/domain/limits';
import { showToast } from '@/src/shared/components/showToast';
import { useServices } from '@/src/shared/hooks/useServices';
import { goBack } from '@/src/shared/navigation/goBack';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { type FlowExit, useFlowExit } from './useFlowExit';
import { type LabelSteps, useLabelSteps } from './useLabelSteps';
import { type Registration, useRegistration } from './useRegistration';
import { findActiveLogger } from '../services/loggerRows';

export const REGISTER_STEP_INDEXES = { shipment: 0, logger: 1, interval: 2, confirm: 3 };

export interface RecordingChoices {
  intervalSec: number;
  limits: Limits;
}

export interface RegisterFlow {
  steps: LabelSteps;
  exit: FlowExit;
  registration: Registration;
  choices: RecordingChoices;
  setChoices: (choices: RecordingChoices) => void;
  extractFirst: (logger: LoggerLabel) => void;
  chooseOtherLogger: () => void;
}

export function useRegisterFlow(): RegisterFlow {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useUiStore((state) => state.settings);
  const [choices, setChoices] = useState<RecordingChoices>({
    intervalSec: settings.defaultIntervalSec,
    limits: pickLimits(settings),
  });

  const steps = useLabelSteps({
    kinds: ['shipment', 'logger'],
    canContinue: ({ logger }, kind) =>
      kind === 'shipment' || logger === undefined || !findActiveLogger(services, logger.mac),
  });
  const registration = useRegistration();

  function goToStep(stepIndex: number): void {
    registration.resetRegistration();
    steps.setStepIndex(stepIndex);
  }

  const canGoBack = steps.stepIndex > 0 && !registration.isRunning;
  const exit = useFlowExit({
    hasInput: steps.hasInput,
    isComplete: registration.isComplete,
    goToPreviousStep: canGoBack ? () => goToStep(steps.stepIndex - 1) : null,
    onComplete() {
      showToast(t('loggers.register.done', { shipmentId: steps.labels.shipment?.shipmentId }));
      goBack();
    },
  });

  return {
    steps,
    exit,
    registration,
    choices,
    setChoices,
    extractFirst({ mac, serial }) {
      // Register stays open below, so that the operator can finish it without scanning again.
      registration.resetRegistration();
      router.push({ pathname: '/receive', params: serial === null ? { mac } : { mac, serial } });
    },
    chooseOtherLogger: () => goToStep(REGISTER_STEP_INDEXES.logger),
  };
}
