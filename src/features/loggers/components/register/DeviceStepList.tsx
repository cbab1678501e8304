import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_STEPS } from '@/src/domain/deviceSteps';
import type { AppError } from '@/src/domain/errors';
import type { LoggerInfo } from '@/src/services/logger/logger';
import { type Step, StepList, type StepState } from '@/src/shared/components/StepList';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeError } from '@/src/utils/describeError';

import type { RegisterProgress } from '../../services/prepareLogger';

interface DeviceStepListProps {
  progress: RegisterProgress;
  intervalSec: number;
  isComplete: boolean;
  error: AppError | null;
}

export function DeviceStepList({
  progress,
  intervalSec,
  isComplete,
  error,
}: DeviceStepListProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval, formatPercent } = useFormatters();
  const currentIndex = isComplete ? DEVICE_STEPS.length : DEVICE_STEPS.indexOf(progress.step);

  function getStepState(index: number): StepState {
    if (index === currentIndex) {
      return error === null ? 'active' : 'failed';
    }
    return index < currentIndex ? 'done' : 'pending';
  }

  function describeLogger({ model, batteryPercent }: LoggerInfo): string | undefined {
    const battery =
      batteryPercent === null
        ? null
        : t('loggers.register.battery', { percent: formatPercent(batteryPercent) });
    return [model, battery].filter(Boolean).join(' · ') || undefined;
  }

  const steps = DEVICE_STEPS.map((step, index): Step => {
    const title = t(`loggers.register.steps.${step}`, { interval: formatInterval(intervalSec) });
    const state = getStepState(index);
    if (state === 'failed') {
      return { title, state, detail: describeError(t, error) };
    }
    const info = step === 'connect' ? progress.info : undefined;
    return { title, state, detail: info && describeLogger(info) };
  });

  const footnote = t(error === null ? 'loggers.register.keepClose' : 'loggers.register.notReady');
  return <StepList steps={steps} footnote={footnote} />;
}
