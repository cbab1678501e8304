import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '@/src/domain/errors';
import { type ExtractionProgress, isBuildingFiles } from '@/src/domain/extractionProgress';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Card } from '@/src/shared/atoms/Card';
import { LoggerNotFoundAdvice } from '@/src/shared/components/LoggerNotFoundAdvice';
import { LoggerPasswordSheet } from '@/src/shared/components/LoggerPasswordSheet';
import { Notice } from '@/src/shared/components/Notice';
import { Screen } from '@/src/shared/components/Screen';
import { useSavePassword } from '@/src/shared/hooks/useSavePassword';
import { describeError } from '@/src/utils/describeError';

import { ExtractionSteps } from './ExtractionSteps';
import { ReadingCount } from './ReadingCount';
import { useFailedSession } from '../hooks/useFailedSession';

interface ExtractionFailureProps {
  header: ReactElement;
  logger: LoggerRow;
  progress: ExtractionProgress;
  error: AppError;
  onRetry: () => void;
}

export function ExtractionFailure({
  header,
  logger,
  progress,
  error,
  onRetry,
}: ExtractionFailureProps): ReactElement {
  const { t } = useTranslation();
  const { failedSession, savePartialFiles } = useFailedSession(logger.id);
  const savePassword = useSavePassword(logger.mac, onRetry);
  const needsPassword = error.code === 'loggerPasswordWrong';
  const [isPasswordSheetVisible, setIsPasswordSheetVisible] = useState(needsPassword);
  const failureKind = getFailureKind(error, progress);
  const retryLabel = failedSession === null ? t('common.retry') : t('extraction.resume');

  const footer = (
    <>
      <Button
        label={needsPassword ? t('loggers.password.open') : retryLabel}
        isDisabled={savePartialFiles.isPending}
        onPress={needsPassword ? () => setIsPasswordSheetVisible(true) : onRetry}
      />
      {failedSession !== null && (
        <Button
          variant="secondary"
          size="regular"
          label={t('extraction.savePartialFiles')}
          isLoading={savePartialFiles.isPending}
          onPress={() => savePartialFiles.run(failedSession.id)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Notice
        tone="alarm"
        title={t(`extraction.failures.${failureKind}`)}
        message={describeError(t, error)}
      />
      {failedSession !== null && (
        <Card>
          <ReadingCount {...failedSession} />
          <AppText variant="detail">{t('extraction.readingsKept')}</AppText>
        </Card>
      )}
      {error.code === 'loggerNotFound' ? (
        <LoggerNotFoundAdvice />
      ) : (
        <ExtractionSteps
          progress={progress}
          hasFailed
          footnote={isBuildingFiles(progress) ? t('extraction.hints.retryBuild') : undefined}
        />
      )}
      <LoggerPasswordSheet
        isVisible={isPasswordSheetVisible}
        onSubmit={savePassword}
        onClose={() => setIsPasswordSheetVisible(false)}
      />
    </Screen>
  );
}

function getFailureKind(
  error: AppError,
  progress: ExtractionProgress,
): 'storage' | 'build' | 'connect' | 'transfer' {
  if (error.code === 'storageFull') {
    return 'storage';
  }
  if (isBuildingFiles(progress)) {
    return 'build';
  }
  return progress.phase === 'searching' || progress.phase === 'connecting' ? 'connect' : 'transfer';
}
