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
}

const openQueue = (): void => router.navigate('/upload-queue');

/** Shows the most urgent reason why data has not reached the server, or nothing. */
export function SyncBanner({
  isOnline,
  isSignInRequired,
  fileCount,
  failedFileCount,
}: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();

  // Signing in and retrying both need a network, so being offline comes first.
  if (!isOnline && fileCount === 0) {
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" title={t('uploads.banner.offline')} />
    );
  }
  if (!isOnline) {
    const title = t('uploads.banner.offlineWaiting', { count: fileCount });
    return <Notice tone="warning" icon="cloud-offline-outline" title={title} onPress={openQueue} />;
  }
  if (isSignInRequired) {
    return <SignInNotice />;
  }
  if (failedFileCount > 0) {
    const title = t('uploads.banner.failed', { count: failedFileCount });
    return <Notice tone="alarm" title={title} onPress={openQueue} />;
  }
  if (fileCount > 0) {
    const title = t('uploads.banner.waiting', { count: fileCount });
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
