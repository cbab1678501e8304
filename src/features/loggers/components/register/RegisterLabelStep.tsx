import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelKind } from '@/src/domain/labelPair';
import { Button } from '@/src/shared/atoms/Button';
import { Notice } from '@/src/shared/components/Notice';

import type { LabelSteps } from '../../hooks/useLabelSteps';
import { useListedLogger } from '../../hooks/useListedLogger';
import { LabelStep } from '../flow/LabelStep';

interface RegisterLabelStepProps {
  kind: LabelKind;
  steps: LabelSteps;
  header: ReactNode;
}

/** A label step that offers to replace a logger which Devices lists already. */
export function RegisterLabelStep(props: RegisterLabelStepProps): ReactElement {
  const { t } = useTranslation();
  const { kind, steps } = props;
  const listedLogger = useListedLogger(steps.labels.logger?.mac);

  if (kind === 'shipment' || listedLogger === null) {
    return <LabelStep {...props} />;
  }
  return (
    <LabelStep
      {...props}
      notice={
        <Notice
          tone="warning"
          title={t('errors.alreadyRegistered')}
          message={t('loggers.register.duplicateMessage', { shipmentId: listedLogger.shipmentId })}
        />
      }
      footer={
        <Button
          label={t('loggers.register.replace')}
          onPress={() => steps.setStepIndex(steps.stepIndex + 1)}
        />
      }
    />
  );
}
