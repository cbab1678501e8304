import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelPair } from '@/src/domain/labelPair';
import { isUnixTime } from '@/src/domain/timeEstimation';
import { MS_PER_SECOND } from '@/src/domain/units';
import { Button } from '@/src/shared/atoms/Button';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import type { EraseWarning } from '../../hooks/useRegistration';
import type { UnsavedReadings } from '../../services/eraseGuard';
import { LabelSummary } from '../flow/LabelSummary';
import { StepTitle } from '../flow/StepTitle';

interface EraseWarningStepProps {
  header: ReactNode;
  labels: LabelPair;
  warning: EraseWarning;
  onExtractFirst: () => void;
  onChooseOtherLogger: () => void;
  onErase: () => void;
}

export function EraseWarningStep({
  header,
  labels,
  warning: { unsavedReadings, lowBatteryPercent },
  onExtractFirst,
  onChooseOtherLogger,
  onErase,
}: EraseWarningStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  // The safe action is the lower one, where a second tap on the confirm button would land.
  const footer =
    unsavedReadings === null ? (
      <>
        <Button
          variant="outline"
          label={t('loggers.eraseWarning.registerAnyway')}
          onPress={onErase}
        />
        <Button label={t('loggers.eraseWarning.useOtherLogger')} onPress={onChooseOtherLogger} />
      </>
    ) : (
      <>
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('loggers.eraseWarning.eraseAnyway')}
          onPress={onErase}
        />
        <Button
          icon="download-outline"
          label={t('loggers.eraseWarning.extractFirst')}
          onPress={onExtractFirst}
        />
      </>
    );

  return (
    <Screen header={header} footer={footer}>
      <StepTitle
        title={t('loggers.eraseWarning.title')}
        subtitle={t('loggers.eraseWarning.unchanged')}
      />
      {unsavedReadings !== null && <UnsavedReadingsSummary {...unsavedReadings} />}
      {lowBatteryPercent !== null && (
        <Notice
          tone="warning"
          icon="battery-dead"
          title={t('loggers.eraseWarning.lowBatteryTitle', {
            percent: formatPercent(lowBatteryPercent),
          })}
          message={t('loggers.eraseWarning.lowBatteryMessage')}
        />
      )}
      <LabelSummary labels={labels} />
    </Screen>
  );
}

function UnsavedReadingsSummary({
  count,
  firstTimeSec,
  lastTimeSec,
}: UnsavedReadings): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();

  function formatLoggerTime(timeSec: number): string {
    return isUnixTime(timeSec)
      ? formatDateTime(timeSec * MS_PER_SECOND)
      : t('loggers.eraseWarning.unknownTime');
  }

  return (
    <>
      <Notice
        tone="alarm"
        title={t('loggers.eraseWarning.unsavedTitle', { count, recordCount: formatNumber(count) })}
        message={t('loggers.eraseWarning.unsavedMessage')}
      />
      <ListGroup>
        <ValueRow
          label={t('loggers.eraseWarning.firstReading')}
          value={formatLoggerTime(firstTimeSec)}
        />
        <ValueRow
          label={t('loggers.eraseWarning.lastReading')}
          value={formatLoggerTime(lastTimeSec)}
        />
      </ListGroup>
    </>
  );
}
