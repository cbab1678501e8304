import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelPair } from '@/src/domain/labelPair';
import type { Limits } from '@/src/domain/limits';
import type { RemoteRegistration } from '@/src/services/db/schema/remoteLoggers';
import { Button } from '@/src/shared/atoms/Button';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { LimitsChoice } from './LimitsChoice';
import { useLimitsFormatter } from '../../hooks/useLimitsFormatter';
import { useListedLogger } from '../../hooks/useListedLogger';
import { useRegistrationLookup } from '../../hooks/useRegistrationLookup';
import { LabelSummary } from '../flow/LabelSummary';
import { StepTitle } from '../flow/StepTitle';

interface ReviewStepProps {
  header: ReactNode;
  labels: LabelPair;
  onConfirm: (limits: Limits) => void;
}

/** Shows the known registration, or else asks for the limits. */
export function ReviewStep({ header, labels, onConfirm }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const formatLimits = useLimitsFormatter();
  const { shipmentId } = labels.shipment;
  const { registration, otherShipmentId } = useRegistrationLookup(labels.logger.mac, shipmentId);
  const listedLogger = useListedLogger(labels.logger.mac);
  const isListed = listedLogger?.shipmentId === shipmentId;
  const [chosenLimits, setChosenLimits] = useState(isListed ? listedLogger.limits : null);
  const limits = registration?.limits ?? chosenLimits;

  const footer = (
    <Button
      icon="download-outline"
      label={t('loggers.receive.confirm')}
      isDisabled={limits === null}
      onPress={() => limits && onConfirm(limits)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {registration === null ? (
        <StepTitle
          title={t('loggers.receive.unknownTitle')}
          subtitle={t('loggers.receive.unknownMessage')}
        />
      ) : (
        <StepTitle title={t('loggers.receive.knownTitle')} />
      )}
      {otherShipmentId !== null && (
        <Notice
          tone="warning"
          title={t('loggers.receive.otherShipmentTitle', { shipmentId: otherShipmentId })}
          message={t('loggers.receive.otherShipmentMessage', { shipmentId })}
        />
      )}
      {registration === null ? (
        <LimitsChoice limits={chosenLimits} onChange={setChosenLimits} />
      ) : (
        <RegistrationNotice {...registration} />
      )}
      <LabelSummary labels={labels} footnote={t('loggers.receive.readOnly')}>
        {registration !== null && (
          <ValueRow label={t('loggers.fields.limits')} value={formatLimits(registration.limits)} />
        )}
      </LabelSummary>
      {listedLogger !== null && !isListed && (
        <Notice
          tone="neutral"
          icon="swap-horizontal"
          title={t('loggers.replaces', { shipmentId: listedLogger.shipmentId })}
        />
      )}
    </Screen>
  );
}

function RegistrationNotice({ registeredAt, registeredByEmail }: RemoteRegistration): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters().formatRelativeTime(registeredAt);
  const message =
    registeredByEmail === null
      ? t('loggers.receive.registeredAt', { time })
      : t('loggers.receive.registeredAtBy', { time, email: registeredByEmail });
  return <Notice tone="success" title={t('loggers.receive.knownNotice')} message={message} />;
}
