import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelPair } from '@/src/domain/labelPair';
import { Button } from '@/src/shared/atoms/Button';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { useLimitsFormatter } from '../../hooks/useLimitsFormatter';
import { useListedLogger } from '../../hooks/useListedLogger';
import type { RecordingChoices } from '../../hooks/useRegisterFlow';
import { LabelSummary } from '../flow/LabelSummary';
import { StepTitle } from '../flow/StepTitle';

interface ConfirmStepProps {
  header: ReactNode;
  labels: LabelPair;
  choices: RecordingChoices;
  onConfirm: () => void;
}

/** It has no text field, so a hardware scanner's Enter cannot confirm the erase. */
export function ConfirmStep({
  header,
  labels,
  choices,
  onConfirm,
}: ConfirmStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval } = useFormatters();
  const formatLimits = useLimitsFormatter();
  const listedLogger = useListedLogger(labels.logger.mac);

  return (
    <Screen
      header={header}
      footer={<Button label={t('loggers.register.confirm')} onPress={onConfirm} />}
    >
      <StepTitle title={t('loggers.register.confirmTitle')} />
      <LabelSummary labels={labels}>
        <ValueRow
          label={t('loggers.fields.interval')}
          value={formatInterval(choices.intervalSec)}
        />
        <ValueRow label={t('loggers.fields.limits')} value={formatLimits(choices.limits)} />
      </LabelSummary>
      <Notice
        tone="warning"
        title={t('loggers.register.eraseTitle')}
        message={t('loggers.register.eraseMessage')}
      />
      {listedLogger !== null && (
        <Notice
          tone="neutral"
          icon="swap-horizontal"
          title={t('loggers.replaces', { shipmentId: listedLogger.shipmentId })}
        />
      )}
    </Screen>
  );
}
