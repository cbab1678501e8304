import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

interface SyncBannerProps {
  isOnline: boolean;
  isSignInRequired: boolean;
  /** Every file that is not uploaded, including the failed ones. */
  fileCount: number;
  failedFileCount: number;
  /** Logger rows, session records and audit events that wait to be sent. */
  recordCount: number;
  refusedRecordCount: number;
  hasRecordSyncFailed: boolean;
}

const openQueue = (): void => router.navigate('/upload-queue');

/** Shows the most urgent reason why data has not reached the server, or nothing. */
export function SyncBanner({
  isOnline,
  isSignInRequired,
  fileCount,
  failedFileCount,
  recordCount,
  refusedRecordCount,
  hasRecordSyncFailed,
}: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();

  // Signing in and retrying both need a network, so being offline comes first.
  if (!isOnline && fileCount + recordCount === 0) {
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" title={t('uploads.banner.offline')} />
    );
  }
  if (!isOnline) {
    const title =
      fileCount > 0
        ? t('uploads.banner.offlineWaiting', { count: fileCount })
        : t('uploads.banner.offlineRecords', { count: recordCount });
    return <Notice tone="warning" icon="cloud-offline-outline" title={title} onPress={openQueue} />;
  }
  if (isSignInRequired) {
    return <SignInNotice />;
  }
  if (failedFileCount > 0) {
    const title = t('uploads.banner.failed', { count: failedFileCount });
    return <Notice tone="alarm" title={title} onPress={openQueue} />;
  }
  if (refusedRecordCount > 0) {
    const title = t('uploads.banner.refused', { count: refusedRecordCount });
    return <Notice tone="alarm" title={title} onPress={openQueue} />;
  }
  if (fileCount > 0) {
    const title = t('uploads.banner.waiting', { count: fileCount });
    return <Notice tone="info" icon="cloud-upload-outline" title={title} onPress={openQueue} />;
  }
  // Records normally leave within a second, and the banner would flash after every action.
  if (recordCount > 0 && hasRecordSyncFailed) {
    const title = t('uploads.banner.waitingRecords', { count: recordCount });
    return <Notice tone="info" icon="cloud-upload-outline" title={title} onPress={openQueue} />;
  }
  return null;
}

export function SignInNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="key-outline"
      title={t('errors.signInRequired')}
      onPress={() => router.push('/sign-in')}
    />
  );
}
