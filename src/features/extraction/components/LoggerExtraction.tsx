import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isBuildingFiles } from '@/src/domain/extractionProgress';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { Button } from '@/src/shared/atoms/Button';
import { BluetoothProblem } from '@/src/shared/components/BluetoothProblem';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { showToast } from '@/src/shared/components/showToast';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { useBluetoothStatus } from '@/src/shared/hooks/useBluetoothStatus';
import { goBack } from '@/src/shared/navigation/goBack';

import { ExtractionFailure } from './ExtractionFailure';
import { ExtractionSteps } from './ExtractionSteps';
import { ProgressCard } from './ProgressCard';
import { StopTransferSheet } from './StopTransferSheet';
import { useExtraction } from '../hooks/useExtraction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

export function LoggerExtraction({ logger }: { logger: LoggerRow }): ReactElement {
  const { t } = useTranslation();
  const { progress, error, isComplete, retry, stopTransfer, cancelTransfer } = useExtraction(
    logger.id,
  );
  const bluetoothStatus = useBluetoothStatus();
  const isFocused = useIsFocused();
  const isBuilding = isBuildingFiles(progress);
  const leaveGuard = useLeaveGuard(error === null && !isBuilding && progress.receivedCount > 0);

  useEffect(() => {
    if (isComplete && isFocused) {
      router.replace(`/session/${progress.sessionId}`);
    }
  }, [isComplete, isFocused, progress.sessionId]);

  // A short extraction closes this screen before its notice can be read.
  useEffect(() => {
    if (isComplete && progress.hasMemoryChanged) {
      showToast(t('extraction.memoryChanged.message'), 'error');
    }
  }, [isComplete, progress.hasMemoryChanged, t]);

  function endTransferAndLeave(endTransfer: () => void): void {
    endTransfer();
    leaveGuard.confirmLeave();
  }

  const header = (
    <StackHeader title={t('extraction.title')} subtitle={`${logger.shipmentId} · ${logger.mac}`} />
  );
  if (error?.code === 'bluetoothUnavailable' && bluetoothStatus && bluetoothStatus !== 'ready') {
    return (
      <Screen header={header}>
        <BluetoothProblem status={bluetoothStatus} />
      </Screen>
    );
  }
  if (error !== null) {
    return (
      <ExtractionFailure
        header={header}
        logger={logger}
        progress={progress}
        error={error}
        onRetry={retry}
      />
    );
  }

  const cancelButton = (
    <Button variant="outline" label={t('common.cancel')} isDisabled={isBuilding} onPress={goBack} />
  );
  return (
    <Screen header={header} footer={cancelButton}>
      {progress.hasMemoryChanged && (
        <Notice
          tone="warning"
          title={t('extraction.memoryChanged.title')}
          message={t('extraction.memoryChanged.message')}
        />
      )}
      <ProgressCard progress={progress} />
      <ExtractionSteps
        progress={progress}
        footnote={t(isBuilding ? 'extraction.hints.building' : 'extraction.hints.transferring')}
      />
      <StopTransferSheet
        isVisible={leaveGuard.isConfirming}
        onKeep={() => endTransferAndLeave(stopTransfer)}
        onDiscard={() => endTransferAndLeave(cancelTransfer)}
        onClose={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}
