import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/shared/atoms/Button';

import type { SessionRecovery } from '../hooks/useSessionRecovery';

export function RecoveryButtons({
  loggerId,
  transferAction,
  retryBuild,
  savePartialFiles,
}: SessionRecovery & { loggerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {savePartialFiles && (
        <Button
          variant={transferAction ? 'outline' : 'primary'}
          label={t('extraction.savePartialFiles')}
          isLoading={savePartialFiles.isPending}
          onPress={savePartialFiles.run}
        />
      )}
      {retryBuild && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={retryBuild.isPending}
          onPress={retryBuild.run}
        />
      )}
      {transferAction && (
        <Button
          icon="download-outline"
          label={t(transferAction === 'resume' ? 'extraction.resume' : 'sessions.extractAgain')}
          isDisabled={savePartialFiles?.isPending}
          // Extract ends on Session Detail, so this screen need not stay below it.
          onPress={() => router.replace(`/extract/${loggerId}`)}
        />
      )}
    </>
  );
}
